import { knownSerialOf, type Vehicle } from '../records/vehicle';
import type { RowFault } from './fleetColumns';
import type { ImportChoices } from './importChoices';
import type { FleetRow } from './readFleetRows';
import { fieldsChangedBy } from './rowChanges';
import { indexBy, marksOf, platesDiffer, serialsDiffer, type Marks } from './vehicleMarks';

/** The vehicle that a row is about, none for a new one, or why that cannot be told. */
export interface RowMatch {
  vehicle?: Vehicle;
  /** What the user is, or was, asked to choose from. */
  candidates?: Vehicle[];
  fault?: RowFault;
}

interface Seeker extends Marks {
  row: FleetRow;
  match?: RowMatch;
}

interface Held extends Marks {
  vehicle: Vehicle;
  editable: boolean;
  taken?: boolean;
}

/** What proves that a row is about a vehicle, the strongest proof first. */
const PROOFS = [
  ['whole'],
  ['plate', 'name'],
  ['plate', 'serial'],
  ['serial', 'name'],
  ['plate'],
] as const;

const MOST_CANDIDATES = 20;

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
  const unmatched = (): Seeker[] => seekers.filter(({ match }) => !match);

  for (const proof of PROOFS) {
    const keyOf = (marks: Marks): string =>
      proof.every((mark) => marks[mark]) ? proof.map((mark) => marks[mark]).join('\n') : '';
    const withKey = indexBy(held.filter(isFree), keyOf);
    for (const seeker of unmatched()) {
      const proven = withKey(keyOf(seeker)).filter(
        (other) => isFree(other) && (proof[0] !== 'plate' || !platesDiffer(seeker, other)),
      );
      take(seeker, proven.length === 1 ? proven[0] : proven.find((twin) => agree(seeker, twin)));
    }
  }

  // A mere name never ties a row to a vehicle that is only shared for viewing.
  const named = indexBy(
    held.filter((other) => isFree(other) && other.editable),
    ({ name }) => name,
  );
  for (const seeker of unmatched()) {
    take(
      seeker,
      named(seeker.name).find((other) => isFree(other) && agree(seeker, other)),
    );
  }
  refuseRepeats(seekers);

  const rivalsNamed = indexBy(unmatched(), ({ name }) => name);
  const serialsInFile = new Set(seekers.map(({ serial }) => serial));
  /** A serial that the file gives to another row no longer says which vehicle this is. */
  const keepsOtherSerial = (seeker: Seeker, other: Held): boolean =>
    serialsDiffer(seeker, other) && !serialsInFile.has(other.serial);
  for (const seeker of unmatched()) {
    if (rivalsNamed(seeker.name).length > 1) continue;
    const fitting = named(seeker.name).filter(
      (other) => isFree(other) && !platesDiffer(seeker, other) && !keepsOtherSerial(seeker, other),
    );
    if (fitting.length === 1) take(seeker, fitting[0]);
  }

  const left = held.filter((other) => isFree(other) && other.editable);
  const lookUps = (['serial', 'plate', 'name'] as const).map((mark) => {
    const withMark = indexBy(left, (other) => other[mark]);
    return (seeker: Seeker) => withMark(seeker[mark]);
  });
  for (const seeker of unmatched()) {
    const alike = lookUps.flatMap((lookUp) =>
      lookUp(seeker)
        .filter((other) => mayBeOne(seeker, other))
        .slice(0, MOST_CANDIDATES),
    );
    settle(seeker, [...new Set(alike)], answers.get(seeker.row.key));
  }
  return seekers.map(({ match }) => match ?? {});
}

const isFree = ({ taken }: Held): boolean => !taken;

function agree(seeker: Seeker, other: Held): boolean {
  if (platesDiffer(seeker, other) || serialsDiffer(seeker, other)) return false;
  return Object.keys(fieldsChangedBy(seeker.row, other.vehicle)).length === 0;
}

function take(seeker: Seeker, other: Held | undefined): void {
  if (!other) return;
  other.taken = true;
  seeker.match = { vehicle: other.vehicle };
}

function contradictions(seeker: Seeker, other: Held): number {
  const renamed = seeker.row.fields.name !== undefined && seeker.name !== other.name;
  return (
    Number(renamed) + Number(platesDiffer(seeker, other)) + Number(serialsDiffer(seeker, other))
  );
}

/** One mark that differs may be a correction. Two make another vehicle. */
const mayBeOne = (seeker: Seeker, other: Held): boolean => contradictions(seeker, other) < 2;

/** Takes the user's answer, or else asks for one. */
function settle(seeker: Seeker, alike: readonly Held[], answer: string | null | undefined): void {
  const [first] = alike;
  if (!first) return;
  if (
    isFree(first) &&
    first.serial !== '' &&
    first.serial === seeker.serial &&
    contradictions(seeker, first) === 0
  ) {
    return take(seeker, first);
  }
  take(
    seeker,
    alike.find((other) => isFree(other) && other.vehicle.id === answer),
  );
  const settled =
    seeker.match ?? (answer === null ? {} : { fault: { code: 'unclearMatch' as const } });
  seeker.match = { ...settled, candidates: alike.map(({ vehicle }) => vehicle) };
}

/** Two rows are one vehicle if they have one plate, or if one has none and nothing else tells them apart. */
function refuseRepeats(seekers: readonly Seeker[]): void {
  const rankOf = ({ match, plate }: Seeker): number => (match ? 0 : plate ? 1 : 2);
  const surestFirst = [0, 1, 2].flatMap((rank) => seekers.filter((one) => rankOf(one) === rank));
  const nameAndUnit = ({ name, row }: Seeker): string => name && `${name}\n${row.unit}`;
  const withPlate = indexBy(surestFirst, ({ plate }) => plate);
  const withName = indexBy(surestFirst, nameAndUnit);
  const withNameAndSerial = indexBy(surestFirst, (one) => nameAndUnit(one) + one.serial);

  for (const seeker of seekers.filter(({ match }) => !match)) {
    const first = seeker.plate
      ? withPlate(seeker.plate).find((other) => !platesDiffer(seeker, other))
      : (seeker.serial ? withNameAndSerial : withName)(nameAndUnit(seeker) + seeker.serial)[0];
    if (first && first !== seeker) {
      seeker.match = { fault: { code: 'repeatsRow', sheet: first.row.sheet, row: first.row.row } };
    }
  }
}
