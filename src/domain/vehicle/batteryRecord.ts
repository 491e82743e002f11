import { mergeEdit } from '../common/fieldEdits';
import { derivedId } from '../common/fields';
import { createDeadline, deleteDeadline, editDeadline } from '../deadlines/changeDeadlines';
import { findDeadline } from '../deadlines/successors';
import { batteryFittedAt } from '../records/battery';
import type { BatteryDetails, BatteryRecord } from '../records/batteryCare';
import { isOpenDeadline } from '../records/deadline';
import type { Authorship } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

/** Time enough to have the battery tested and make a claim. */
const WARRANTY_LEAD_DAYS = 30;

/** `warrantyTitle` names the deadline that a warranty adds, in the writer's language. */
export type BatteryEdit = Partial<BatteryDetails> & { warrantyTitle: string };

export function editBatteryRecord(
  vehicle: Vehicle,
  { warrantyTitle, ...edit }: BatteryEdit,
  authorship: Authorship,
): Vehicle {
  const { battery } = vehicle;
  const fittedAt = batteryFittedAt(battery);
  const before: BatteryRecord = battery.record ?? {
    fittedOn: null,
    model: '',
    warrantyUntil: null,
    editedAt: {},
    deadlineId: derivedId(vehicle.id, 'warranty', fittedAt),
  };
  // An edit from before the replacement was about the old battery, and loses.
  const { fields, editedAt } = mergeEdit(
    { fields: before, editedAt: before.editedAt, createdAt: fittedAt },
    edit,
    authorship.at,
  );
  const record = { ...fields, editedAt };
  const edited = { ...vehicle, battery: { ...battery, record } };
  return record.warrantyUntil === before.warrantyUntil
    ? edited
    : withWarrantyDeadline(edited, record, warrantyTitle, authorship);
}

/** The old battery takes its record with it, and the deadline of its warranty. */
export function withoutBatteryRecord(vehicle: Vehicle, authorship: Authorship): Vehicle {
  const { record, ...battery } = vehicle.battery;
  if (!record) return vehicle;
  return withWarrantyDeadline(
    { ...vehicle, battery },
    { ...record, warrantyUntil: null },
    '',
    authorship,
  );
}

function withWarrantyDeadline(
  vehicle: Vehicle,
  { deadlineId: id, warrantyUntil: dueDate }: BatteryRecord,
  title: string,
  authorship: Authorship,
): Vehicle {
  const deadline = findDeadline(vehicle, id);
  if (dueDate === null || Date.parse(dueDate) < authorship.at) {
    return deadline && isOpenDeadline(deadline)
      ? deleteDeadline(vehicle, { id }, authorship)
      : vehicle;
  }
  if (deadline) return editDeadline(vehicle, { id, dueDate }, authorship);
  return createDeadline(
    vehicle,
    { id, title, dueDate, notifyDaysBefore: WARRANTY_LEAD_DAYS, repeat: 'none', notes: '' },
    authorship,
  );
}
