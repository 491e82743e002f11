import type { DeadlineFields } from '../../src/domain/records/deadline';
import type { NewVehicleFields } from '../../src/domain/records/vehicleFields';
import type { WriteData } from '../../src/protocol/write';
import type { FakeSensor } from '../../test/fakes/fakeSensorLink';
import type { BatteryStory } from './simulateHistory';

type Doing = {
  [Type in keyof WriteData]: [daysAgo: number, Type, WriteData[Type]];
}[keyof WriteData];

export interface DemoVehicle {
  fields: NewVehicleFields;
  serial: string;
  story: BatteryStory;
  deadlines: { title: string; inDays: number; repeat: DeadlineFields['repeat'] }[];
  /** What its people did besides reading it, oldest first. */
  doings?: Doing[];
  /** What its simulated sensor does. */
  fault?: FakeSensor['fault'];
}
