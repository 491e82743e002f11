import { FAULT_HOLD_MS } from '../../domain/alerts/alertRules';
import type { Judgement } from '../../domain/sensor/judgeFrame';
import { SensorError, type SensorLink } from '../../services/sensor/sensorLink';
import type { FrameRecorder } from './frameRecorder';

const FIRST_FRAME_TIMEOUT_MS = 10_000;

/** One damaged frame among good ones is not worth a word. */
const UNREADABLE_AFTER_MS = 2000;

export interface SensorVisit {
  link: SensorLink;
  serial: string;
  record: FrameRecorder;
  signal: AbortSignal;
}

export interface StreamListener {
  onReading(judgement: Judgement, stop: () => void): void;
  onUnreadable(stop: () => void): void;
}

/**
 * Connects and records frames until it is stopped, then disconnects, so that the next phone can
 * connect. Rejects with a SensorError, or with what kept a reading from being queued.
 */
export async function streamSensor(
  { link, serial, record, signal }: SensorVisit,
  listener: StreamListener,
): Promise<void> {
  if (signal.aborted) return;
  const cleanUps: (() => void)[] = [];
  let silence: ReturnType<typeof setTimeout> | undefined;
  let onlyBadFrames: ReturnType<typeof setTimeout> | undefined;
  let phase: 'waiting' | 'hearing' | 'ended' = 'waiting';

  try {
    await new Promise<void>((stop, fail) => {
      const lose = (): void => fail(new SensorError('outOfRange'));
      const abort = (): void => stop();
      const report = (judgement: Judgement | null): void => {
        if (phase === 'ended') return;
        if (!judgement) {
          onlyBadFrames ??= setTimeout(() => listener.onUnreadable(stop), UNREADABLE_AFTER_MS);
          return;
        }
        clearTimeout(onlyBadFrames);
        onlyBadFrames = undefined;
        listener.onReading(judgement, stop);
      };

      signal.addEventListener('abort', abort);
      cleanUps.push(
        () => signal.removeEventListener('abort', abort),
        link.onDrop(lose),
        link.onFrame((bytes) => {
          phase = 'hearing';
          clearTimeout(silence);
          record(bytes).then(report, fail);
        }),
      );
      link.connect(serial).then(() => {
        if (phase === 'waiting') silence = setTimeout(lose, FIRST_FRAME_TIMEOUT_MS);
      }, fail);
    });
  } finally {
    phase = 'ended';
    clearTimeout(silence);
    clearTimeout(onlyBadFrames);
    for (const cleanUp of cleanUps) cleanUp();
    await link.disconnect();
  }
}

export type BriefRead = 'read' | 'unreadable' | 'cancelled';

/**
 * Takes one reading and lets go. If that shows a charging fault it listens on for up to 30 s, so
 * that a brief dip can close its own alert.
 */
export async function readBriefly(visit: SensorVisit): Promise<BriefRead> {
  let outcome: BriefRead = 'cancelled';
  let dipWatch: ReturnType<typeof setTimeout> | undefined;
  await streamSensor(visit, {
    onReading({ firstFault }, stop) {
      outcome = 'read';
      if (firstFault) dipWatch ??= setTimeout(stop, FAULT_HOLD_MS);
      else stop();
    },
    onUnreadable(stop) {
      if (outcome !== 'read') outcome = 'unreadable';
      stop();
    },
  })
    .catch((error: unknown) => {
      if (outcome !== 'read' || !(error instanceof SensorError)) throw error;
    })
    .finally(() => clearTimeout(dipWatch));
  return outcome;
}
