import type { ReactElement } from 'react';
import type { FleetColumn } from '../../domain/fleetFile/fleetColumns';
import { stylesFromPalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { columnName } from '../../i18n/fileFaultText';
import { detailLine } from '../../i18n/formats';
import { RADII, SPACE } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ColumnCardProps {
  heading: string;
  samples: string[];
  role: FleetColumn | null;
  onPress: () => void;
}

/** A column as the file has it, above what it is imported as. */
export function ColumnCard({ heading, samples, role, onPress }: ColumnCardProps): ReactElement {
  const styles = useStyles();
  const name = columnName(useWording(), role);
  const tone = role ? 'middling' : 'second';
  return (
    <Touchable onPress={onPress} style={[styles.card, !role && styles.unused]}>
      <Stack gap="hair">
        <Text variant="label">{heading}</Text>
        <Text variant="caption" tone="second">
          {detailLine(samples)}
        </Text>
      </Stack>
      <Inline gap="hair" style={styles.spread}>
        <Text variant="label" tone={tone}>
          {name}
        </Text>
        <Icon name="down" tone={tone} size={16} />
      </Inline>
    </Touchable>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.tight,
    padding: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  unused: { borderStyle: 'dashed', borderColor: palette.third, backgroundColor: 'transparent' },
  spread: { justifyContent: 'space-between' },
}));
