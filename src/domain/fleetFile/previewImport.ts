import { may } from '../access/rights';
import { changedFields } from '../common/fieldEdits';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import {
  BLANK_VEHICLE_FIELDS,
  type VehicleFields,
  type VehicleType,
} from '../records/vehicleFields';
import { readType } from './fleetCells';
import type { DeadlineTitles, RowFault } from './fleetColumns';
import { isImported, type FleetTable } from './fleetTables';
import type { ImportChoices } from './importChoices';
import { matchRows } from './matching/matchRows';
import type { RowMatch } from './matching/seekers';
import { serialClashes } from './matching/serialClashes';
import { readFleetRows, type FleetRow } from './readFleetRows';
import {
  deadlineChanges,
  fieldsChangedBy,
  type ChangeSetting,
  type ImportChange,
} from './rowChanges';

/** In the order in which a preview lists them. */
export const ROW_STATUSES = ['unclear', 'wrong', 'changed', 'new', 'unchanged', 'leftOut'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

type MatchedRow = FleetRow & Omit<RowMatch, 'fault'>;

/** Its `fields` are those that its vehicle would have afterwards. */
export interface PreviewRow extends MatchedRow {
  status: RowStatus;
  /** It is new, and the file does not say its type. */
  typeAssumed?: boolean;
  /** The writes that importing this row queues. */
  changes: ImportChange[];
}

export interface ImportContext extends ChangeSetting {
  fleet: readonly Vehicle[];
  actor: Actor;
  today: string;
  titles: DeadlineTitles;
}

/** What importing the tables would do, row by row. Saves nothing. */
export function previewImport(
  tables: readonly FleetTable[],
  choices: ImportChoices,
  context: ImportContext,
): PreviewRow[] {
  const read = tables
    .filter((table) => isImported(table, choices))
    .flatMap((table) => readFleetRows(table, choices, context));
  const mayEdit = (vehicle: Vehicle): boolean => may(context.actor, 'editVehicle', vehicle);
  const matches = matchRows(read, context.fleet, mayEdit, choices.matches);

  const rows = read.map((fleetRow, place) => {
    const { fault, ...match } = matches[place]!;
    const row = { ...fleetRow, ...match };
    if (row.isRemark && !row.vehicle) return passedOver(row, [{ code: 'noVehicle' }]);
    if (row.faults.length > 0) return passedOver(fleetRow, row.faults);
    if (fault) return passedOver(row, [fault]);
    return row.vehicle
      ? updating(row, row.vehicle, context)
      : creating(row, choices.assumedType, context);
  });

  const clashes = serialClashes(
    rows.filter(({ changes }) => changes.length > 0),
    context.fleet,
  );
  return rows.map((row) => {
    const name = clashes.get(row);
    return name ? passedOver(row, [{ code: 'serialInUse', name }]) : row;
  });
}

/** Faults that an answer mends, with no change to the file. */
const QUESTIONS: readonly RowFault['code'][] = ['unknownType', 'ambiguousDate', 'unclearMatch'];

function passedOver(row: MatchedRow, faults: RowFault[]): PreviewRow {
  const reason = faults.find(({ code }) => code === 'noVehicle' || code === 'typeLeftOut');
  if (reason) return { ...row, status: 'leftOut', faults: [reason], changes: [] };
  const status = faults.every(({ code }) => QUESTIONS.includes(code)) ? 'unclear' : 'wrong';
  return { ...row, status, faults, changes: [] };
}

function creating(row: MatchedRow, assumedType: VehicleType, context: ImportContext): PreviewRow {
  if (!row.label) return passedOver(row, [{ code: 'missing', column: 'name' }]);

  const vehicleId = context.newId();
  const statedType = row.fields.type ?? (row.sheet ? readType(row.sheet) : undefined);
  const required = { name: row.label, type: statedType ?? assumedType };
  const blank: VehicleFields = { ...required, ...BLANK_VEHICLE_FIELDS };
  const data = {
    ...required,
    ...changedFields(blank, { ...row.fields, expectedSerial: row.serial }),
  };
  const changes: ImportChange[] = [
    { type: 'vehicle.create', vehicleId, data },
    ...row.deadlines.flatMap((deadline) =>
      deadlineChanges({ id: vehicleId, reminders: [] }, deadline, context),
    ),
  ];
  return {
    ...row,
    status: 'new',
    typeAssumed: !statedType,
    fields: { ...blank, ...data },
    changes,
  };
}

function updating(row: MatchedRow, vehicle: Vehicle, context: ImportContext): PreviewRow {
  const edit = fieldsChangedBy(row, vehicle);
  const changes = row.deadlines.flatMap((deadline) => deadlineChanges(vehicle, deadline, context));
  if (Object.keys(edit).length > 0) {
    changes.unshift({ type: 'vehicle.edit', vehicleId: vehicle.id, data: edit });
  }

  if (changes.length > 0 && !may(context.actor, 'editVehicle', vehicle)) {
    return passedOver(row, [{ code: 'viewOnly' }]);
  }
  if (edit.expectedSerial && vehicle.sensor) {
    return passedOver(row, [{ code: 'otherSensorPaired' }]);
  }
  const status = changes.length > 0 ? 'changed' : 'unchanged';
  return {
    ...row,
    status,
    label: edit.name ?? vehicle.name,
    fields: { ...vehicle, ...edit },
    changes,
  };
}
