import { randomUUID } from 'node:crypto';
import { createProfile } from '../../src/domain/account/changeProfile';
import { isOpenAlert, type AlertType } from '../../src/domain/records/alert';
import type { Actor } from '../../src/domain/records/profile';
import type { Reading } from '../../src/domain/records/reading';
import { packReadings } from '../../src/domain/records/readingColumns';
import type { Vehicle } from '../../src/domain/records/vehicle';
import type { VehicleFields } from '../../src/domain/records/vehicleFields';
import { createVehicle } from '../../src/domain/vehicle/changeVehicle';
import { applyWrite } from '../../src/protocol/applyWrite';
import type { VehicleWrite, WriteData } from '../../src/protocol/write';
import { freshSerial, sampleReading } from './samples';

export const STORY_START = Date.UTC(2027, 0, 1);
export const STORY_OWNER = createProfile(randomUUID(), 'owner@example.com', STORY_START);

/** One paired vehicle, taken through the domain's rules. Times are milliseconds into the story. */
export class VehicleStory {
  vehicle: Vehicle;
  readonly history: Reading[] = [];

  constructor(fields: Partial<VehicleFields> = {}) {
    const created = createVehicle(
      randomUUID(),
      { name: 'Van', type: 'car', ...fields },
      STORY_OWNER,
      STORY_START,
    );
    this.vehicle = {
      ...created,
      sensor: { id: freshSerial(), kind: 'kit', firmware: '', pairedAt: STORY_START },
    };
  }

  write<Type extends keyof WriteData>(
    at: number,
    type: Type,
    data: WriteData[Type],
    actor: Actor = STORY_OWNER,
  ): this {
    const updatedAt = new Date(STORY_START + at).toISOString();
    const write = {
      id: randomUUID(),
      type,
      vehicleId: this.vehicle.id,
      updatedAt,
      data,
    } as VehicleWrite;
    const storedAt = this.history.map(({ takenAt }) => takenAt);
    const { vehicle, kept } = applyWrite(this.vehicle, write, {
      actor,
      now: Infinity,
      skewMs: 0,
      storedAt,
    });
    this.vehicle = vehicle!;
    this.history.push(...kept);
    return this;
  }

  read(at: number, values: Partial<Reading> = {}): this {
    return this.write(
      at,
      'readings.add',
      packReadings([sampleReading(Math.round(STORY_START + at), values)]),
    );
  }

  /** A start that a phone saw live. */
  start(at: number, values: Partial<Reading>): this {
    return this.write(at, 'readings.latest', {
      ...sampleReading(STORY_START + at, values),
      signs: ['startSeen'],
    });
  }

  /** A running engine, as a sensor that reports it shows one. */
  drive(at: number, values: Partial<Reading> = {}): this {
    const reading = sampleReading(STORY_START + at, {
      voltageMv: 14_200,
      alternator: 'ok',
      ...values,
    });
    return this.write(at, 'readings.latest', { ...reading, signs: ['engineByte'] });
  }

  acknowledge(at: number, type: AlertType, seenAt = at): this {
    return this.write(at, 'alert.acknowledge', { type, seenAt: STORY_START + seenAt });
  }

  get openTypes(): AlertType[] {
    return this.vehicle.alerts.filter(isOpenAlert).map(({ type }) => type);
  }
}
