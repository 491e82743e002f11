import { useEffect, useRef } from 'react';

interface Stopping {
  /** Being stopped is no failure. */
  untilStopped(work: (signal: AbortSignal) => Promise<void>): Promise<void>;
  stop(): void;
}

/** For long work that ends when the user cancels it or leaves. */
export function useStopping(): Stopping {
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  return {
    untilStopped(work) {
      running.current = new AbortController();
      const { signal } = running.current;
      return work(signal).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    },
    stop: () => running.current?.abort(),
  };
}
