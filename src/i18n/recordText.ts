import type { Vehicle } from '../domain/records/vehicle';
import { detailLine } from './formats';
import type { Wording } from './wording';

/** What is known of the battery: its model and size, its fitting, and its warranty. */
export function batteryRecordLines(
  { record: t, format }: Wording,
  { battery, capacityAh }: Vehicle,
  today: string,
): string[] {
  const { model, warrantyUntil, fittedOn = battery.replacedAt.at(-1) } = battery.record ?? {};
  const lines = [
    detailLine([model, capacityAh && `${capacityAh}\u00a0Ah`]),
    fittedOn ? t.fitted(format.date(fittedOn)) : '',
    warrantyUntil
      ? t[warrantyUntil < today ? 'warrantyOver' : 'warranty'](format.date(warrantyUntil))
      : '',
  ];
  return lines.filter(Boolean);
}
