import { ALERT_OF_FAULT } from '../../domain/alerts/alertRules';
import { SECOND_MS } from '../../domain/common/time';
import { weighReading } from '../../domain/readings/keepReadings';
import type { Vehicle } from '../../domain/records/vehicle';
import type { Frame } from '../../domain/sensor/frame';
import { judgeFrame, type FirstFault, type Judgement } from '../../domain/sensor/judgeFrame';
import { oneAtATime } from '../oneAtATime';
import type { Replica } from '../sync/replica';
import { readingChange, type SensorChange } from '../sync/sensorChange';

/** Passing values are queued at growing intervals, up to that at which other phones poll. */
const PAUSE_MS = { first: SECOND_MS, growth: 1.5, longest: 20 * SECOND_MS };

export interface SensorSource {
  vehicleId: string;
  sensorId?: string;
}

/** Judges the frames of one connection, and queues what they say. Judging never waits for the disk. */
export class FrameRecorder {
  private previous: Judgement | null = null;
  private readonly unsaved: SensorChange[] = [];
  /** The newest frame, if it changed nothing that is worth a write yet. */
  private passing: SensorChange[] = [];
  private aheadMs = 0;
  private queuedAt = -Infinity;
  private pauseMs = PAUSE_MS.first;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly replica: Replica,
    readonly source: SensorSource,
    /** By vehicle, so that a dip still closes its alert when Read now takes over from a quiet read. */
    private readonly firstFaults: Map<string, FirstFault | null>,
  ) {}

  /** Whether `save` has something to do. */
  get hasNews(): boolean {
    return this.unsaved.length > 0;
  }

  /** The vehicle with every frame so far, stored or not. */
  vehicle(): Vehicle {
    return this.replica.preview(this.source.vehicleId, [...this.unsaved, ...this.passing]);
  }

  take(frame: Frame): Judgement {
    const { source, unsaved } = this;
    const vehicle = this.vehicle();
    // A reading's time is its id, and this one is the newest whatever another phone's clock said.
    const now = this.replica.now();
    const at = Math.max(now + this.aheadMs, (vehicle.battery.latest?.takenAt ?? 0) + 1);
    if (!this.previous) this.aheadMs = at - now;
    const earlierFault = this.firstFaults.get(source.vehicleId);
    const judgement = (this.previous = judgeFrame(this.previous, frame, vehicle, at, earlierFault));
    this.firstFaults.set(source.vehicleId, judgement.firstFault);

    const { reading, endedDip } = judgement;
    const weight = weighReading(vehicle, reading);
    // History has no room for signs, so they travel ahead of it.
    if (weight === 'history' && reading.signs) {
      unsaved.push(readingChange(source, reading, 'turningPoint'));
    }
    const change = readingChange(source, reading, weight);
    const canWait = change.passing && at - this.queuedAt < this.pauseMs;
    this.passing = canWait ? [change] : [];
    if (!canWait) {
      this.queuedAt = at;
      this.pauseMs = Math.min(PAUSE_MS.longest, this.pauseMs * PAUSE_MS.growth);
      unsaved.push(change);
    }
    if (endedDip) {
      unsaved.push({ type: 'alert.closeDip', ...source, data: { type: ALERT_OF_FAULT[endedDip] } });
    }

    return judgement;
  }

  /** Rejects with what kept a change from the queue. The next call tries that change again. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      for (; this.unsaved[0]; this.unsaved.shift()) await this.replica.record(this.unsaved[0]);
    });
  }

  /** Saves the newest frame too. */
  finish(): Promise<void> {
    this.unsaved.push(...this.passing.splice(0));
    return this.save();
  }
}
