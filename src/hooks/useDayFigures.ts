import { useEffect, useState } from 'react';
import type { DayFigures } from '../domain/charts/dayFigures';
import type { Failure } from '../domain/common/failure';
import { failureOf, useAccountStore } from '../store/clientStore';
import { downloadDayFigures } from '../store/historyActions';
import { useVehicle } from './useVehicle';

interface DayDownload {
  days?: DayFigures[];
  failure?: Failure;
}

/** A vehicle's whole history by the day. It is asked for again with each new reading or connection. */
export function useDayFigures(vehicleId: string): DayDownload & { retry: () => void } {
  const [download, setDownload] = useState<DayDownload>({});
  const [attempt, setAttempt] = useState(0);
  const version = useVehicle(vehicleId, ({ historyVersion }) => historyVersion);
  const link = useAccountStore((state) => state.link);

  useEffect(() => {
    let wanted = true;
    downloadDayFigures(vehicleId).then(
      (days) => wanted && setDownload({ days }),
      (error) => wanted && setDownload(({ days }) => ({ days, failure: failureOf(error) })),
    );
    return () => {
      wanted = false;
    };
  }, [vehicleId, version, link, attempt]);

  function retry(): void {
    setDownload({});
    setAttempt(attempt + 1);
  }
  return { ...download, retry };
}
