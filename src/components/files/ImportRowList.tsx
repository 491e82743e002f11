import { useState, type ReactElement } from 'react';
import {
  ROW_STATUSES,
  type PreviewRow,
  type RowStatus,
} from '../../domain/fleetFile/previewImport';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { ScreenList } from '../ui/ScreenList';
import { Heading } from '../ui/Text';
import { FilterTile, Tiles } from '../ui/Tile';
import type { Choosing } from './choosing';
import { ImportColumns } from './ImportColumns';
import { ImportQuestions } from './ImportQuestions';
import { ImportRow, ROW_TONES } from './ImportRow';
import { MatchSheet } from './MatchSheet';

/** The counts, the questions and the columns, and then each row, those that need a look first. */
export function ImportRowList({
  rows,
  ...choosing
}: Choosing & { rows: PreviewRow[] }): ReactElement {
  const t = useWording();
  const [filter, setFilter] = useState<RowStatus | null>(null);
  const [askedKey, setAskedKey] = useState<string>();
  const [sheet, openSheet] = useSheet();

  const groups = ROW_STATUSES.map((status) => ({
    status,
    members: rows.filter((row) => row.status === status),
  })).filter(({ members }) => members.length > 0);
  const only = groups.find(({ status }) => status === filter);
  const asked = rows.find(({ key }) => key === askedKey);

  const header = (
    <>
      <Tiles>
        {groups.map(({ status, members }) => (
          <FilterTile
            key={status}
            figure={t.format.count(members.length)}
            label={t.fleetImport.status[status]}
            tone={ROW_TONES[status]}
            chosen={filter === status}
            onPress={() => setFilter(filter === status ? null : status)}
          />
        ))}
      </Tiles>
      {(!only || filter === 'unclear') && (
        <ImportQuestions
          rows={rows}
          onShowUnclear={only ? undefined : () => setFilter('unclear')}
          {...choosing}
        />
      )}
      {!only &&
        choosing.file.tables.map((table) => (
          <ImportColumns key={table.sheet} table={table} {...choosing} />
        ))}
      <Heading>{t.fleetImport.rows}</Heading>
    </>
  );
  return (
    <>
      <ScreenList
        header={header}
        rowHeight={52}
        data={only?.members ?? groups.flatMap(({ members }) => members)}
        renderItem={({ item }) => (
          <ImportRow
            row={item}
            onAsk={() => {
              setAskedKey(item.key);
              openSheet();
            }}
          />
        )}
      />
      {asked && <MatchSheet row={asked} {...sheet} {...choosing} />}
    </>
  );
}
