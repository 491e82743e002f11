import { useRef, useState } from 'react';
import type { Failure } from '../domain/common/failure';
import { failureOf } from '../store/clientStore';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  failure: Failure | null;
}

/** Runs what a user asked for, once however often they tap, and keeps why it failed. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ busy: false, failure: null });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await work(...args).then(() => null, failureOf);
    running.current = false;
    setState({ busy: false, failure });
  }
  return { ...state, run };
}
