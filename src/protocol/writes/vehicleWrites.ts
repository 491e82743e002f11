import { z } from 'zod';
import { Refusal } from '../../domain/common/refusal';
import { vehicleFieldsSchema, type NewVehicleFields } from '../../domain/records/vehicleFields';
import { editVehicle } from '../../domain/vehicle/changeVehicle';
import { writeRule } from './writeRule';

export const VEHICLE_WRITES = {
  'vehicle.create': writeRule<NewVehicleFields>({
    right: 'editVehicle',
    data: (year) => vehicleFieldsSchema(year).partial().required({ name: true, type: true }),
    needs: ({ group }) => (group ? 2 : 1),
    // `applyWrite` makes the vehicle, so one that gets this far was there before.
    apply() {
      throw new Refusal('alreadyExists', 'A vehicle with this id exists');
    },
  }),
  'vehicle.edit': writeRule({
    right: 'editVehicle',
    data: (year) => vehicleFieldsSchema(year).partial(),
    needs: ({ group }) => (group === undefined ? 1 : 2),
    apply: (vehicle, edit, { at }) => editVehicle(vehicle, edit, at),
  }),
  'vehicle.delete': writeRule({
    right: 'deleteVehicle',
    data: () => z.object({}),
    apply: () => ({ vehicle: null, kept: [] }),
  }),
  // Any write accepts an invite. This one does nothing else.
  'invite.accept': writeRule({
    right: 'see',
    data: () => z.object({}),
    apply: (vehicle) => vehicle,
  }),
};
