import { FAULT_HOLD_MS } from '../../domain/alerts/alertRules';
import { SECOND_MS } from '../../domain/common/time';
import { knownSerialOf, type Vehicle } from '../../domain/records/vehicle';
import { decodeFrame } from '../../domain/sensor/frame';
import { needsMoreFrames, type Judgement } from '../../domain/sensor/judgeFrame';
import { sensorMoved } from '../../domain/sensor/pairing';
import { GLITCH_MS } from '../../domain/sensor/steadyPercent';
import { SensorError } from '../../services/sensor/sensorLink';
import type { AccountContext } from '../openAccount';
import type { FrameRecorder } from './frameRecorder';

const SILENCE_MS = 10 * SECOND_MS;
/** One damaged frame among good ones is not worth a word. */
const UNREADABLE_AFTER_MS = 2 * SECOND_MS;

/** The sensor had been sending, and then nothing came, though the link never said that it was lost. */
export class SensorSilent extends Error {}

export interface ConnectionListener {
  /** Called at once for each good frame, before anything is stored. */
  onReading(judgement: Judgement): void;
  onUnreadable(): void;
  /** Called after each try at storing, with what went wrong or with null. */
  onStored?(error: unknown): void;
}

export type BriefRead = 'read' | 'unreadable' | 'cancelled';

/** One visit to one vehicle's sensor. It ends by itself if that sensor leaves the vehicle. */
export class SensorConnection {
  private end: (error?: unknown) => void = () => undefined;
  private silence: ReturnType<typeof setTimeout> | undefined;
  private onlyBadFrames: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: AccountContext,
    private readonly serial: string,
    private readonly recorder: FrameRecorder,
  ) {}

  /** The vehicle with its newest frame. */
  vehicle(): Vehicle {
    return this.recorder.vehicle();
  }

  /**
   * Connects and records frames until it is stopped, then disconnects, so that the next phone can
   * connect. Rejects with what ended it, or with what kept a reading from being queued.
   */
  async stream(signal: AbortSignal, listener: ConnectionListener): Promise<void> {
    if (signal.aborted) return;
    const {
      replica,
      services: { sensorLink: link },
    } = this.context;
    let open = true;
    const ended = new Promise<void>((resolve, reject) => {
      this.end = (error) => (error ? reject(error) : resolve());
    });
    const stop = (): void => this.end();
    signal.addEventListener('abort', stop);
    const unsubscribers = [
      () => signal.removeEventListener('abort', stop),
      link.onDrop(() => this.end(new SensorError('outOfRange'))),
      link.onFrame((bytes) => this.isStillPaired() && this.hear(bytes, listener)),
      replica.changes.add(() => this.isStillPaired()),
    ];
    link.connect(this.serial).then(() => {
      if (open && !this.silence) this.awaitFrame(() => new SensorError('outOfRange'));
    }, this.end);

    try {
      await ended;
    } finally {
      open = false;
      clearTimeout(this.silence);
      clearTimeout(this.onlyBadFrames);
      for (const unsubscribe of unsubscribers) unsubscribe();
      await link.disconnect();
      await this.recorder.finish();
    }
  }

  /**
   * Takes one reading and lets go. If that shows a new charging fault, or the other system voltage,
   * it listens on for the 30 s that settle it.
   */
  async readBriefly(signal: AbortSignal): Promise<BriefRead> {
    let outcome: BriefRead = 'cancelled';
    let dipWatch: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => this.end();
    await this.stream(signal, {
      onReading(judgement) {
        outcome = 'read';
        if (needsMoreFrames(judgement)) {
          dipWatch ??= setTimeout(stop, FAULT_HOLD_MS + GLITCH_MS);
        } else stop();
      },
      onUnreadable() {
        if (outcome !== 'read') outcome = 'unreadable';
        stop();
      },
    })
      .catch((error: unknown) => {
        const linkLost = error instanceof SensorError || error instanceof SensorSilent;
        if (outcome !== 'read' || !linkLost) throw error;
      })
      .finally(() => clearTimeout(dipWatch));
    return outcome;
  }

  private isStillPaired(): boolean {
    try {
      const vehicle = this.context.replica.vehicle(this.recorder.source.vehicleId);
      if (knownSerialOf(vehicle) === this.serial) return true;
      this.end(sensorMoved());
    } catch (vehicleIsGone) {
      this.end(vehicleIsGone);
    }
    return false;
  }

  private hear(bytes: Uint8Array, listener: ConnectionListener): void {
    this.awaitFrame(() => new SensorSilent());
    const frame = decodeFrame(bytes);
    if (!frame) {
      this.onlyBadFrames ??= setTimeout(listener.onUnreadable, UNREADABLE_AFTER_MS);
      return;
    }
    clearTimeout(this.onlyBadFrames);
    this.onlyBadFrames = undefined;
    listener.onReading(this.recorder.take(frame));
    if (this.recorder.hasNews) void this.store().then(listener.onStored);
  }

  private store(): Promise<unknown> {
    return this.recorder.save().then(
      () => {
        void this.context.sync.now();
        return null;
      },
      (error: unknown) => error,
    );
  }

  private awaitFrame(otherwise: () => Error): void {
    clearTimeout(this.silence);
    this.silence = setTimeout(() => this.end(otherwise()), SILENCE_MS);
  }
}
