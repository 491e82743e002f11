import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT, WEAK_HEALTH_PCT } from '../domain/alerts/alertRules';
import type { AlternatorStatus } from '../domain/records/reading';
import type { Verdict } from '../domain/verdict/verdict';
import type { StatusTone } from './theme';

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
