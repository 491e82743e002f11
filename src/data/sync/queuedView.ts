import { editProfile } from '../../domain/account/changeProfile';
import { unlessRefused } from '../../domain/common/refusal';
import type { Deadline } from '../../domain/records/deadline';
import type { Profile } from '../../domain/records/profile';
import type { Vehicle } from '../../domain/records/vehicle';
import { applyWrite } from '../../protocol/applyWrite';
import { correctedTimeOf, type ClockView } from '../../protocol/clock';
import type { Change, Write } from '../../protocol/write';

/** The server's state with queued writes applied, which is what the screens show. */
export interface QueuedView {
  profile: Profile;
  vehicles: Map<string, Vehicle>;
}

export function copyOfView({ profile, vehicles }: QueuedView): QueuedView {
  return { profile, vehicles: new Map(vehicles) };
}

export function putInView(view: QueuedView, id: string, vehicle: Vehicle | null | undefined): void {
  if (vehicle) view.vehicles.set(id, vehicle);
  else view.vehicles.delete(id);
}

/** Changes the view in place, or throws the Refusal that the server would give. */
export function applyToView(view: QueuedView, write: Write, clock: ClockView): void {
  if (write.type === 'profile.edit') {
    view.profile = editProfile(view.profile, write.data, correctedTimeOf(write, clock));
    return;
  }
  const found = view.vehicles.get(write.vehicleId) ?? null;
  putInView(
    view,
    write.vehicleId,
    applyWrite(found, write, { ...clock, actor: view.profile }).vehicle,
  );
}

/** Passes over writes that no longer apply. They are still sent: the server has the last word. */
export function replayOnView(view: QueuedView, writes: readonly Write[], clock: ClockView): void {
  for (const write of writes) unlessRefused(() => applyToView(view, write, clock));
}

/** The same for all changes to one record. */
export function recordKeyOf({ type, vehicleId, data }: Change): string {
  return `${type.split('.')[0]}/${vehicleId}/${'id' in data ? data.id : ''}`;
}

export function deadlineNamedBy(
  { vehicleId = '', data }: Change,
  { vehicles }: QueuedView,
): Deadline | undefined {
  return vehicles.get(vehicleId)?.reminders.find(({ id }) => 'id' in data && id === data.id);
}

/** The record whose fields a change edits, if it is an edit. */
export function editedRecordOf(
  change: Change,
  view: QueuedView,
): Profile | Vehicle | Deadline | undefined {
  if (change.type === 'profile.edit') return view.profile;
  if (change.type === 'vehicle.edit') return view.vehicles.get(change.vehicleId);
  return change.type === 'reminder.edit' ? deadlineNamedBy(change, view) : undefined;
}
