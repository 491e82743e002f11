import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PreviewRow } from '../../domain/fleetFile/previewImport';
import { useWording } from '../../hooks/useWording';
import { rowPlaceText } from '../../i18n/fileFaultText';
import { previewRowLines } from '../../i18n/previewRowText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

export const ROW_TONES = {
  unclear: 'middling',
  wrong: 'critical',
  changed: 'voltage',
  new: 'good',
  unchanged: 'second',
  leftOut: 'second',
} as const;

export function ImportRow({ row, onAsk }: { row: PreviewRow; onAsk: () => void }): ReactElement {
  const t = useWording();
  return (
    <Card>
      <Stack gap="hair">
        <Inline wrap>
          <Text variant="row" style={styles.name}>
            {row.label && `${row.label} `}
            <Text variant="caption" tone="third">
              {rowPlaceText(t, row)}
            </Text>
          </Text>
          <Chip label={t.fleetImport.status[row.status]} tone={ROW_TONES[row.status]} />
        </Inline>
        {previewRowLines(t, row).map((line, place) => (
          <Text key={place} variant="caption" tone="second">
            {line}
          </Text>
        ))}
      </Stack>
      {row.candidates && (
        <Button kind="secondary" label={t.fleetImport.whichVehicle} onPress={onAsk} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: '60%' } });
