import { roleOf } from '../../domain/access/rights';
import { currentReading } from '../../domain/records/battery';
import type { Reading } from '../../domain/records/reading';
import type { Vehicle } from '../../domain/records/vehicle';
import { findingOf, VERDICT_OF, type Finding } from '../../domain/verdict/verdict';
import { isStale } from '../../domain/verdict/vitals';
import { useWording } from '../../hooks/useWording';
import { timeAgoText } from '../../i18n/timeText';
import type { StatusTone, Tone } from '../../lib/theme';
import { toneOfCharge, VERDICT_TONES } from '../../lib/tones';
import { useAccountStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';

interface Glance {
  now: number;
  reading: Reading | null;
  finding: Finding;
  verdict: { title: string; tone: StatusTone };
  /** For the gauge, and for the figure beside it, which is coloured only if something is amiss. */
  charge: { tone: StatusTone; figureTone: Tone };
  readAgo: string;
  shared: string | null;
}

/** What every card of a vehicle says, whatever its size. */
export function useGlance(vehicle: Vehicle): Glance {
  const t = useWording();
  const now = useClockStore((clock) => clock.now);
  const role = useAccountStore(({ profile }) => roleOf(vehicle, profile));
  const reading = currentReading(vehicle.battery);
  const finding = findingOf(vehicle, now);
  const verdict = VERDICT_OF[finding];
  const tone = reading && !isStale(reading.takenAt, now) ? toneOfCharge(reading.socPct) : 'third';
  return {
    now,
    reading,
    finding,
    verdict: { title: t.verdict.title[verdict], tone: VERDICT_TONES[verdict] },
    charge: { tone, figureTone: tone === 'good' ? 'main' : tone },
    readAgo: reading ? timeAgoText(t, reading.takenAt, now) : t.battery.neverRead,
    shared: role === 'viewer' || role === 'invited' ? t.fleet.shared : null,
  };
}
