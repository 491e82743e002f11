import { indexBy } from '../../common/lists';
import { knownSerialOf, type Vehicle } from '../../records/vehicle';
import type { ImportChoices } from '../importChoices';
import type { FleetRow } from '../readFleetRows';
import { fieldsChangedBy } from '../rowChanges';
import { refuseRepeats } from './refuseRepeats';
import { isFree, take, unmatched, type Held, type RowMatch, type Seeker } from './seekers';
import { resemblanceAmong, settle } from './unclearMatches';
import { marksOf, platesDiffer, serialsDiffer, type Marks } from './vehicleMarks';

/** What proves that a row is about a vehicle, the strongest proof first. */
const PROOFS = [
  ['whole'],
  ['plate', 'name'],
  ['plate', 'serial'],
  ['serial', 'name'],
  ['plate'],
] as const;

/** Each is compared with each, which thousands of one name would not survive. */
const MOST_TWINS = 50;

/** Finds the vehicle that each row is about. No vehicle goes to two rows. */
export function matchRows(
  rows: readonly FleetRow[],
  fleet: readonly Vehicle[],
  mayEdit: (vehicle: Vehicle) => boolean,
  answers: ImportChoices['matches'],
): RowMatch[] {
  const seekers = rows.map((row): Seeker => ({
    ...marksOf(row.fields, row.label, row.serial),
    row,
  }));
  const held = fleet.map((vehicle): Held => ({
    ...marksOf(vehicle, vehicle.name, knownSerialOf(vehicle)),
    vehicle,
    editable: mayEdit(vehicle),
  }));
  // A row with blank cells agrees with a fuller twin too, which has a row of its own.
  held.sort((a, b) => Number(b.editable) - Number(a.editable) || a.whole.length - b.whole.length);

  for (const proof of PROOFS) matchByProof(proof, unmatched(seekers), held.filter(isFree));
  // Less than a proof never ties a row to a vehicle that is only shared for viewing.
  const left = (): Held[] => held.filter((other) => isFree(other) && other.editable);
  matchBareTwins(unmatched(seekers), left());
  refuseRepeats(seekers);
  matchByName(unmatched(seekers), left(), new Set(seekers.map(({ serial }) => serial)));
  const resembling = resemblanceAmong(left());
  for (const seeker of unmatched(seekers)) {
    settle(seeker, resembling(seeker), answers.get(seeker.row.key));
  }
  return seekers.map(({ match }) => match ?? {});
}

function matchByProof(
  proof: (typeof PROOFS)[number],
  seekers: readonly Seeker[],
  held: readonly Held[],
): void {
  const keyOf = (marks: Marks): string =>
    proof.every((mark) => marks[mark]) ? proof.map((mark) => marks[mark]).join('\n') : '';
  const withKey = indexBy(held, keyOf);
  for (const seeker of seekers) {
    const proven = withKey(keyOf(seeker)).filter(
      (other) => isFree(other) && (proof[0] !== 'plate' || !platesDiffer(seeker, other)),
    );
    take(seeker, proven.length === 1 ? proven[0] : proven.find((twin) => agree(seeker, twin)));
  }
}

/** Namesakes without a plate or a serial are told apart by the rest of the row. */
function matchBareTwins(seekers: readonly Seeker[], held: readonly Held[]): void {
  const named = indexBy(held, ({ name }) => name);
  for (const seeker of seekers.filter(({ plate, serial }) => !plate && !serial)) {
    const twins = named(seeker.name).slice(0, MOST_TWINS);
    take(
      seeker,
      twins.find((twin) => isFree(twin) && agree(seeker, twin)),
    );
  }
}

/** Where one row and one vehicle share a name, and nothing speaks against it. */
function matchByName(
  seekers: readonly Seeker[],
  held: readonly Held[],
  serialsInFile: ReadonlySet<string>,
): void {
  const named = indexBy(held, ({ name }) => name);
  const rowsNamed = indexBy(seekers, ({ name }) => name);
  for (const seeker of seekers.filter(({ name }) => rowsNamed(name).length === 1)) {
    const fitting = named(seeker.name).filter(
      // A serial that the file gives to another row no longer says which vehicle this is.
      (other) =>
        !platesDiffer(seeker, other) &&
        (!serialsDiffer(seeker, other) || serialsInFile.has(other.serial)),
    );
    if (fitting.length === 1) take(seeker, fitting[0]);
  }
}

function agree(seeker: Seeker, other: Held): boolean {
  if (platesDiffer(seeker, other) || serialsDiffer(seeker, other)) return false;
  return Object.keys(fieldsChangedBy(seeker.row, other.vehicle)).length === 0;
}
