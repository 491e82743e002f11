import { DEEP_DISCHARGE_PCT, LOW_CHARGE_PCT } from '../alerts/alertRules';
import { DAY_MS } from '../common/time';
import { currentReading } from '../records/battery';
import type { DrainRate } from '../records/drain';
import type { Reading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { drainRateOf } from './drainRecord';

const HIGH_DRAIN_MA = 50;
/** A drain is flagged only if even the low end of its range is above what a healthy vehicle draws. */
const USUAL_DRAIN_MA = 30;
/** A range whose far end is further off than this many times its near end helps nobody. */
const WIDEST_RANGE = 4.5;
/** The last reading is itself a little off. */
const READING_DOUBT_PCT = 1;
/** What top-ups that are too small to see may add in a day. */
const UNSEEN_TOP_UPS_PCT = 0.17;

export interface DateRange {
  earliest: number;
  likely: number;
  latest: number;
}

/** Where the charge goes from a reading, if the vehicle stays parked. */
export interface DrainCourse {
  from: Pick<Reading, 'takenAt' | 'socPct'>;
  rate: DrainRate;
}

export interface DrainForecast extends DrainCourse {
  /** Null if the charge is there already. */
  toLow: DateRange | null;
  toDeep: DateRange | null;
}

/** Null while the readings are too few, or too close together, to tell. */
export function forecastOf({ battery }: Pick<Vehicle, 'battery'>): DrainForecast | null {
  const from = currentReading(battery);
  const rate = drainRateOf(battery.drain);
  if (!from || !rate || rate.high > WIDEST_RANGE * rate.low) return null;
  return forecastAlong({ from, rate: widened(rate) });
}

/** The fit takes the drain for steady, and cannot see small top-ups, which make it look slower. */
function widened({ likely, low, high }: DrainRate): DrainRate {
  return { likely, low: 0.97 * low, high: 1.02 * high + UNSEEN_TOP_UPS_PCT };
}

export function forecastAlong({ from, rate }: DrainCourse): DrainForecast {
  const reaching = (levelPct: number): DateRange | null => {
    const left = from.socPct - levelPct;
    if (left <= 0) return null;
    const after = (pct: number, perDay: number): number => from.takenAt + (pct / perDay) * DAY_MS;
    return {
      earliest: after(left - READING_DOUBT_PCT, rate.high),
      likely: after(left, rate.likely),
      latest: after(left + READING_DOUBT_PCT, rate.low),
    };
  };
  return { from, rate, toLow: reaching(LOW_CHARGE_PCT), toDeep: reaching(DEEP_DISCHARGE_PCT) };
}

export function chargeForecastAt({ from }: DrainCourse, perDay: number, at: number): number {
  return Math.max(0, from.socPct - (perDay * (at - from.takenAt)) / DAY_MS);
}

/** The current that the parked vehicle draws, which takes its capacity to work out. */
export function parkedDrawOf({
  battery,
  capacityAh,
}: Pick<Vehicle, 'battery' | 'capacityAh'>): { milliamps: number; high: boolean } | null {
  const rate = drainRateOf(battery.drain);
  if (!rate || capacityAh === null) return null;
  const milliampsAt = (pctPerDay: number): number => ((pctPerDay / 100) * capacityAh * 1000) / 24;
  const milliamps = milliampsAt(rate.likely);
  return { milliamps, high: milliamps > HIGH_DRAIN_MA && milliampsAt(rate.low) > USUAL_DRAIN_MA };
}
