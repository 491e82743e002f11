import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../../src/services/background/backgroundScheduler';

/** A system that wakes the app only when it is told to. */
export class MemoryScheduler implements BackgroundScheduler {
  scheduled = false;
  private task: BackgroundTask | undefined;

  define: BackgroundScheduler['define'] = (task) => void (this.task = task);
  isAllowed: BackgroundScheduler['isAllowed'] = async () => true;
  setScheduled: BackgroundScheduler['setScheduled'] = async (wanted) =>
    void (this.scheduled = wanted);

  wake(): Promise<boolean> {
    return this.task!(new AbortController().signal);
  }
}
