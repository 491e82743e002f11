import { looseText } from '../common/fields';
import type { DateReading } from '../spreadsheet/dates';
import { dateReaderFor } from './cellReader';
import { isPlaceholder, readType } from './fleetCells';
import { DATE_COLUMNS, type FleetColumn } from './fleetColumns';
import { isImported, rolesOf, type FleetTable } from './fleetTables';
import type { ImportChoices } from './importChoices';

/** What a file leaves open as a whole. A question stays once it is answered, so that the answer can be changed. */
export interface ImportQuestions {
  /** Each type word that is not known, once, by its `looseText`. */
  typeWords: Map<string, string>;
  /** The first date that can be read in several ways. */
  date?: { cell: string; readings: DateReading[] };
}

export function questionsAbout(
  tables: readonly FleetTable[],
  choices: ImportChoices,
): ImportQuestions {
  /** The distinct cells of each column that has one of these roles. */
  const columnsOf = (wanted: readonly FleetColumn[]): string[][] =>
    tables
      .filter((table) => isImported(table, choices))
      .flatMap((table) =>
        rolesOf(table, choices).flatMap((role, place) => {
          if (!role || !wanted.includes(role)) return [];
          const cells = table.rows.map((row) => (row.overflows ? '' : (row.cells[place] ?? '')));
          return [[...new Set(cells)].filter((cell) => !isPlaceholder(cell))];
        }),
      );

  const unknown = columnsOf(['type'])
    .flat()
    .filter((word) => !readType(word));
  const [date] = columnsOf([...DATE_COLUMNS, 'title']).flatMap((cells) => {
    const read = dateReaderFor(cells, undefined);
    const cell = cells.find((one) => read(one).length > 1);
    return cell ? { cell, readings: read(cell) } : [];
  });
  return { typeWords: new Map(unknown.map((word) => [looseText(word), word])), date };
}
