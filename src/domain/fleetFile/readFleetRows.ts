import { looseText, serialSchema } from '../common/fields';
import {
  vehicleFieldsSchema,
  type VehicleFields,
  type VehicleType,
} from '../records/vehicleFields';
import { readYesNo } from '../spreadsheet/cells';
import { filledCellsOf, type TableRow } from '../spreadsheet/table';
import { CellReader, onceForEachCell } from './cellReader';
import { looksLikePlate, readCapacity, readType, readYear } from './fleetCells';
import type { RowFault } from './fleetColumns';
import { rolesOf, type FleetTable } from './fleetTables';
import type { ImportChoices } from './importChoices';
import { deadlineReaderFor, type DeadlineSetting, type RowDeadline } from './rowDeadlines';

/** What a row says. A blank cell says nothing, and is undefined here. */
export interface FleetRow {
  /** Tells it from the file's other rows. */
  key: string;
  sheet: string;
  row: number;
  fields: Partial<VehicleFields>;
  /** Its name, or else what a new vehicle would be called. Only a name of its own renames one. */
  label: string;
  unit?: string;
  serial?: string;
  deadlines: RowDeadline[];
  /** It reads like a subheading, a footnote or a total. */
  isRemark?: boolean;
  faults: RowFault[];
}

const TOTAL = /^((grand|sub) ?)?(totals?|totale|sum|summe|gesamt|insgesamt)\b[^a-z]*$/i;

function isRemark(row: TableRow, { usualFill }: FleetTable): boolean {
  const [first = '', ...others] = filledCellsOf(row);
  return TOTAL.test(first) || (others.length === 0 && usualFill > 2 && !looksLikePlate(first));
}

export function readFleetRows(
  table: FleetTable,
  choices: ImportChoices,
  setting: DeadlineSetting,
): FleetRow[] {
  const roles = rolesOf(table, choices);
  const { shape } = vehicleFieldsSchema(Number(setting.today.slice(0, 4)));
  const deadlinesIn = deadlineReaderFor(table, roles, { ...setting, dateOrder: choices.dateOrder });
  const yearIn = onceForEachCell(readYear);
  const typeMeantBy = onceForEachCell(
    (word) => readType(word) ?? choices.typeWords.get(looseText(word)),
  );

  function typeIn(reader: CellReader): VehicleType | undefined {
    const word = reader.text('type');
    if (!word) return undefined;
    const type = typeMeantBy(word);
    if (type && type !== 'leaveOut') return type;
    reader.faults.push({ code: type ? 'typeLeftOut' : 'unknownType', word });
  }

  return table.rows.map((tableRow): FleetRow => {
    const { row, cells, overflows } = tableRow;
    const where = { key: `${table.sheet}/${row}`, sheet: table.sheet, row };
    if (overflows) {
      return {
        ...where,
        fields: {},
        label: cells[0]!,
        deadlines: [],
        faults: [{ code: 'shifted' }],
      };
    }

    const reader = new CellReader(cells, roles);
    if (readYesNo(reader.text('startStop') ?? '')) reader.faults.push({ code: 'startStop' });
    else reader.value('startStop', shape.startStop, readYesNo);
    const fields = {
      name: reader.value('name', shape.name),
      type: typeIn(reader),
      plate: reader.value('plate', shape.plate),
      make: reader.value('make', shape.make),
      model: reader.value('model', shape.model),
      year: reader.value('year', shape.year, yearIn),
      capacityAh: reader.value('capacityAh', shape.capacityAh, readCapacity),
      group: reader.value('group', shape.group),
    };
    const unit = reader.value('unit', shape.name);
    const makeAndModel = (): string =>
      shape.name.safeParse(`${fields.make ?? ''} ${fields.model ?? ''}`).data ?? '';
    return {
      ...where,
      fields,
      label: fields.name ?? unit ?? fields.plate ?? makeAndModel(),
      unit,
      serial: reader.value('sensorId', serialSchema),
      deadlines: deadlinesIn(reader),
      isRemark: isRemark(tableRow, table),
      faults: reader.faults,
    };
  });
}
