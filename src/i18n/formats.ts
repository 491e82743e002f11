import { localMomentOf } from '../domain/common/calendarDate';
import { isAlternatorAlert, type Alert } from '../domain/records/alert';
import type { Profile } from '../domain/records/profile';
import type { VoltageBand } from '../domain/records/voltageLimits';

/** An instant, or a calendar date as `YYYY-MM-DD`. */
type Moment = number | string;

export interface Formats {
  count(value: number): string;
  percent(value: number): string;
  volts(millivolts: number, decimals?: 0 | 1 | 2): string;
  voltRange(band: VoltageBand): string;
  percentRange(low: number, high: number): string;
  temperature(celsius: number | null, unit: Profile['temperatureUnit']): string;
  oneDecimal(value: number): string;
  alertValue(alert: Pick<Alert, 'type' | 'value'>): string;
  day(moment: Moment): string;
  date(moment: Moment): string;
  dayAndTime(moment: Moment): string;
}

const withUnit = (figure: string, unit: string): string => `${figure}\u00a0${unit}`;

export function createFormats(locale: string): Formats {
  // Making a formatter is slow on a phone, so each is made once, and only when it is needed.
  const numberFormats: Intl.NumberFormat[] = [];
  const figure = (value: number, decimals: number): string =>
    (numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    })).format(value);
  const calendar = (parts: Intl.DateTimeFormatOptions): ((moment: Moment) => string) => {
    // A formatter keeps the time zone that it was made in, and a phone travels.
    const byOffset: Record<number, Intl.DateTimeFormat> = {};
    return (moment) => {
      const date = typeof moment === 'string' ? localMomentOf(moment, 12) : new Date(moment);
      return (byOffset[date.getTimezoneOffset()] ??= new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: 'short',
        ...parts,
      })).format(date);
    };
  };

  const formats: Formats = {
    count: (value) => figure(value, 0),
    percent: (value) => withUnit(figure(value, 0), '%'),
    volts: (millivolts, decimals = 2) => withUnit(figure(millivolts / 1000, decimals), 'V'),
    voltRange: ({ minMv, maxMv }) => `${figure(minMv / 1000, 1)}–${formats.volts(maxMv, 1)}`,
    percentRange: (low, high) => (low === high ? '' : `${figure(low, 0)}–`) + formats.percent(high),
    temperature(celsius, unit) {
      const sign = unit === 'celsius' ? '°C' : '°F';
      if (celsius === null) return withUnit('–', sign);
      return withUnit(
        figure(unit === 'celsius' ? celsius : Math.round(celsius * 1.8) + 32, 0),
        sign,
      );
    },
    oneDecimal: (value) => figure(value, 1),
    alertValue: (alert) =>
      isAlternatorAlert(alert) ? formats.volts(alert.value) : formats.percent(alert.value),
    day: calendar({}),
    date: calendar({ year: 'numeric' }),
    dayAndTime: calendar({ hour: 'numeric', minute: '2-digit' }),
  };
  return formats;
}

/** The parts that are there, on one line with dots between them. */
export function detailLine(parts: readonly unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}
