import { may } from '../domain/access/rights';
import type { NewVehicleFields, VehicleFields } from '../domain/records/vehicleFields';
import { account, device, useAccountStore } from './clientStore';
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

/** Opening a vehicle fetches its history. Returns the function that leaves it. */
export function visitVehicle(vehicleId: string): () => void {
  const { replica } = account();
  const { vehicles, profile } = useAccountStore.getState();
  const vehicle = vehicles.get(vehicleId);
  const mayRing =
    vehicle && (vehicle.sensor || vehicle.reminders.length > 0 || vehicle.members.length > 1);
  if (mayRing && may(profile, 'beNotified', vehicle)) {
    toastIfFails(account().phoneProfile.askForNotifications());
  }
  toastIfFails(replica.watchHistory(vehicleId).then(syncNow));
  return () => toastIfFails(replica.unwatchHistory(vehicleId));
}
