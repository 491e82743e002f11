import type { Vehicle } from '../../records/vehicle';
import type { RowFault } from '../fleetColumns';
import type { FleetRow } from '../readFleetRows';
import type { Marks } from './vehicleMarks';

/** The vehicle that a row is about, none for a new one, or why that cannot be told. */
export interface RowMatch {
  vehicle?: Vehicle;
  /** What the user is, or was, asked to choose from. */
  candidates?: Vehicle[];
  fault?: RowFault;
}

/** A row in search of its vehicle. */
export interface Seeker extends Marks {
  row: FleetRow;
  match?: RowMatch;
}

export interface Held extends Marks {
  vehicle: Vehicle;
  editable: boolean;
  taken?: boolean;
}

export const unmatched = (seekers: readonly Seeker[]): Seeker[] =>
  seekers.filter(({ match }) => !match);

export const isFree = ({ taken }: Held): boolean => !taken;

export function take(seeker: Seeker, other: Held | undefined): void {
  if (!other) return;
  other.taken = true;
  seeker.match = { vehicle: other.vehicle };
}
