import { useState, type ReactElement } from 'react';
import { FLEET_COLUMNS, type FleetColumn } from '../../domain/fleetFile/fleetColumns';
import { isImported, rolesOf, type FleetTable } from '../../domain/fleetFile/fleetTables';
import { withRole } from '../../domain/fleetFile/guessing/guessColumns';
import { withAnswer } from '../../domain/fleetFile/importChoices';
import { titleFromHeading } from '../../domain/fleetFile/rowDeadlines';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { columnName, shortened } from '../../i18n/fileFaultText';
import { detailLine } from '../../i18n/formats';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { Pills } from '../ui/Pill';
import { SwitchRow } from '../ui/SwitchRow';
import { Heading, Text } from '../ui/Text';
import type { Choosing } from './choosing';
import { ColumnCard } from './ColumnCard';
import { QuestionSheet } from './QuestionSheet';

/** A table with more columns than this shows those that are not imported only on request. */
const ALWAYS_SHOWN = 10;

/** What each column of a table is taken for. A tap on one, and a second, changes that. */
export function ImportColumns({
  table,
  file: { choices },
  onChoose,
}: Choosing & { table: FleetTable }): ReactElement {
  const t = useWording();
  const [unfolded, setUnfolded] = useState(table.columns.length <= ALWAYS_SHOWN);
  const [askedPlace, setAskedPlace] = useState(0);
  const [sheet, openSheet] = useSheet();

  const roles = rolesOf(table, choices);
  const columns = table.columns.map(({ heading, samples }, place) => ({
    place,
    role: roles[place] ?? null,
    heading: shortened(heading) || t.fleetImport.column(place + 1),
    samples: [...new Set(samples)].slice(0, 2).map(shortened),
  }));
  const filled = columns.filter(({ samples }) => samples.length > 0);
  const shown = filled.filter(({ role, place }) => unfolded || role || table.guessedRoles[place]);
  const asked = columns[askedPlace]!;
  const ownTitle = titleFromHeading(table.columns[askedPlace]!.heading) || t.field.title;

  function giveRole(role: FleetColumn | null): void {
    onChoose({ roles: withAnswer(choices.roles, table.layout, withRole(roles, askedPlace, role)) });
    sheet.onClose();
  }

  const sheetSwitch = table.sheet !== '' && (
    <SwitchRow
      label={t.fleetImport.sheet(table.sheet)}
      value={isImported(table, choices)}
      save={async (on) => onChoose({ sheets: withAnswer(choices.sheets, table.sheet, on) })}
    />
  );
  if (!isImported(table, choices)) return <>{sheetSwitch}</>;
  return (
    <Stack gap="tight">
      {sheetSwitch || <Heading>{t.fleetImport.columns}</Heading>}
      <Text variant="caption" tone="second">
        {t.fleetImport.columnsHint}
      </Text>
      <Columns gap="tight" minWidth={160}>
        {shown.map(({ place, ...column }) => (
          <ColumnCard
            key={place}
            {...column}
            onPress={() => {
              setAskedPlace(place);
              openSheet();
            }}
          />
        ))}
      </Columns>
      {shown.length < filled.length && (
        <Button
          kind="quiet"
          label={t.fleetImport.moreColumns(filled.length - shown.length)}
          onPress={() => setUnfolded(true)}
        />
      )}
      <QuestionSheet
        {...sheet}
        title={t.fleetImport.importAs}
        subject={`${asked.heading}: ${detailLine(asked.samples)}`}
      >
        <Pills
          label={t.fleetImport.importAs}
          options={[null, ...FLEET_COLUMNS]}
          textOf={(role) =>
            role === 'deadline' ? t.fleetImport.deadlineCalled(ownTitle) : columnName(t, role)
          }
          value={asked.role}
          onChange={giveRole}
        />
      </QuestionSheet>
    </Stack>
  );
}
