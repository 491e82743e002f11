import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../domain/alerts/alertRules';
import type { MarkKind } from '../domain/charts/plots';
import type { Conclusion, StepGrade } from '../domain/check/checkResult';
import { isOpenAlert, type Alert } from '../domain/records/alert';
import type { AlternatorStatus } from '../domain/records/reading';
import type { Verdict } from '../domain/verdict/verdict';
import type { StatusTone, Tone } from './theme';

export function toneOfCharge(socPct: number): StatusTone {
  if (socPct < DEEP_DISCHARGE_PCT) return 'critical';
  return socPct < LOW_CHARGE_PCT ? 'middling' : 'good';
}

export function toneOfHealth(healthPct: number): StatusTone {
  return healthPct < WEAK_HEALTH_PCT ? 'low' : 'good';
}

export const ALTERNATOR_TONES: Record<AlternatorStatus, StatusTone> = {
  unknown: 'third',
  ok: 'good',
  low: 'critical',
  over: 'critical',
};

export const VERDICT_TONES: Record<Verdict, StatusTone> = {
  ready: 'good',
  rechargeSoon: 'middling',
  checkCharging: 'low',
  mayNotStart: 'critical',
  noRecentReading: 'third',
};

export const GRADE_TONES: Record<StepGrade, StatusTone> = {
  ok: 'good',
  started: 'good',
  partly: 'middling',
  low: 'critical',
  over: 'critical',
  noStart: 'critical',
  skipped: 'third',
};

export function toneOfConclusion(conclusion: Conclusion): StatusTone {
  if (conclusion === 'sound' || conclusion === 'incomplete') return 'good';
  return ['worn', 'needsCharge', 'paused'].includes(conclusion) ? 'middling' : 'critical';
}

/** One that is over or acknowledged is grey. */
export function toneOfAlert(alert: Alert): StatusTone {
  if (!isOpenAlert(alert) || alert.recoveredAt !== null) return 'third';
  return alert.severity === 'critical' ? 'critical' : 'middling';
}

export const DEADLINE_TONES = {
  pending: 'second',
  due: 'middling',
  overdue: 'critical',
  done: 'good',
} as const;

export const MARK_TONES: Record<MarkKind, Tone> = {
  healthy: 'good',
  faulty: 'critical',
  charger: 'third',
};
