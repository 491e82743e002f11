import { formatISO } from 'date-fns/formatISO';
import { isOpenAlert } from '../records/alert';
import { currentReading } from '../records/battery';
import { monthsLeftOf, temperatureOf, type Reading } from '../records/reading';
import { knownSerialOf, type Vehicle } from '../records/vehicle';
import { writeCsv } from '../spreadsheet/csvGrid';
import { verdictOf, type Verdict } from '../verdict/verdict';
import { alternatorResultOf } from '../verdict/vitals';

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

const READING_COLUMNS: Record<string, (reading: Reading) => string | number | null> = {
  'Read at': ({ takenAt }) => formatISO(takenAt),
  'Charge (%)': ({ socPct }) => socPct,
  // Whole millivolts, since a spreadsheet with decimal commas turns 12.6 into a date.
  'Voltage (mV)': ({ voltageMv }) => voltageMv,
  'Health (%)': ({ healthPct }) => healthPct,
  'Months left': monthsLeftOf,
  'Temperature (°C)': temperatureOf,
};

const readingCells = (reading: Reading | null): (string | number | null)[] =>
  Object.values(READING_COLUMNS).map((cellOf) => reading && cellOf(reading));

/** It imports back unchanged. New columns go last, since people's formulas refer to the others by place. */
export function fleetCsv(
  vehicles: readonly Vehicle[],
  verdictTexts: Record<Verdict, string>,
  now: number,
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
    const alternator = alternatorResultOf(vehicle, now);
    const status = [
      verdictTexts[verdictOf(vehicle, now)],
      alerts.filter(isOpenAlert).length,
      alternator.status,
    ];
    return [
      ...imported,
      ...status,
      ...readingCells(currentReading(battery)),
      alternator.at && formatISO(alternator.at),
      vehicle.group,
    ];
  });
  return writeCsv(
    [
      ...VEHICLE_HEADINGS,
      'Verdict',
      'Open alerts',
      'Alternator',
      ...Object.keys(READING_COLUMNS),
      'Alternator seen at',
      'Group',
    ],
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
    [...VEHICLE_HEADINGS, 'Deadline', 'Due date', 'Repeat', 'Group'],
    [[...example, 'Inspection', `${currentYear + 1}-03-31`, 'yearly', 'North depot']],
  );
}
