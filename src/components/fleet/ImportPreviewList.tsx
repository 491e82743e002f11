import { useState, type ReactElement } from 'react';
import {
  ROW_STATUSES,
  type ImportPreview,
  type PreviewRow,
  type RowStatus,
} from '../../domain/fleetFile/previewImport';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { previewRowText } from '../../i18n/previewRowText';
import { Banner } from '../ui/Banner';
import { Columns } from '../ui/Layout';
import { Row } from '../ui/Row';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { FilterTile } from '../ui/Tile';

const ROW_TONES = {
  wrong: 'critical',
  new: 'good',
  changed: 'middling',
  unchanged: 'third',
} as const;

function namesOf({ formerName, fields: { name, plate } }: PreviewRow): string | undefined {
  return formerName && formerName !== name ? `${formerName} → ${name}` : (name ?? plate);
}

/** What a file would do, row by row, the wrong rows first. */
export function ImportPreviewList({
  preview: { rows, ignoredColumns },
}: {
  preview: ImportPreview;
}): ReactElement {
  const t = useWording();
  const [only, setOnly] = useState<RowStatus | null>(null);
  const rowsThatAre = (status: RowStatus): PreviewRow[] =>
    rows.filter((row) => row.status === status);

  const header = (
    <>
      <Columns gap="tight">
        {ROW_STATUSES.map((status) => (
          <FilterTile
            key={status}
            figure={t.format.count(rowsThatAre(status).length)}
            label={t.fleetImport.status[status]}
            tone={ROW_TONES[status]}
            chosen={only === status}
            onPress={() => setOnly(only === status ? null : status)}
          />
        ))}
      </Columns>
      {ignoredColumns.length > 0 && (
        <Banner icon="info" tone="third" title={t.fleetImport.ignored(ignoredColumns.join(', '))} />
      )}
    </>
  );
  return (
    <ScreenList
      header={header}
      data={(only ? [only] : ROW_STATUSES).flatMap(rowsThatAre)}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => (
        <Row
          label={detailLine([t.fleetImport.row(item.row), namesOf(item)])}
          detail={previewRowText(t, item)}
        >
          <Text variant="label" tone={ROW_TONES[item.status]}>
            {t.fleetImport.status[item.status]}
          </Text>
        </Row>
      )}
    />
  );
}
