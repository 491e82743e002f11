/** Resolves with whether it succeeded. The signal aborts if the system takes its time back. */
export type BackgroundTask = (expired: AbortSignal) => Promise<boolean>;

/** The phone's way to wake a closed app now and then. The system alone decides when. */
export interface BackgroundScheduler {
  /** Call it as the app loads, since a wake draws no screen. */
  define(task: BackgroundTask): void;
  isAllowed(): Promise<boolean>;
  setScheduled(wanted: boolean): Promise<void>;
}
