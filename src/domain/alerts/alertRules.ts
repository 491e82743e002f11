import { DAY_MS, SECOND_MS } from '../common/time';
import type { Alert, AlertType } from '../records/alert';
import type { AlternatorFault, Reading } from '../records/reading';
import type { VoltageLimits } from '../records/voltageLimits';

export const LOW_CHARGE_PCT = 50;
export const DEEP_DISCHARGE_PCT = 20;
export const WEAK_HEALTH_PCT = 40;
/** A value that hovers at its limit must not alert again and again. */
const RECOVERY_MARGIN_PCT = 5;
/** Healthy alternators dip for seconds under load, so a fault must last this long to count. */
export const FAULT_HOLD_MS = 30 * SECOND_MS;

export const ALERT_OF_FAULT = { low: 'alternatorLow', over: 'alternatorOver' } as const;

interface Condition {
  measure: (reading: Reading) => number;
  showsFault: (reading: Reading) => boolean;
  showsRecovery: (reading: Reading) => boolean;
  /** A status outlasts a swing to the other side, whose voltage is not this alert's. */
  isOwnValue: (value: number, limits: VoltageLimits) => boolean;
  worseOf: (a: number, b: number) => number;
}

interface AlertRule extends Condition {
  severity: Alert['severity'];
  /** How long an acknowledgement silences a fault that never recovered. */
  quietMs: number;
}

function percentBelow(limit: number, measure: Condition['measure']): Condition {
  return {
    measure,
    showsFault: (reading) => measure(reading) < limit,
    showsRecovery: (reading) => measure(reading) >= limit + RECOVERY_MARGIN_PCT,
    isOwnValue: () => true,
    worseOf: Math.min,
  };
}

function alternatorIs(fault: AlternatorFault): Condition {
  return {
    measure: (reading) => reading.voltageMv,
    showsFault: (reading) => reading.alternator === fault,
    showsRecovery: (reading) => reading.alternator === 'ok',
    isOwnValue: (millivolts, { chargingMinMv, chargingMaxMv }) =>
      fault === 'low' ? millivolts < chargingMinMv : millivolts > chargingMaxMv,
    worseOf: fault === 'low' ? Math.min : Math.max,
  };
}

export const ALERT_RULES: Record<AlertType, AlertRule> = {
  lowCharge: {
    severity: 'warning',
    quietMs: DAY_MS,
    ...percentBelow(LOW_CHARGE_PCT, (reading) => reading.socPct),
  },
  deepDischarge: {
    severity: 'critical',
    quietMs: DAY_MS,
    ...percentBelow(DEEP_DISCHARGE_PCT, (reading) => reading.socPct),
  },
  weakBattery: {
    severity: 'warning',
    quietMs: 30 * DAY_MS,
    ...percentBelow(WEAK_HEALTH_PCT, (reading) => reading.healthPct),
  },
  alternatorLow: { severity: 'critical', quietMs: DAY_MS, ...alternatorIs('low') },
  alternatorOver: { severity: 'critical', quietMs: DAY_MS, ...alternatorIs('over') },
};
