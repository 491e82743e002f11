import { currentReading } from '../../domain/records/battery';
import type { Reading, ReadingSource } from '../../domain/records/reading';
import { isStale } from '../../domain/verdict/vitals';
import { useVehicle } from '../../hooks/useVehicle';
import { useLiveStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';

interface ShownReading<Values> {
  values: Values | null;
  source: ReadingSource;
  /** The sensor is out of range or the reading is old, so the values may no longer hold. */
  greyed: boolean;
}

/** Some values of the newest reading. A live frame that leaves them as they are redraws nothing. */
export function useShownReading<Values>(
  vehicleId: string,
  pick: (reading: Reading) => Values,
): ShownReading<Values> {
  const now = useClockStore((clock) => clock.now);
  const source = useLiveStore(({ phase }) => (phase === 'live' ? 'live' : 'cached'));
  const outOfRange = useLiveStore(({ failure }) => failure === 'outOfRange');
  const stale = useVehicle(vehicleId, ({ battery }) =>
    isStale(currentReading(battery)?.takenAt ?? 0, now),
  );
  const values = useVehicle(vehicleId, ({ battery }) => {
    const reading = currentReading(battery);
    return reading && pick(reading);
  });
  return { values, source, greyed: outOfRange || stale };
}
