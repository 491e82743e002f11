import { create } from 'zustand';
import { readYard, type YardOutcome } from '../data/sensor/readYard';
import type { Failure } from '../domain/common/failure';
import { SECOND_MS } from '../domain/common/time';
import { currentAccount } from './currentAccount';
import { device } from './device';
import { failureOf } from './failure';
import { pairExpected, sensorTurns, vehiclesToListenFor } from './sensorActions';
import { syncNow, syncSoon } from './syncActions';

export type { YardOutcome };

/** A sensor advertises at least once a second, so this hears each several times over. */
const YARD_SCAN_MS = 5 * SECOND_MS;

interface YardState {
  phase: 'scanning' | 'reading' | 'finished';
  heard: number;
  visited: number;
  readingId: string | null;
  outcomes: ReadonlyMap<string, YardOutcome>;
  failure: Failure | null;
}

const STARTING: YardState = {
  phase: 'scanning',
  heard: 0,
  visited: 0,
  readingId: null,
  outcomes: new Map(),
  failure: null,
};

export const useYardStore = create<YardState>(() => STARTING);

let currentTurn: AbortController | undefined;

export function cancelYardRound(): void {
  currentTurn?.abort();
}

/** Reads every sensor nearby or, with `onlyRest`, those that the last round did not read. */
export async function startYardRound({ onlyRest = false } = {}): Promise<void> {
  const outcomes = new Map(onlyRest ? useYardStore.getState().outcomes : []);
  const vehicles = vehiclesToListenFor().filter(({ id }) => outcomes.get(id) !== 'read');
  for (const { id } of vehicles) outcomes.set(id, 'cancelled');

  const turn = (currentTurn = new AbortController());
  const show = (state: Partial<YardState>): void => {
    if (turn === currentTurn) useYardStore.setState(state);
  };
  let visited = 0;
  show(STARTING);
  const round = (signal: AbortSignal): Promise<void> =>
    readYard({
      link: device().sensorLink,
      replica: currentAccount().replica,
      vehicles,
      scanMs: YARD_SCAN_MS,
      signal,
      pairExpected,
      onHeard: (heard) => show({ heard }),
      onReading: (readingId) => show({ phase: 'reading', readingId, visited: ++visited }),
      onOutcome(ids, outcome) {
        for (const id of ids) outcomes.set(id, outcome);
        syncSoon();
      },
    });

  const failure = await sensorTurns.take(round, turn).then(() => null, failureOf);
  show({ phase: 'finished', outcomes, failure });
  await syncNow();
}
