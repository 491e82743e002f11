import { indexBy } from '../../common/lists';
import { unmatched, type Seeker } from './seekers';
import { platesDiffer } from './vehicleMarks';

/** Two rows are one vehicle if they have one plate, or if one has none and nothing else tells them apart. */
export function refuseRepeats(seekers: readonly Seeker[]): void {
  const rankOf = ({ match, plate }: Seeker): number => (match ? 0 : plate ? 1 : 2);
  const surestFirst = [0, 1, 2].flatMap((rank) => seekers.filter((one) => rankOf(one) === rank));
  const nameAndUnit = ({ name, row }: Seeker): string => name && `${name}\n${row.unit}`;
  const withPlate = indexBy(surestFirst, ({ plate }) => plate);
  const withName = indexBy(surestFirst, nameAndUnit);
  const withNameAndSerial = indexBy(surestFirst, (one) => nameAndUnit(one) + one.serial);

  for (const seeker of unmatched(seekers)) {
    const first = seeker.plate
      ? withPlate(seeker.plate).find((other) => !platesDiffer(seeker, other))
      : (seeker.serial ? withNameAndSerial : withName)(nameAndUnit(seeker) + seeker.serial)[0];
    if (first && first !== seeker) {
      seeker.match = { fault: { code: 'repeatsRow', sheet: first.row.sheet, row: first.row.row } };
    }
  }
}
