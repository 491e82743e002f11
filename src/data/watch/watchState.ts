import type { BackgroundRun } from './backgroundRun';

/** Its times are by the phone's clock. */
export interface DepotState {
  everyMinutes: number;
  lastRound: { at: number; read: number; wanted: number } | null;
  nextRoundAt: number;
}

/** How this phone keeps watch while nobody looks at it. */
export interface WatchState {
  backgroundAllowed: boolean;
  lastBackgroundRun: BackgroundRun | null;
  /** Null unless the phone is on depot watch. */
  depot: DepotState | null;
}

export const NO_WATCH: WatchState = {
  backgroundAllowed: true,
  lastBackgroundRun: null,
  depot: null,
};
