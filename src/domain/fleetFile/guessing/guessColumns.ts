import { plusDays } from '../../common/calendarDate';
import { readDates } from '../../spreadsheet/dates';
import { headingKey } from '../../spreadsheet/table';
import { looksLikeDate, readType } from '../fleetCells';
import { DATE_COLUMNS, FLEET_COLUMNS, type ColumnRoles, type FleetColumn } from '../fleetColumns';
import { COLUMN_CLUES, mayNameWhatIsDone, namesWhatIsDone } from './columnClues';

export interface SampledColumn {
  /** Empty if it has none. */
  heading: string;
  /** Its first cells that say something. */
  samples: string[];
}

/** How good each kind of evidence is. The share of cells that fit decides within a kind. */
const WEIGHT = { sureHeading: 30, likelyHeading: 20, cellsAlone: 10 };

/** With more unknown words than this, a column headed "Type" holds something else, such as models. */
const MOST_TYPE_QUESTIONS = 12;

function shareOf(samples: readonly string[], fits: (cell: string) => unknown): number {
  return samples.length > 0 ? samples.filter(fits).length / samples.length : 0;
}

const mostlyDistinct = (samples: readonly string[]): boolean =>
  new Set(samples).size > samples.length / 2;

/** What speaks against a role, in the column as a whole. */
function isRuledOut(
  role: FleetColumn,
  { heading, samples }: SampledColumn,
  today: string,
): boolean {
  if (role === 'type') {
    const unknown = samples.filter((cell) => !readType(cell));
    return unknown.length > samples.length / 2 && new Set(unknown).size > MOST_TYPE_QUESTIONS;
  }
  if (!DATE_COLUMNS.includes(role)) return false;
  const mileages = shareOf(samples, (cell) => /^\d+00$/.test(cell));
  if (namesWhatIsDone(heading) || mileages > 0.5) return true;
  const shareFrom = (day: string): number =>
    shareOf(samples, (cell) => readDates(cell).some(({ date }) => date >= day));
  if (!isHeadingOf(heading, DATE_COLUMNS)) return shareFrom(plusDays(today, 1)) < 0.5;
  return mayNameWhatIsDone(heading) && samples.every(looksLikeDate) && shareFrom(today) === 0;
}

function evidenceFor(role: FleetColumn, { heading, samples }: SampledColumn): number {
  const { sure, likely, fits, telltale } = COLUMN_CLUES[role];
  const key = headingKey(heading);
  // One bad cell is a mistake, but a column headed "Insurance" may well list insurers.
  const canBe = DATE_COLUMNS.includes(role) ? (cell: string) => readDates(cell).length > 0 : fits;
  const contradicted = (): boolean => samples.length >= 3 && !!canBe && !samples.some(canBe);
  // Of "MOT" and "Inspection", the second is the inspection, and the first keeps its own title.
  if (sure?.test(key) && !contradicted()) return WEIGHT.sureHeading + Number(key.startsWith(role));
  const telling = telltale ? shareOf(samples, telltale) : 0;
  if (likely?.test(key) && (!fits || shareOf(samples, fits) >= 0.5)) {
    // Any other deadline fits "Insurance expiry" too, and must come second.
    return role === 'deadline' ? WEIGHT.likelyHeading - 1 : WEIGHT.likelyHeading + telling;
  }
  const plausible = role !== 'plate' || (mostlyDistinct(samples) && !/id$|code|zip|vin/.test(key));
  return telling >= 0.6 && plausible ? WEIGHT.cellsAlone + telling : 0;
}

export function isHeadingOf(cell: string, roles: readonly FleetColumn[] = FLEET_COLUMNS): boolean {
  const key = headingKey(cell);
  return roles.some(
    (role) => COLUMN_CLUES[role].sure?.test(key) || COLUMN_CLUES[role].likely?.test(key),
  );
}

/** Gives each role to the column with the best evidence for it. */
export function guessColumns(columns: readonly SampledColumn[], today: string): ColumnRoles {
  const guesses = columns
    .flatMap((column, place) =>
      FLEET_COLUMNS.map((role) => ({ role, place, evidence: evidenceFor(role, column) })),
    )
    .filter(
      ({ role, place, evidence }) => evidence > 0 && !isRuledOut(role, columns[place]!, today),
    )
    .sort((a, b) => b.evidence - a.evidence || a.place - b.place);

  const roles = columns.map((): FleetColumn | null => null);
  for (const { role, place } of guesses) {
    if (role === 'deadline' || !roles.includes(role)) roles[place] ??= role;
  }

  if (roles.includes('title') && !roles.includes('dueDate')) {
    const [title, date] = [roles.indexOf('title'), roles.indexOf('deadline')];
    const { heading, samples } = columns[title]!;
    if (!COLUMN_CLUES.title.sure?.test(headingKey(heading))) roles[title] = null;
    else if (date >= 0 && !samples.some(looksLikeDate)) roles[date] = 'dueDate';
  }

  // Where nothing else tells the rows apart, the first column that does is their number.
  if (!roles.some((role) => role === 'name' || role === 'unit' || role === 'plate')) {
    const place = columns.findIndex(({ samples }, at) => !roles[at] && mostlyDistinct(samples));
    if (place === 0 || (place > 0 && !roles.includes('model'))) roles[place] = 'unit';
  }
  return roles;
}

/** The roles after the user has given one to a column, which takes it from any other. */
export function withRole(roles: ColumnRoles, place: number, role: FleetColumn | null): ColumnRoles {
  return roles.map((other, at) =>
    at === place ? role : other === role && role !== 'deadline' ? null : other,
  );
}
