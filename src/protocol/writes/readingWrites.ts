import { LIMITS } from '../../domain/common/limits';
import { keepReadings } from '../../domain/readings/keepReadings';
import { hasSign, judgedReadingSchema, type JudgedReading } from '../../domain/records/reading';
import { readingColumnsSchema, unpackReadings } from '../../domain/records/readingColumns';
import type { Vehicle } from '../../domain/records/vehicle';
import { wasPairedAt } from '../../domain/sensor/pairing';
import { writeRule, type WriteOutcome, type WriteScene } from './writeRule';

export const READING_WRITES = {
  /** Readings for history. */
  'readings.add': writeRule({
    right: 'takeReadings',
    data: () =>
      readingColumnsSchema.refine(
        ({ stepMs }) => stepMs.length >= 1 && stepMs.length <= LIMITS.readingsPerWrite,
        `Expected 1 to ${LIMITS.readingsPerWrite} readings`,
      ),
    apply: (vehicle, columns, scene) =>
      take(vehicle, unpackReadings(columns), { ...scene, fillSlots: true }),
  }),
  /** The newest values: judged and shown, but not kept in history. */
  'readings.latest': writeRule({
    right: 'takeReadings',
    data: () => judgedReadingSchema,
    // Without the other signs an older server judges as it always did, so they hold nothing back.
    needs: (reading) =>
      hasSign(reading, 'chargerOver') || hasSign(reading, 'otherSystem') ? 2 : 1,
    apply: (vehicle, reading, scene) => take(vehicle, [reading], { ...scene, fillSlots: false }),
  }),
};

export function shiftReadings(readings: JudgedReading[], shiftMs: number): JudgedReading[] {
  if (shiftMs === 0) return readings;
  return readings.map((reading) => ({
    ...reading,
    takenAt: Math.max(0, reading.takenAt + shiftMs),
  }));
}

function take(
  vehicle: Vehicle,
  readings: JudgedReading[],
  scene: WriteScene & { fillSlots: boolean },
): WriteOutcome {
  const own = shiftReadings(readings, scene.shiftMs).filter(({ takenAt }) =>
    wasPairedAt(vehicle, scene.sensorId, takenAt),
  );
  return keepReadings(vehicle, own, scene);
}
