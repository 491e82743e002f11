import type { PreviewRow } from '../domain/fleetFile/previewImport';
import type { VehicleChange } from '../protocol/write';
import { rowFaultText } from './fileFaultText';
import { detailLine } from './formats';
import type { Wording } from './wording';

/** What is wrong with a row of an import, or else what it would set. */
export function previewRowText(wording: Wording, { faults, changes }: PreviewRow): string {
  if (faults.length > 0) return faults.map((fault) => rowFaultText(wording, fault)).join('\n');
  return detailLine(changes.flatMap((change) => valuesSetBy(wording, change)));
}

function valuesSetBy(
  { field, format, vehicleType, deadlines }: Wording,
  change: VehicleChange,
): unknown[] {
  if (change.type === 'reminder.create') {
    return [`${change.data.title}: ${format.date(change.data.dueDate)}`];
  }
  if (change.type === 'reminder.edit') {
    const { dueDate, repeat, notifyDaysBefore: days } = change.data;
    return [
      dueDate && `${field.dueDate}: ${format.date(dueDate)}`,
      repeat && deadlines.repeat[repeat],
      days !== undefined && `${field.notifyDaysBefore}: ${days}`,
    ];
  }
  if (change.type !== 'vehicle.create' && change.type !== 'vehicle.edit') return [];

  const {
    name,
    type,
    plate,
    make,
    model,
    year,
    capacityAh,
    expectedSerial: sensorId,
  } = change.data;
  const kind = type && vehicleType[type];
  if (change.type === 'vehicle.create') {
    return [kind, plate, make, model, year, capacityAh && `${capacityAh}\u00a0Ah`, sensorId];
  }
  return Object.entries({ name, type: kind, plate, make, model, year, capacityAh, sensorId }).map(
    ([column, value]) => value && `${field[column as keyof typeof field]}: ${value}`,
  );
}
