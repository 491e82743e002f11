import { z } from 'zod';
import { noteAlert } from '../../domain/alerts/alertNotes';
import { setSmartAlternator } from '../../domain/alerts/alternatorFaults';
import { acknowledgeEpisode, closeBriefDip } from '../../domain/alerts/closeAlert';
import { instantSchema, textSchema } from '../../domain/common/fields';
import { answerEngineOff } from '../../domain/readings/observeReadings';
import { alertTypeSchema, NOTE_LENGTH, type AlertType } from '../../domain/records/alert';
import {
  batteryDetailsSchema,
  checkFiguresSchema,
  parkingChoiceSchema,
} from '../../domain/records/batteryCare';
import { deadlineFieldsSchema } from '../../domain/records/deadline';
import { endParking, planParking, saveCheck } from '../../domain/vehicle/batteryCare';
import { editBatteryRecord } from '../../domain/vehicle/batteryRecord';
import { replaceBattery } from '../../domain/vehicle/replaceBattery';
import { writeRule } from './writeRule';

/** `seenAt` is the alert's `lastSeenAt` as it stood on the screen. */
const episodeSchema = z.object({ type: alertTypeSchema, seenAt: instantSchema });

export const BATTERY_WRITES = {
  'alert.acknowledge': writeRule({
    right: 'acknowledge',
    data: () => episodeSchema,
    apply: (vehicle, data, { actor, at }) => acknowledgeEpisode(vehicle, data, actor.id, at),
  }),
  'alert.note': writeRule({
    right: 'acknowledge',
    data: () => episodeSchema.extend({ text: textSchema(0, NOTE_LENGTH) }),
    needs: () => 2,
    apply: noteAlert,
  }),
  'alert.closeDip': writeRule<{ type: AlertType }>({
    right: 'takeReadings',
    data: () => z.object({ type: z.enum(['alternatorLow', 'alternatorOver']) }),
    apply: (vehicle, { type }) => closeBriefDip(vehicle, type),
  }),
  /** The app of release 1.0 sends this. Newer ones leave it to the readings. */
  'battery.noCharging': writeRule({
    right: 'takeReadings',
    data: () => z.object({}),
    apply: ({ battery, ...vehicle }, _, { at }) => ({
      ...vehicle,
      battery: { ...battery, noChargingAt: Math.max(battery.noChargingAt ?? 0, at) },
    }),
  }),
  'battery.engineOff': writeRule({
    right: 'acknowledge',
    data: () => z.object({}),
    needs: () => 2,
    apply: (vehicle, _, { at }) => answerEngineOff(vehicle, at),
  }),
  'battery.smartAlternator': writeRule({
    right: 'editVehicle',
    data: () => z.object({ fitted: z.boolean() }),
    needs: () => 2,
    apply: (vehicle, { fitted }, { at }) => setSmartAlternator(vehicle, fitted, at),
  }),
  'battery.replace': writeRule({
    right: 'editVehicle',
    data: () => z.object({ follows: instantSchema.optional() }),
    needs: ({ follows }) => (follows === undefined ? 1 : 2),
    apply: replaceBattery,
  }),
  'battery.edit': writeRule({
    right: 'editVehicle',
    data: () =>
      batteryDetailsSchema.partial().extend({ warrantyTitle: deadlineFieldsSchema.shape.title }),
    needs: () => 2,
    apply: editBatteryRecord,
  }),
  'battery.park': writeRule({
    right: 'takeReadings',
    data: () => parkingChoiceSchema,
    needs: () => 2,
    apply: (vehicle, choice, { at }) => planParking(vehicle, choice, at),
  }),
  'battery.unpark': writeRule({
    right: 'takeReadings',
    data: () => z.object({}),
    needs: () => 2,
    apply: (vehicle, _, { at }) => endParking(vehicle, at),
  }),
  'battery.check': writeRule({
    right: 'takeReadings',
    data: () => checkFiguresSchema,
    needs: () => 2,
    apply: (vehicle, figures, { at }) => saveCheck(vehicle, figures, at),
  }),
};
