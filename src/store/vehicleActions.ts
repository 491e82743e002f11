import { roleOf } from '../domain/access/rights';
import type { CatalogQuery } from '../domain/catalog/matchCatalog';
import type { Alert } from '../domain/records/alert';
import type { CatalogEntry } from '../domain/records/catalogEntry';
import type { NewVehicleFields, VehicleFields } from '../domain/records/vehicleFields';
import type { EndpointReply } from '../protocol/endpoints';
import { useAccountStore } from './accountStore';
import { currentAccount } from './currentAccount';
import { device } from './device';
import { askForNotifications } from './profileActions';
import { saveChanges, syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

export async function addVehicle(data: NewVehicleFields): Promise<string> {
  const vehicleId = device().newId();
  await saveChanges([{ type: 'vehicle.create', vehicleId, data }]);
  return vehicleId;
}

export async function changeVehicle(
  vehicleId: string,
  data: Partial<VehicleFields>,
): Promise<void> {
  if (Object.keys(data).length > 0) await saveChanges([{ type: 'vehicle.edit', vehicleId, data }]);
}

export function deleteVehicle(vehicleId: string): Promise<void> {
  return saveChanges([{ type: 'vehicle.delete', vehicleId, data: {} }]);
}

export function markBatteryReplaced(vehicleId: string): Promise<void> {
  return saveChanges([{ type: 'battery.replace', vehicleId, data: {} }]);
}

export function acknowledgeAlert(vehicleId: string, { type, lastSeenAt }: Alert): Promise<void> {
  return saveChanges([
    { type: 'alert.acknowledge', vehicleId, data: { type, seenAt: lastSeenAt } },
  ]);
}

export function fetchOlderAlerts(id: string, until: number): Promise<EndpointReply<'olderAlerts'>> {
  return currentAccount().api('olderAlerts', { params: { id }, querystring: { until } });
}

export async function lookUpBatteries(querystring: CatalogQuery): Promise<CatalogEntry[]> {
  return (await currentAccount().api('catalog', { querystring })).entries;
}

/** Opening a vehicle accepts its invite and fetches its history. Returns the function that leaves it. */
export function visitVehicle(vehicleId: string): () => void {
  const { replica } = currentAccount();
  const { vehicles, profile } = useAccountStore.getState();
  const vehicle = vehicles.get(vehicleId);
  if (vehicle && roleOf(vehicle, profile) === 'invited') {
    toastIfFails(saveChanges([{ type: 'invite.accept', vehicleId, data: {} }]));
  }
  if (vehicle?.sensor || vehicle?.reminders.length) toastIfFails(askForNotifications());
  toastIfFails(replica.watchHistory(vehicleId).then(syncNow));
  return () => toastIfFails(replica.unwatchHistory(vehicleId));
}
