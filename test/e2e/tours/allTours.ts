import { accountTours } from './accountTours';
import { batteryTours } from './batteryTours';
import { deadlineTours } from './deadlineTours';
import { fleetTours } from './fleetTours';
import { importTours } from './importTours';
import { sharingTours } from './sharingTours';

/** Between them, these pass every screen. */
export const TOURS = {
  ...accountTours,
  ...batteryTours,
  ...fleetTours,
  ...deadlineTours,
  ...importTours,
  ...sharingTours,
};
