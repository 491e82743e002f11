import { useEffect, useState } from 'react';
import {
  advanceCheck,
  beginCheck,
  moveTo,
  type CheckRun,
  type CheckStage,
} from '../../domain/check/guidedCheck';
import { client, useLiveStore } from '../../store/clientStore';

/** The guided check as the live readings take it along. Null until the first of them. */
export function useCheckRun(): [run: CheckRun | null, skipTo: (stage: CheckStage) => void] {
  const [run, setRun] = useState<CheckRun | null>(null);

  useEffect(() => {
    const unsubscribe = useLiveStore.subscribe(({ trace, vehicle }, before) => {
      const reading = trace.at(-1);
      if (!vehicle || !reading || trace === before.trace) return;
      setRun((last) =>
        last ? advanceCheck(last, reading, vehicle) : beginCheck(vehicle, reading),
      );
    });
    return () => {
      unsubscribe();
      client().session.account?.live.stop();
    };
  }, []);

  return [run, (stage) => setRun((last) => last && moveTo(last, stage))];
}
