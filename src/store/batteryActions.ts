import type { Alert } from '../domain/records/alert';
import { batteryFittedAt } from '../domain/records/battery';
import type { BatteryDetails, CheckFigures, ParkingChoice } from '../domain/records/batteryCare';
import type { VehicleFields } from '../domain/records/vehicleFields';
import type { EndpointReply } from '../protocol/endpoints';
import type { Change } from '../protocol/write';
import { account, currentWording } from './clientStore';
import { saveChanges } from './syncActions';

export type BatteryFields = BatteryDetails & Pick<VehicleFields, 'capacityAh'>;

export function editBattery(vehicleId: string, edit: Partial<BatteryFields>): Promise<void> {
  return saveChanges(recordChanges(vehicleId, edit));
}

/** Resolves with false if this replacement had been recorded already. */
export async function markBatteryReplaced(
  vehicleId: string,
  fields: Partial<BatteryFields>,
): Promise<boolean> {
  const fittedAt = (): number => batteryFittedAt(account().replica.vehicle(vehicleId).battery);
  const follows = fittedAt();
  await saveChanges([
    { type: 'battery.replace', vehicleId, data: { follows } },
    ...recordChanges(vehicleId, fields),
  ]);
  return fittedAt() !== follows;
}

function recordChanges(
  vehicleId: string,
  { capacityAh, ...details }: Partial<BatteryFields>,
): Change[] {
  const { warrantyTitle } = currentWording().record;
  const edit: Change = { type: 'battery.edit', vehicleId, data: { ...details, warrantyTitle } };
  return capacityAh === undefined
    ? [edit]
    : [edit, { type: 'vehicle.edit', vehicleId, data: { capacityAh } }];
}

export function sayEngineIsOff(vehicleId: string): Promise<void> {
  return saveChanges([{ type: 'battery.engineOff', vehicleId, data: {} }]);
}

export function setSmartAlternator(vehicleId: string, fitted: boolean): Promise<void> {
  return saveChanges([{ type: 'battery.smartAlternator', vehicleId, data: { fitted } }]);
}

export function planParking(vehicleId: string, data: ParkingChoice): Promise<void> {
  return saveChanges([{ type: 'battery.park', vehicleId, data }]);
}

export function endParking(vehicleId: string): Promise<void> {
  return saveChanges([{ type: 'battery.unpark', vehicleId, data: {} }]);
}

export function saveCheck(vehicleId: string, data: CheckFigures): Promise<void> {
  return saveChanges([{ type: 'battery.check', vehicleId, data }]);
}

export function acknowledgeAlert(vehicleId: string, { type, lastSeenAt }: Alert): Promise<void> {
  return saveChanges([
    { type: 'alert.acknowledge', vehicleId, data: { type, seenAt: lastSeenAt } },
  ]);
}

export function noteAlert(
  vehicleId: string,
  { type, lastSeenAt }: Alert,
  text: string,
): Promise<void> {
  return saveChanges([{ type: 'alert.note', vehicleId, data: { type, seenAt: lastSeenAt, text } }]);
}

export function fetchOlderAlerts(id: string, until: number): Promise<EndpointReply<'olderAlerts'>> {
  return account().api('olderAlerts', { params: { id }, querystring: { until } });
}
