import { useEffect, useRef } from 'react';
import { useAction, type Action } from './useAction';

/** Long work that ends when the user cancels it or leaves. That is no failure. */
export function useStoppableAction(
  work: (signal: AbortSignal) => Promise<unknown>,
): Action<[]> & { stop: () => void } {
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const action = useAction(() => {
    running.current = new AbortController();
    const { signal } = running.current;
    return work(signal).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  });
  return { ...action, stop: () => running.current?.abort() };
}
