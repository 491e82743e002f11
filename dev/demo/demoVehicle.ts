import type { DeadlineFields } from '../../src/domain/records/deadline';
import type { NewVehicleFields } from '../../src/domain/records/vehicleFields';
import type { FakeSensor } from '../../test/fakes/fakeSensorLink';
import type { BatteryStory } from './simulateHistory';

export interface DemoVehicle {
  fields: NewVehicleFields;
  serial: string;
  story: BatteryStory;
  deadlines: { title: string; inDays: number; repeat: DeadlineFields['repeat'] }[];
  /** What its simulated sensor does. */
  fault?: FakeSensor['fault'];
}
