import { z } from 'zod';
import { acknowledgeEpisode, closeBriefDip } from '../../domain/alerts/closeAlert';
import { instantSchema } from '../../domain/common/fields';
import { alertTypeSchema, type AlertType } from '../../domain/records/alert';
import { replaceBattery } from '../../domain/vehicle/replaceBattery';
import { writeRule } from './writeRule';

export const BATTERY_WRITES = {
  'alert.acknowledge': writeRule({
    right: 'acknowledge',
    // `seenAt` is the alert's `lastSeenAt` as it stood on the screen.
    data: () => z.object({ type: alertTypeSchema, seenAt: instantSchema }),
    apply: (vehicle, data, { actor, at }) => acknowledgeEpisode(vehicle, data, actor.id, at),
  }),
  'alert.closeDip': writeRule<{ type: AlertType }>({
    right: 'takeReadings',
    data: () => z.object({ type: z.enum(['alternatorLow', 'alternatorOver']) }),
    apply: (vehicle, { type }) => closeBriefDip(vehicle, type),
  }),
  'battery.noCharging': writeRule({
    right: 'takeReadings',
    data: () => z.object({}),
    apply: ({ battery, ...vehicle }, _, { at }) => ({
      ...vehicle,
      battery: { ...battery, noChargingAt: Math.max(battery.noChargingAt ?? 0, at) },
    }),
  }),
  'battery.replace': writeRule({
    right: 'editVehicle',
    data: () => z.object({}),
    apply: (vehicle, _, scene) => replaceBattery(vehicle, scene),
  }),
};
