import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

/** Runs a job now and again after each pause. The result stops it, and waits for its last run. */
export function repeatJob(
  log: FastifyBaseLogger,
  pauseMs: number,
  job: (signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await job(signal).catch((err: unknown) => log.error({ err }, 'background job failed'));
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
