import type { Deadline } from '../../src/domain/records/deadline';
import type { Reading } from '../../src/domain/records/reading';
import type { Change } from '../../src/protocol/write';
import type { SimPhone } from './simPhone';

export interface SavedWrite {
  writeId: string;
  phone: SimPhone;
  change: Change;
  /** The deadline on screen, for a write about one. */
  deadline?: Deadline;
}

export interface SavedReading {
  /** Batches change their ids as they grow, so a reading goes by its voltage, which no other has. */
  writeId: string;
  phone: SimPhone;
  vehicleId: string;
  reading: Reading;
  /** It was not shown as saved, or its sensor had left the vehicle. So history need not have it. */
  inDoubt: boolean;
}

/** What the test itself saw happen, in the true order. Nothing in it is worked out by the app's rules. */
export class Logbook {
  readonly writes: SavedWrite[] = [];
  readonly readings: SavedReading[] = [];
  readonly vehicleOfSerial = new Map<string, string>();
  readonly everUnpaired = new Set<string>();
  readonly deletedAccounts = new Set<string>();
  /** Both hold `vehicleId email`, or `ownerEmail email` for a whole fleet. */
  private readonly granted = new Set<string>();
  private readonly everWithdrawn = new Set<string>();

  /** The saved writes of a type that nobody was told were refused. */
  accepted<Type extends Change['type']>(type: Type, vehicleId?: string) {
    return this.writes
      .filter(
        (saved) =>
          saved.change.type === type &&
          saved.change.vehicleId === (vehicleId ?? saved.change.vehicleId) &&
          !wasRefused(saved),
      )
      .map(({ change, phone, deadline }) => ({
        deadline: deadline!,
        ...(change as Extract<Change, { type: Type }>),
        email: phone.email,
      }));
  }

  ownerOf(vehicleId: string): string | undefined {
    return this.accepted('vehicle.create', vehicleId)[0]?.email;
  }

  livingIds(): string[] {
    return this.accepted('vehicle.create')
      .filter(
        ({ vehicleId, email }) =>
          this.accepted('vehicle.delete', vehicleId).length === 0 &&
          !this.deletedAccounts.has(email),
      )
      .map(({ vehicleId }) => vehicleId);
  }

  visibleTo(email: string): string[] {
    return this.livingIds().filter(
      (id) => this.ownerOf(id) === email || this.names(this.granted, id, email),
    );
  }

  everLost(vehicleId: string, email: string): boolean {
    return this.names(this.everWithdrawn, vehicleId, email);
  }

  manages(email: string, owner: string): boolean {
    return this.granted.has(`${owner} ${email}`);
  }

  grant(vehicleOrOwner: string, email: string): void {
    this.granted.add(`${vehicleOrOwner} ${email}`);
  }

  withdraw(vehicleOrOwner: string, email: string): void {
    const owned = this.accepted('vehicle.create').filter(
      (created) => created.email === vehicleOrOwner,
    );
    for (const subject of [vehicleOrOwner, ...owned.map(({ vehicleId }) => vehicleId)]) {
      if (this.granted.delete(`${subject} ${email}`)) this.everWithdrawn.add(`${subject} ${email}`);
    }
  }

  unpair(vehicleId: string | undefined): void {
    for (const [serial, holder] of this.vehicleOfSerial) {
      if (holder === vehicleId && this.vehicleOfSerial.delete(serial)) {
        this.everUnpaired.add(holder);
      }
    }
  }

  private names(entries: Set<string>, vehicleId: string, email: string): boolean {
    return (
      entries.has(`${vehicleId} ${email}`) || entries.has(`${this.ownerOf(vehicleId)} ${email}`)
    );
  }
}

export function wasRefused({ phone, writeId }: SavedWrite | SavedReading): boolean {
  return phone.refusalsShown.has(writeId);
}
