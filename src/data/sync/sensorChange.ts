import type { ReadingWeight } from '../../domain/readings/keepReadings';
import type { JudgedReading } from '../../domain/records/reading';
import { packReadings, unpackReadings } from '../../domain/records/readingColumns';
import type { ClockView } from '../../protocol/clock';
import type { VehicleChange } from '../../protocol/write';
import { shiftReadings } from '../../protocol/writes/readingWrites';

/** A change that comes from a sensor's frames. Its readings are timed by the server's clock. */
export type SensorChange = VehicleChange & { sensorId?: string; passing?: boolean };

export function readingChange(
  source: Pick<SensorChange, 'vehicleId' | 'sensorId'>,
  reading: JudgedReading,
  weight: ReadingWeight,
): SensorChange {
  return weight === 'history'
    ? { type: 'readings.add', ...source, data: packReadings([reading]) }
    : { type: 'readings.latest', ...source, data: reading, passing: weight === 'passing' };
}

/** A write's times travel as the phone's clock showed them, for the server to correct. */
export function byPhoneClock(change: SensorChange, { skewMs }: ClockView): SensorChange {
  switch (change.type) {
    case 'readings.add':
      return { ...change, data: packReadings(shiftReadings(unpackReadings(change.data), -skewMs)) };
    case 'readings.latest':
      return { ...change, data: shiftReadings([change.data], -skewMs)[0]! };
    default:
      return change;
  }
}
