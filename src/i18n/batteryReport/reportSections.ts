import { checkResultOf, checksOf } from '../../domain/check/checkResult';
import { activityOf } from '../../domain/readings/activity';
import { startOf } from '../../domain/readings/cranks';
import { isWithdrawn, type Alert } from '../../domain/records/alert';
import { batteryFittedAt, currentReading } from '../../domain/records/battery';
import type { Profile } from '../../domain/records/profile';
import { monthsLeftOf, temperatureOf, type Reading } from '../../domain/records/reading';
import type { Vehicle } from '../../domain/records/vehicle';
import { alternatorResultOf, needsReplacing } from '../../domain/verdict/vitals';
import { GRADE_TONES, toneOfAlert, toneOfConclusion } from '../../lib/tones';
import { alertEndingText, alertLimitText, alertTitle, worstValueText } from '../alertText';
import { checkLines } from '../checkText';
import { detailLine } from '../formats';
import { html, type Html } from '../html';
import { startTimeText } from '../timeText';
import type { Wording } from '../wording';

/** As many as leave the report on one page. */
const MOST_ROWS = 6;

export interface ReportFacts {
  t: Wording;
  vehicle: Vehicle;
  history: readonly Reading[];
  unit: Profile['temperatureUnit'];
  now: number;
}

type Cell = Html | string;

function tableOf(rows: Cell[][], otherwise = ''): Html {
  if (rows.length === 0) return html`<p class="third">${otherwise}</p>`;
  const rowOf = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    ${rows.slice(0, MOST_ROWS).map(rowOf)}
  </table>`;
}

export function sectionOf(title: string, ...content: Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

const strong = (text: string, tone = ''): Html => html`<b class="${tone}">${text}</b>`;

function tileOf(label: string, figure: string, details: unknown[]): Html {
  return html`<div>
    ${label}<big>${figure}</big><span class="third">${detailLine(details)}</span>
  </div>`;
}

export function vitalsSection({ t, vehicle, unit, now }: ReportFacts): Html | null {
  const { battery, format } = t;
  const reading = currentReading(vehicle.battery);
  if (!reading) return null;
  const months = monthsLeftOf(reading);
  const { status, at } = alternatorResultOf(vehicle, now);

  const tiles = [
    tileOf(battery.charge, format.percent(reading.socPct), [format.date(reading.takenAt)]),
    tileOf(t.batteryReport.voltage, format.volts(reading.voltageMv), [
      battery.state[activityOf(vehicle.battery).state],
      format.temperature(temperatureOf(reading), unit),
    ]),
    tileOf(battery.remainingLife, format.percent(reading.healthPct), [
      months !== null && battery.monthsLeft(months),
      needsReplacing(vehicle) && battery.replaceSoon,
    ]),
    tileOf(battery.alternator, battery.status[status], [at !== null && format.date(at)]),
  ];
  return html`<div class="tiles">${tiles}</div>`;
}

/** Those that still stand come first. */
export function alertsSection({ t, vehicle }: ReportFacts): Html {
  const stands = (alert: Alert): boolean =>
    alert.recoveredAt === null && alert === vehicle.alerts.find(({ type }) => type === alert.type);
  const rows = vehicle.alerts
    .filter((alert) => !isWithdrawn(alert))
    .sort((a, b) => Number(stands(b)) - Number(stands(a)))
    .map((alert) => [
      strong(
        alertTitle(t, alert),
        stands(alert) ? toneOfAlert({ ...alert, state: 'open' }) : 'third',
      ),
      t.alerts.worst(worstValueText(t, alert)),
      alertLimitText(t, alert, vehicle),
      detailLine([alertEndingText(t, alert), t.format.date(alert.episodeAt)]),
    ]);
  return sectionOf(t.alerts.tab, tableOf(rows, t.alerts.none));
}

export function checkSection({ t, vehicle }: ReportFacts): Html {
  const { lastCheck, noCheck } = t.batteryReport;
  const [last, earlier] = checksOf(vehicle.battery);
  if (!last) return sectionOf(lastCheck, tableOf([], noCheck));

  const { conclusion } = checkResultOf(last);
  const rows = checkLines(t, last, earlier).map(({ step, grade, value, remark }) => [
    t.check.step[step],
    remark,
    strong(value, GRADE_TONES[grade]),
  ]);
  return sectionOf(
    detailLine([lastCheck, t.format.date(last.at)]),
    tableOf(rows),
    strong(t.check.conclusion[conclusion], toneOfConclusion(conclusion)),
  );
}

export function startsSection({ t, vehicle: { battery }, unit }: ReportFacts): Html {
  const rows = battery.cranks
    .filter(({ at }) => at >= batteryFittedAt(battery))
    .map(startOf)
    .map((start) => [
      startTimeText(t, start),
      start.tempC === null ? '' : t.format.temperature(start.tempC, unit),
      strong(t.format.volts(start.minMv)),
    ]);
  return sectionOf(t.batteryReport.starts, tableOf(rows.reverse(), t.batteryReport.noStarts));
}
