import type { Reading } from '../../src/domain/records/reading';
import { fakeSensor, type FakeSensor } from '../../test/fakes/fakeSensorLink';
import { seededRandom } from '../../test/support/seededRandom';
import type { DemoVehicle } from './demoVehicle';
import { depotFleet } from './depotFleet';
import { MIXED_FLEET } from './mixedFleet';
import { simulateHistory } from './simulateHistory';

interface DemoAccount {
  email: string;
  vehicles: DemoVehicle[];
}

/** The large fleet's people. The last driver has not accepted yet. */
export const DEPOT = {
  owner: 'fleet@cranklight.test',
  deputy: 'deputy@cranklight.test',
  drivers: [1, 2, 3, 4, 5, 6].map((number) => `driver${number}@cranklight.test`),
};

export const DEMO_ACCOUNTS: DemoAccount[] = [
  { email: 'demo@cranklight.test', vehicles: MIXED_FLEET },
  { email: DEPOT.owner, vehicles: depotFleet(300, 1) },
];

/** The same values at every call, so that a simulated sensor goes on where its history ends. */
export function demoHistoryOf({ story, fields: { plate = '' } }: DemoVehicle): Reading[] {
  return simulateHistory(story, seededRandom(Number(plate.replace(/\D/g, ''))), Date.now());
}

export function sensorsOf({ vehicles }: DemoAccount): FakeSensor[] {
  return vehicles
    .filter(({ fault }) => fault !== 'outOfRange')
    .map((vehicle, place) => {
      const { takenAt, alternator, crankMinMv, ...values } = demoHistoryOf(vehicle).at(-1)!;
      return fakeSensor(vehicle.serial, values, {
        fault: vehicle.fault ?? 'none',
        rssiDbm: -60 - ((place * 7) % 30),
      });
    });
}
