import { indexBy } from '../../common/lists';
import { isFree, take, type Held, type Seeker } from './seekers';
import { platesDiffer, serialsDiffer } from './vehicleMarks';

const MOST_CANDIDATES = 20;

function contradictions(seeker: Seeker, other: Held): number {
  const renamed = seeker.row.fields.name !== undefined && seeker.name !== other.name;
  return (
    Number(renamed) + Number(platesDiffer(seeker, other)) + Number(serialsDiffer(seeker, other))
  );
}

/** Finds the vehicles that a row may be about. One mark that differs may be a correction; two are not. */
export function resemblanceAmong(held: readonly Held[]): (seeker: Seeker) => Held[] {
  const withSerial = indexBy(held, ({ serial }) => serial);
  const withPlate = indexBy(held, ({ plate }) => plate);
  const named = indexBy(held, ({ name }) => name);
  const namedAndIncomplete = indexBy(held, ({ name, plate, serial }) =>
    plate && serial ? '' : name,
  );
  return (seeker) => {
    const { name, plate, serial } = seeker;
    const namesakes = (plate && serial ? namedAndIncomplete : named)(name).slice(
      0,
      MOST_CANDIDATES,
    );
    const sharing = new Set([...withSerial(serial), ...withPlate(plate), ...namesakes]);
    return [...sharing].filter((other) => contradictions(seeker, other) < 2);
  };
}

/** Takes the user's answer, or else asks for one. */
export function settle(
  seeker: Seeker,
  alike: readonly Held[],
  answer: string | null | undefined,
): void {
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
