import { may } from '../access/rights';
import { changedFields } from '../common/fieldEdits';
import type { Actor } from '../records/profile';
import { knownSerialOf, type Vehicle } from '../records/vehicle';
import { BLANK_VEHICLE_FIELDS, type VehicleFields } from '../records/vehicleFields';
import { readGrid } from '../spreadsheet/readGrid';
import { toTable } from '../spreadsheet/table';
import { FLEET_SHAPE, type DeadlineTitles, type RowFault } from './fleetColumns';
import { matchRows } from './matchRows';
import { readFleetRows, type FleetRow } from './readFleetRows';
import { deadlineChanges, fieldsChangedBy, type ImportChange } from './rowChanges';

export const ROW_STATUSES = ['wrong', 'new', 'changed', 'unchanged'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export interface PreviewRow extends FleetRow {
  status: RowStatus;
  /** What the vehicle that it matched is called now. */
  formerName?: string;
  /** The writes that importing this row queues. */
  changes: ImportChange[];
}

export interface ImportPreview {
  /** Each with the fields that its vehicle would have afterwards. */
  rows: PreviewRow[];
  ignoredColumns: string[];
}

export interface ImportContext {
  fleet: readonly Vehicle[];
  actor: Actor;
  currentYear: number;
  titles: DeadlineTitles;
  newId: () => string;
}

/** What importing a file would do. Saves nothing. Rejects with UnreadableFile. */
export async function previewImport(
  bytes: Uint8Array,
  context: ImportContext,
): Promise<ImportPreview> {
  const table = toTable(await readGrid(bytes, FLEET_SHAPE), FLEET_SHAPE);
  const read = readFleetRows(table.rows, context.currentYear, context.titles);
  const matches = matchRows(
    read,
    context.fleet,
    (row, vehicle) => Object.keys(fieldsChangedBy(row, vehicle)).length === 0,
  );
  const nameOfSerial = new Map(
    context.fleet.map((vehicle) => [knownSerialOf(vehicle), vehicle.name]),
  );

  const rows = read.map((row, place): PreviewRow => {
    const { vehicle, fault } = matches[place]!;
    if (row.faults.length > 0) return wrong(row);
    if (fault) return wrong(row, fault);

    const newSerial = vehicle && knownSerialOf(vehicle) === row.serial ? undefined : row.serial;
    const holder = newSerial && nameOfSerial.get(newSerial);
    if (holder) return wrong(row, { code: 'serialInUse', name: holder });

    const previewed = vehicle ? updating(vehicle, row, context) : creating(row, context);
    if (newSerial && previewed.status !== 'wrong') {
      nameOfSerial.set(newSerial, previewed.fields.name!);
    }
    return previewed;
  });
  return { rows, ignoredColumns: table.ignored };
}

function wrong(row: FleetRow, ...faults: RowFault[]): PreviewRow {
  return { ...row, status: 'wrong', faults: [...row.faults, ...faults], changes: [] };
}

function creating(row: FleetRow, { newId }: ImportContext): PreviewRow {
  const { name, type } = row.fields;
  if (!name || !type) return wrong(row, { code: 'missing', column: name ? 'type' : 'name' });

  const vehicleId = newId();
  const blank: VehicleFields = { name, type, ...BLANK_VEHICLE_FIELDS };
  const data = {
    name,
    type,
    ...changedFields(blank, { ...row.fields, expectedSerial: row.serial }),
  };
  const changes: ImportChange[] = [
    { type: 'vehicle.create', vehicleId, data },
    ...row.deadlines.flatMap((deadline) =>
      deadlineChanges({ id: vehicleId, reminders: [] }, deadline, newId),
    ),
  ];
  return { ...row, status: 'new', fields: { ...blank, ...data }, changes };
}

function updating(vehicle: Vehicle, row: FleetRow, { actor, newId }: ImportContext): PreviewRow {
  const edit = fieldsChangedBy(row, vehicle);
  const changes = row.deadlines.flatMap((deadline) => deadlineChanges(vehicle, deadline, newId));
  if (Object.keys(edit).length > 0) {
    changes.unshift({ type: 'vehicle.edit', vehicleId: vehicle.id, data: edit });
  }

  if (changes.length > 0 && !may(actor, 'editVehicle', vehicle)) {
    return wrong(row, { code: 'notOwner' });
  }
  if (edit.expectedSerial && vehicle.sensor) return wrong(row, { code: 'otherSensorPaired' });
  return {
    ...row,
    status: changes.length > 0 ? 'changed' : 'unchanged',
    formerName: vehicle.name,
    fields: { ...vehicle, ...edit },
    changes,
  };
}
