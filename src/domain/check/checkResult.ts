import { LOW_CHARGE_PCT } from '../alerts/alertRules';
import { batteryFittedAt, type BatterySummary } from '../records/battery';
import type { Check, CheckFigures } from '../records/batteryCare';
import { chargingBand, voltageLimits, type VoltageBand } from '../records/voltageLimits';
import { statusIn } from '../sensor/alternator';
import { WELL_CHARGED_PCT } from '../verdict/verdict';
import { isNearItsEnd } from '../verdict/vitals';

export const CHECK_STEPS = ['rest', 'start', 'idle', 'load'] as const;
export type CheckStep = (typeof CHECK_STEPS)[number];

export type StepGrade = 'ok' | 'low' | 'over' | 'skipped' | 'partly' | 'started' | 'noStart';
export type Conclusion =
  | 'tooWeak'
  | 'noStart'
  | 'overcharges'
  | 'undercharges'
  | 'weakUnderLoad'
  | 'worn'
  | 'needsCharge'
  | 'paused'
  | 'incomplete'
  | 'sound';

export interface CheckResult {
  steps: Record<CheckStep, { millivolts: number | null; grade: StepGrade }>;
  band: VoltageBand;
  conclusion: Conclusion;
}

/** The present battery's checks, the newest first. */
export function checksOf(battery: BatterySummary): Check[] {
  return (battery.checks ?? []).filter(({ at }) => at >= batteryFittedAt(battery)).reverse();
}

export function checkResultOf(figures: CheckFigures): CheckResult {
  const { restMv, crankMv, idleMv, loadMv, socPct } = figures;
  const limits = voltageLimits(figures.systemVolts);
  const band = chargingBand(limits, figures, figures.smartAlternator);
  const chargingGrade = (mv: number | null): StepGrade =>
    mv === null ? 'skipped' : statusIn(band, mv);

  function restGrade(): StepGrade {
    if (restMv === null) return 'skipped';
    if (socPct < LOW_CHARGE_PCT || restMv < limits.pausingMinMv) return 'low';
    return socPct < WELL_CHARGED_PCT ? 'partly' : 'ok';
  }
  const rest = restGrade();
  const [idle, load] = [chargingGrade(idleMv), chargingGrade(loadMv)];
  const start = idleMv === null ? 'noStart' : restMv === null ? 'skipped' : 'started';

  const worstFirst: [Conclusion, boolean][] = [
    [
      'tooWeak',
      idleMv === null && ((crankMv ?? Infinity) < limits.failedCrankMv || rest === 'low'),
    ],
    ['noStart', idleMv === null],
    ['overcharges', idle === 'over' || load === 'over'],
    ['undercharges', idle === 'low'],
    ['weakUnderLoad', load === 'low'],
    ['worn', isNearItsEnd(figures)],
    ['needsCharge', rest === 'low' || rest === 'partly'],
    ['paused', Math.max(idleMv ?? 0, loadMv ?? 0) < limits.chargingMinMv],
    ['incomplete', restMv === null || loadMv === null],
  ];
  return {
    steps: {
      rest: { millivolts: restMv, grade: rest },
      start: { millivolts: crankMv, grade: start },
      idle: { millivolts: idleMv, grade: idle },
      load: { millivolts: loadMv, grade: load },
    },
    band,
    conclusion: worstFirst.find(([, holds]) => holds)?.[0] ?? 'sound',
  };
}
