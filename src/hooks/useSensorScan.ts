import { useEffect, useState } from 'react';
import type { Failure } from '../domain/common/failure';
import type { NearbySensor } from '../domain/records/sensor';
import { account, failureOf } from '../store/clientStore';

interface SensorScan {
  /** In the order heard, so that the list never moves under a finger. */
  sensors: NearbySensor[];
  scanning: boolean;
  failure: Failure | null;
}

const SCAN_BEGUN: SensorScan = { sensors: [], scanning: true, failure: null };

/** Scans from the moment that the screen opens. */
export function useSensorScan(): SensorScan & { scanAgain: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [scan, setScan] = useState(SCAN_BEGUN);

  useEffect(() => {
    const turn = new AbortController();
    const add = (sensor: NearbySensor): void =>
      setScan((last) => ({ ...last, sensors: [...last.sensors, sensor] }));
    void account()
      .sensors.scan(add, turn)
      .then(() => null, failureOf)
      .then((failure) => setScan((last) => ({ ...last, scanning: false, failure })));
    return () => turn.abort();
  }, [attempt]);

  function scanAgain(): void {
    setScan(SCAN_BEGUN);
    setAttempt(attempt + 1);
  }
  return { ...scan, scanAgain };
}
