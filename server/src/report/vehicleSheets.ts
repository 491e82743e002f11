import { daysFromTo } from '../../../src/domain/common/calendarDate';
import { DAYS_PER_MONTH } from '../../../src/domain/common/time';
import { isOpenAlert } from '../../../src/domain/records/alert';
import { currentReading, type BatterySummary } from '../../../src/domain/records/battery';
import { monthsLeftOf, temperatureOf, type Reading } from '../../../src/domain/records/reading';
import { knownSerialOf } from '../../../src/domain/records/vehicle';
import { verdictOf } from '../../../src/domain/verdict/verdict';
import { alternatorResultOf } from '../../../src/domain/verdict/vitals';
import { readingsDuring } from './reportRepository';
import { sheetByVehicle, type ColumnOf, type ReportScope } from './reportScope';
import type { SheetSource } from './workbookStream';

function readingColumns({ t, timeCell }: ReportScope): ColumnOf<Reading | null>[] {
  const { heading } = t.report;
  return [
    [heading.readAt, 17, (reading) => timeCell(reading?.takenAt)],
    [heading.charge, 8, (reading) => reading && { percent: reading.socPct }],
    [heading.voltage, 9, (reading) => reading && { volts: reading.voltageMv / 1000 }],
    [heading.health, 8, (reading) => reading && { percent: reading.healthPct }],
    [heading.monthsLeft, 8, (reading) => reading && monthsLeftOf(reading)],
  ];
}

/** As they are now, whatever the period. */
export function vehiclesSheet(scope: ReportScope): SheetSource {
  const { t, now, timeCell } = scope;
  const { heading, sheet } = t.report;
  const columns: ColumnOf<Reading | null>[] = [
    [t.field.group, 14, (_, { group }) => group],
    [t.field.type, 11, (_, { type }) => t.vehicleType[type]],
    [t.field.make, 15, (_, { make }) => make],
    [t.field.model, 15, (_, { model }) => model],
    [t.field.year, 6, (_, { year }) => year],
    [t.field.capacityAh, 6, (_, { capacityAh }) => capacityAh],
    [t.field.sensorId, 15, (_, vehicle) => knownSerialOf(vehicle)],
    [heading.verdict, 24, (_, vehicle) => t.verdict.title[verdictOf(vehicle, now)]],
    [heading.openAlerts, 6, (_, { alerts }) => alerts.filter(isOpenAlert).length],
    ...readingColumns(scope),
    [
      t.battery.alternator,
      14,
      (_, vehicle) => t.battery.status[alternatorResultOf(vehicle, now).status],
    ],
    [heading.alternatorAt, 17, (_, vehicle) => timeCell(alternatorResultOf(vehicle, now).at)],
  ];
  return sheetByVehicle(scope, sheet.vehicles, columns, (batch) =>
    batch.map((vehicle) => [vehicle, [currentReading(vehicle.battery)]]),
  );
}

export function readingsSheet(scope: ReportScope): SheetSource {
  const { t, db, span } = scope;
  const columns: ColumnOf<Reading>[] = [
    ...readingColumns(scope),
    [t.report.heading.temperature, 8, temperatureOf],
    [t.battery.alternator, 14, ({ alternator }) => t.battery.status[alternator]],
    [t.report.heading.crank, 9, ({ crankMinMv }) => crankMinMv && { volts: crankMinMv / 1000 }],
  ];
  return sheetByVehicle(scope, t.report.sheet.readings, columns, (batch) =>
    readingsDuring(db, batch, span),
  );
}

interface Fitting {
  on: string | null | undefined;
  isReplacement: boolean;
  /** When the battery before it went in, if that is known. */
  formerOn?: string;
  /** Kept for the present battery alone. */
  record?: BatterySummary['record'];
}

/** The batteries that went in during the period. */
export function batteriesSheet(scope: ReportScope): SheetSource {
  const { t, query, dateAt } = scope;
  const { heading, sheet } = t.report;

  function fittingsOf({ replacedAt, record }: BatterySummary): Fitting[] {
    const days = replacedAt.map(dateAt);
    const fittings: Fitting[] = days.map((on, place) => ({
      on,
      isReplacement: true,
      formerOn: days[place - 1],
    }));
    if (!record) return fittings;
    const present = fittings.pop();
    return [
      ...fittings,
      { isReplacement: false, ...present, on: record.fittedOn || present?.on, record },
    ];
  }
  const isInPeriod = ({ on }: Fitting): boolean =>
    on ? on >= (query.from ?? on) && on <= (query.to ?? on) : !query.from;

  const columns: ColumnOf<Fitting>[] = [
    [heading.fittedOn, 12, ({ on }) => on && { day: on }],
    [heading.replacement, 6, ({ isReplacement }) => (isReplacement ? t.common.yes : t.common.no)],
    [
      heading.lasted,
      20,
      ({ on, formerOn }) => on && formerOn && Math.round(daysFromTo(formerOn, on) / DAYS_PER_MONTH),
    ],
    [t.field.capacityAh, 6, (_, { capacityAh }) => capacityAh],
    [heading.battery, 28, ({ record }) => record?.model],
    [heading.warranty, 12, ({ record }) => record?.warrantyUntil && { day: record.warrantyUntil }],
  ];
  return sheetByVehicle(scope, sheet.batteries, columns, (batch) =>
    batch.map((vehicle) => [vehicle, fittingsOf(vehicle.battery).filter(isInPeriod)]),
  );
}
