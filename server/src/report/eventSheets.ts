import { may, roleOfMember } from '../../../src/domain/access/rights';
import { daysFromTo } from '../../../src/domain/common/calendarDate';
import {
  isAlternatorAlert,
  isOpenAlert,
  isWithdrawn,
  worstOf,
  type Alert,
} from '../../../src/domain/records/alert';
import type { Deadline } from '../../../src/domain/records/deadline';
import type { Vehicle } from '../../../src/domain/records/vehicle';
import { alertTitle } from '../../../src/i18n/alertText';
import { repeatText } from '../../../src/i18n/repeatText';
import { alertsDuring, deadlinesDuring } from './reportRepository';
import { sheetByVehicle, type ColumnOf, type ReportScope } from './reportScope';
import type { SheetSource } from './workbookStream';

export function alertsSheet(scope: ReportScope): SheetSource {
  const { t, db, span, timeCell } = scope;
  const { heading, sheet, alertState, someoneElse } = t.report;

  function nameOf(accountId: string | null, { members }: Vehicle): string {
    const member = members.find(({ userId }) => userId === accountId);
    if (!member) return someoneElse;
    return member.displayName || member.email || t.sharing.role[roleOfMember(member)];
  }
  function stateOf(alert: Alert): string {
    if (isWithdrawn(alert)) return alertState.withdrawn;
    return isOpenAlert(alert) ? alertState.open : alertState.closed;
  }

  const columns: ColumnOf<Alert>[] = [
    [heading.alert, 24, (alert) => alertTitle(t, alert)],
    [heading.severity, 10, ({ severity }) => t.alerts.severity[severity]],
    [
      heading.worst,
      9,
      (alert) =>
        isAlternatorAlert(alert) ? { volts: worstOf(alert) / 1000 } : { percent: worstOf(alert) },
    ],
    [heading.raisedAt, 17, ({ createdAt }) => timeCell(createdAt)],
    [heading.recoveredAt, 17, ({ recoveredAt }) => timeCell(recoveredAt)],
    [heading.state, 14, stateOf],
    [heading.acknowledgedAt, 17, ({ ackAt }) => timeCell(ackAt)],
    [heading.acknowledgedBy, 24, ({ ackAt, ackBy }, vehicle) => ackAt && nameOf(ackBy, vehicle)],
    [
      t.field.notes,
      50,
      ({ notes }, vehicle) =>
        notes.map(({ by, text }) => `${nameOf(by, vehicle)}: ${text}`).join('\n'),
    ],
  ];
  return sheetByVehicle(scope, sheet.alerts, columns, (batch) => alertsDuring(db, batch, span));
}

export function deadlinesSheet(scope: ReportScope): SheetSource {
  const { t, db, actor, span, query, now, dateAt } = scope;
  const { heading, sheet, outcome } = t.report;
  const daysLate = ({ dueDate, doneAt }: Deadline): number =>
    Math.max(0, daysFromTo(dueDate, dateAt(doneAt ?? now)));
  function outcomeOf(deadline: Deadline): string {
    if (deadline.doneAt === null) return daysLate(deadline) > 0 ? outcome.missed : outcome.ahead;
    return daysLate(deadline) > 0 ? outcome.doneLate : outcome.done;
  }

  const columns: ColumnOf<Deadline>[] = [
    [t.field.title, 26, ({ title }) => title],
    [t.field.dueDate, 12, ({ dueDate }) => ({ day: dueDate })],
    [heading.outcome, 20, outcomeOf],
    [heading.doneOn, 12, ({ doneAt }) => doneAt && { day: dateAt(doneAt) }],
    [heading.daysLate, 12, (deadline) => daysLate(deadline) || null],
    [t.field.repeat, 18, (deadline) => repeatText(t, deadline)],
    [t.field.notifyDaysBefore, 14, ({ notifyDaysBefore }) => notifyDaysBefore],
    [t.field.notes, 50, ({ notes }) => notes],
  ];
  return sheetByVehicle(scope, sheet.deadlines, columns, (batch) =>
    deadlinesDuring(
      db,
      batch.filter((vehicle) => may(actor, 'seeDeadlines', vehicle)),
      span,
      query,
    ),
  );
}
