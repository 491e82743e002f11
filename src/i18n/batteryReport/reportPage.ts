import { calendarDateOf } from '../../domain/common/calendarDate';
import { modelNameOf } from '../../domain/records/vehicle';
import { systemVoltsOf } from '../../domain/records/voltageLimits';
import { verdictOf } from '../../domain/verdict/verdict';
import { VERDICT_TONES } from '../../lib/tones';
import { adviceText, reasonText } from '../findingText';
import { detailLine } from '../formats';
import { html } from '../html';
import { batteryRecordLines } from '../recordText';
import { chartsSection } from './reportCharts';
import {
  alertsSection,
  checkSection,
  startsSection,
  vitalsSection,
  type ReportFacts,
} from './reportSections';
import { REPORT_STYLE } from './reportStyle';

/** One A4 page about a vehicle's battery, as a whole HTML document. */
export function reportPage(facts: ReportFacts): string {
  const { t, vehicle, now } = facts;
  const verdict = verdictOf(vehicle, now);
  const about = detailLine([
    modelNameOf(vehicle) || t.vehicleType[vehicle.type],
    vehicle.year,
    vehicle.plate,
    t.format.volts(1000 * systemVoltsOf(vehicle), 0),
  ]);
  const equipment = detailLine([
    ...batteryRecordLines(t, vehicle, calendarDateOf(now)),
    vehicle.sensor && `${t.sensor.title} ${vehicle.sensor.id}`,
  ]);

  return html`<!doctype html>
    <html lang="${t.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t.batteryReport.title}: ${vehicle.name}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <b>Cranklight</b><span>${t.batteryReport.title} · ${t.format.date(now)}</span>
        </header>
        <h1>${vehicle.name}</h1>
        <p>${about}</p>
        <p class="third">${equipment}</p>
        <div class="verdict ${VERDICT_TONES[verdict]}">
          <big>${t.verdict.title[verdict]}</big>
          <p>${reasonText(t, vehicle, now)} ${adviceText(t, vehicle, now)}</p>
        </div>
        ${vitalsSection(facts)} ${alertsSection(facts)} ${chartsSection(facts)}
        <div class="pair">${checkSection(facts)} ${startsSection(facts)}</div>
        <footer>${t.batteryReport.footnote}</footer>
      </body>
    </html>`.markup;
}
