import { formatISO } from 'date-fns/formatISO';
import { isOpenAlert } from '../records/alert';
import { currentReading } from '../records/battery';
import type { Reading } from '../records/reading';
import { knownSerialOf, type Vehicle } from '../records/vehicle';
import { writeCsv } from '../spreadsheet/csvGrid';

const VEHICLE_HEADINGS = [
  'Name',
  'Type',
  'Plate',
  'Make',
  'Model',
  'Year',
  'Start-stop',
  'Capacity (Ah)',
  'Sensor serial',
];

const READING_COLUMNS: Record<string, (reading: Reading) => string | number> = {
  'Read at': ({ takenAt }) => formatISO(takenAt),
  'Charge (%)': ({ socPct }) => socPct,
  // Whole millivolts, since a spreadsheet with decimal commas turns 12.6 into a date.
  'Voltage (mV)': ({ voltageMv }) => voltageMv,
  'Health (%)': ({ healthPct }) => healthPct,
  'Months left': ({ remainingMonths }) => remainingMonths,
  'Temperature (°C)': ({ tempC }) => tempC,
};

const readingCells = (reading: Reading | null): (string | number | null)[] =>
  Object.values(READING_COLUMNS).map((cellOf) => reading && cellOf(reading));

/** Its first columns are the import's, so the file imports back unchanged. */
export function fleetCsv(
  vehicles: readonly Vehicle[],
  verdictText: (vehicle: Vehicle) => string,
): string {
  const rows = vehicles.map((vehicle) => {
    const { name, type, plate, make, model, year, capacityAh, battery, alerts } = vehicle;
    const imported = [
      name,
      type,
      plate,
      make,
      model,
      year,
      'No',
      capacityAh,
      knownSerialOf(vehicle),
    ];
    const status = [
      verdictText(vehicle),
      alerts.filter(isOpenAlert).length,
      battery.lastAlternator?.status ?? 'unknown',
    ];
    return [...imported, ...status, ...readingCells(currentReading(battery))];
  });
  return writeCsv(
    [...VEHICLE_HEADINGS, 'Verdict', 'Open alerts', 'Alternator', ...Object.keys(READING_COLUMNS)],
    rows,
  );
}

export function readingsCsv(readings: readonly Reading[]): string {
  return writeCsv(
    [...Object.keys(READING_COLUMNS), 'Alternator', 'Lowest cranking voltage (mV)'],
    readings.map((reading) => [...readingCells(reading), reading.alternator, reading.crankMinMv]),
  );
}

export function templateCsv(currentYear: number): string {
  const example = ['Van 1', 'car', 'AB 123 CD', 'Ford', 'Transit', 2016, 'No', 80, null];
  return writeCsv(
    [...VEHICLE_HEADINGS, 'Deadline', 'Due date'],
    [[...example, 'Inspection', `${currentYear + 1}-03-31`]],
  );
}
