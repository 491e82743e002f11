import type { Deadline } from '../../src/domain/records/deadline';
import type { Reading } from '../../src/domain/records/reading';
import type { VehicleChange } from '../../src/protocol/write';
import type { SimPhone } from './simPhone';

export interface SavedWrite {
  writeId: string;
  phone: SimPhone;
  change: VehicleChange;
  /** The deadline on screen, for a write about one. */
  deadline?: Deadline;
}

export interface SavedReading {
  /** The batch that it joined. */
  writeId: string;
  phone: SimPhone;
  vehicleId: string;
  reading: Reading;
}

/** What the test itself saw happen, in the true order. Nothing in it is worked out by the app's rules. */
export class Logbook {
  readonly writes: SavedWrite[] = [];
  readonly readings: SavedReading[] = [];
  /** Both hold `vehicleId email`. */
  readonly invited = new Set<string>();
  readonly everRemoved = new Set<string>();

  /** The saved writes of a type that nobody was told were refused. */
  accepted<Type extends VehicleChange['type']>(type: Type, vehicleId?: string) {
    return this.writes
      .filter(
        (saved) =>
          saved.change.type === type &&
          saved.change.vehicleId === (vehicleId ?? saved.change.vehicleId) &&
          !wasRefused(saved),
      )
      .map(({ change, phone, deadline }) => ({
        deadline: deadline!,
        ...(change as Extract<VehicleChange, { type: Type }>),
        email: phone.email,
      }));
  }

  livingVehicles() {
    return this.accepted('vehicle.create').filter(
      ({ vehicleId }) => this.accepted('vehicle.delete', vehicleId).length === 0,
    );
  }

  visibleTo(email: string): string[] {
    return this.livingVehicles()
      .filter(
        (created) => created.email === email || this.invited.has(`${created.vehicleId} ${email}`),
      )
      .map(({ vehicleId }) => vehicleId);
  }
}

export function wasRefused({ phone, writeId }: SavedWrite | SavedReading): boolean {
  return phone.refusalsShown.has(writeId);
}
