import { repeatOf } from '../domain/deadlines/repeats';
import { findDeadline } from '../domain/deadlines/successors';
import type { PreviewRow } from '../domain/fleetFile/previewImport';
import type { ImportChange } from '../domain/fleetFile/rowChanges';
import type { DeadlineFields } from '../domain/records/deadline';
import type { Vehicle } from '../domain/records/vehicle';
import type { VehicleFields } from '../domain/records/vehicleFields';
import { rowFaultText } from './fileFaultText';
import { detailLine } from './formats';
import { repeatText } from './repeatText';
import type { Wording } from './wording';

type Values = [label: string, value: unknown][];

/** Why a row of an import is passed over, or else what it would set, with what that replaces. */
export function previewRowLines(
  t: Wording,
  { faults, changes, vehicle, fields, serial }: PreviewRow,
): string[] {
  if (faults.length === 0) return changes.flatMap((change) => linesOf(t, change, vehicle));
  return [
    detailLine([fields.plate, serial]),
    ...faults.map((fault) => rowFaultText(t, fault)),
  ].filter(Boolean);
}

function linesOf(t: Wording, { type, data }: ImportChange, vehicle?: Vehicle): string[] {
  switch (type) {
    case 'vehicle.create':
      return [detailLine(vehicleValues(t, { ...data, name: '' }).map(([, value]) => value))];
    case 'vehicle.edit':
      return differences(vehicleValues(t, vehicle!), vehicleValues(t, { ...vehicle, ...data }));
    case 'reminder.create':
      return [
        detailLine([
          `${data.title}: ${t.format.date(data.dueDate)}`,
          repeatOf(data) && repeatText(t, data),
        ]),
      ];
    case 'reminder.edit': {
      const held = findDeadline(vehicle!, data.id)!;
      return differences(deadlineValues(t, held), deadlineValues(t, { ...held, ...data }));
    }
  }
}

function differences(before: Values, after: Values): string[] {
  return after.flatMap(([label, value], place) => {
    const [, old] = before[place]!;
    return old === value ? [] : `${label}: ${old || '–'} → ${value}`;
  });
}

function vehicleValues({ field, vehicleType }: Wording, fields: Partial<VehicleFields>): Values {
  return [
    [field.name, fields.name],
    [field.type, fields.type && vehicleType[fields.type]],
    ...(['plate', 'make', 'model', 'year', 'group'] as const).map((name): Values[number] => [
      field[name],
      fields[name],
    ]),
    [field.capacityAh, fields.capacityAh && `${fields.capacityAh}\u00a0Ah`],
    [field.sensorId, fields.expectedSerial],
  ];
}

function deadlineValues(t: Wording, deadline: DeadlineFields): Values {
  const { title, dueDate, notifyDaysBefore } = deadline;
  return [
    [title, t.format.date(dueDate)],
    [detailLine([title, t.field.repeat]), repeatText(t, deadline)],
    [detailLine([title, t.field.notifyDaysBefore]), String(notifyDaysBefore)],
  ];
}
