import type { ReminderFields } from '../../src/domain/reminders/reminder';
import type { NewVehicleFields } from '../../src/domain/vehicle/vehicleFields';
import type { FakeSensor } from '../../test/fakes/fakeSensorLink';
import type { BatteryStory } from './simulateHistory';

export interface DemoVehicle {
  fields: NewVehicleFields;
  serial: string;
  story: BatteryStory;
  deadlines: { title: string; inDays: number; repeat: ReminderFields['repeat'] }[];
  /** What its simulated sensor does. */
  fault?: FakeSensor['fault'];
}
