import type { RefusalReason } from '../domain/common/refusal';
import type { DeadlineFields } from '../domain/records/deadline';
import type { VehicleType } from '../domain/records/vehicleFields';
import type { Write } from '../protocol/write';
import { repeatText } from './repeatText';
import type { Wording } from './wording';

interface Setback {
  write: Write;
  vehicleName: string;
  deadlineTitle?: string;
  refused?: RefusalReason;
  overruled?: Record<string, unknown>;
}

/** What was refused, and why. */
export function refusalText(
  t: Wording,
  { write, vehicleName, deadlineTitle, refused = 'invalid' }: Setback,
): string {
  const what = [vehicleName, t.writeName[write.type]].filter(Boolean).join(': ');
  const title = deadlineTitle ?? ('title' in write.data && write.data.title);
  return `${what}${title ? ` “${title}”` : ''}. ${t.failure[refused]}`;
}

/** A line for each field that lost, with both values. */
export function overrulingLines(
  t: Wording,
  { write, vehicleName, deadlineTitle, overruled = {} }: Setback,
): string[] {
  const ours: Record<string, unknown> = { ...write.data };
  const labels: Record<string, string | undefined> = { ...t.field, customRepeat: t.field.repeat };
  return Object.entries(overruled).map(([field, theirs]) =>
    t.sync.overruledField(
      [vehicleName, deadlineTitle, labels[field]].filter(Boolean).join(', '),
      valueText(t, field, theirs),
      valueText(t, field, ours[field]),
    ),
  );
}

function valueText(t: Wording, field: string, value: unknown): string {
  if (value === '' || value === null) return '–';
  if (field === 'dueDate') return t.format.date(String(value));
  if (field === 'type') return t.vehicleType[value as VehicleType];
  if (field !== 'repeat' && field !== 'customRepeat') return String(value);
  return repeatText(t, { repeat: 'none', [field]: value } as DeadlineFields);
}
