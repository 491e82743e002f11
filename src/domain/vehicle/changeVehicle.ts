import { changedFields, mergeEdit } from '../common/fieldEdits';
import { rejudged } from '../readings/systemVolts';
import { UNREAD_BATTERY } from '../records/battery';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import {
  BLANK_VEHICLE_FIELDS,
  type NewVehicleFields,
  type VehicleFields,
} from '../records/vehicleFields';
import { asMember } from '../sharing/invites';

export function createVehicle(
  id: string,
  data: NewVehicleFields,
  owner: Actor,
  at: number,
): Vehicle {
  const blank = { ...BLANK_VEHICLE_FIELDS, name: data.name, type: data.type };
  return {
    id,
    ...blank,
    ...changedFields(blank, data),
    ownerId: owner.id,
    createdAt: at,
    updatedAt: at,
    editedAt: data.systemVolts ? { systemVolts: at } : {},
    sensor: null,
    members: [asMember(owner, 'owner')],
    invites: [],
    reminders: [],
    alerts: [],
    battery: UNREAD_BATTERY,
    historyVersion: 0,
  };
}

export function editVehicle(vehicle: Vehicle, edit: Partial<VehicleFields>, at: number): Vehicle {
  const { fields, editedAt } = mergeEdit({ ...vehicle, fields: vehicle }, edit, at);
  return rejudged(vehicle, { ...fields, editedAt, updatedAt: Math.max(vehicle.updatedAt, at) }, at);
}
