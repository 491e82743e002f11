import { systemVoltsOf } from '../../src/domain/records/voltageLimits';
import { seededRandom } from '../../test/support/seededRandom';
import type { DemoVehicle } from './demoVehicle';

const DEPOT_MODELS = [
  { label: 'Van', type: 'car', make: 'Ford', model: 'Transit', capacityAh: 80 },
  { label: 'Van', type: 'car', make: 'Renault', model: 'Master', capacityAh: 95 },
  { label: 'Truck', type: 'truck', make: 'Volvo', model: 'FH', capacityAh: 225 },
  { label: 'Truck', type: 'truck', make: 'DAF', model: 'LF', capacityAh: 125 },
  { label: 'Bus', type: 'bus', make: 'Mercedes-Benz', model: 'Citaro', capacityAh: 225 },
  { label: 'Camper', type: 'camper', make: 'Fiat', model: 'Ducato', capacityAh: 110 },
] as const;

/** This many are in the yard, and the rest on the road. */
const IN_THE_YARD = 60;

/** A made-up depot: mostly healthy, with a few vehicles in each kind of trouble. */
export function depotFleet(size: number, seed: number): DemoVehicle[] {
  const random = seededRandom(seed);
  const sometimes = (share: number, low: number, high: number): number =>
    random.chance(share) ? random.whole(low, high) : 0;
  const firstSerial = random.whole(0x2000, 0xf000) * 0x10000;

  return Array.from({ length: size }, (_, place): DemoVehicle => {
    const { label, ...model } = random.pick(DEPOT_MODELS);
    const yardFault = place % 15 === 14 ? 'busy' : 'none';
    return {
      fields: {
        ...model,
        name: `${label} ${place + 1}`,
        year: random.whole(2008, 2020),
        plate: `DP ${1000 + place} X`,
        group: place < 0.6 * size ? 'North depot' : 'South depot',
      },
      serial: `CL-${(firstSerial + place).toString(16).toUpperCase()}`,
      story: {
        days: 14,
        systemVolts: systemVoltsOf({ type: model.type, systemVolts: null }),
        healthPct: sometimes(0.03, 30, 38) || random.whole(55, 98),
        drainPctPerDay: sometimes(0.06, 4, 7) || random.between(0.1, 0.4),
        drivenEveryDays: random.whole(1, 4),
        parkedDays: sometimes(0.3, 8, 14),
        unreadDays: sometimes(0.06, 8, 12),
        failingDays: sometimes(0.015, 3, 4),
      },
      deadlines: [{ title: 'Inspection', inDays: random.whole(3, 360), repeat: 'yearly' }],
      fault: place < IN_THE_YARD ? yardFault : 'outOfRange',
    };
  });
}
