import type { SensorProblem } from '../../src/domain/common/failure';
import type { NearbySensor } from '../../src/domain/records/sensor';
import type { Frame } from '../../src/domain/sensor/frame';
import { createListeners } from '../../src/lib/listeners';
import {
  SensorError,
  type ScanOptions,
  type SensorLink,
} from '../../src/services/sensor/sensorLink';
import { frameNow, type BenchVehicle } from './benchVehicle';
import { encodeFrame, RESTING_FRAME, withBadChecksum, type TimedFrame } from './frames';

export interface FakeSensor extends NearbySensor {
  values: Frame;
  fault: 'none' | 'badChecksum' | 'busy' | 'outOfRange';
  /** Takes the place of `values` once someone has touched it on the workbench. */
  bench?: BenchVehicle;
  /** Replayed in place of `values` from the start of each connection. */
  recording?: TimedFrame[];
}

export type FakeRadio =
  'ready' | 'notAsked' | Exclude<SensorProblem, 'busy' | 'outOfRange' | 'scanFailed'>;

/** What is in the air. The link reads it afresh at every step, so it can change at any time. */
export interface FakeAir {
  radio: FakeRadio;
  sensors: readonly FakeSensor[];
}

export function fakeSensor(
  serial: string,
  values: Partial<Frame> = {},
  rest: Partial<FakeSensor> = {},
): FakeSensor {
  return {
    serial,
    rssiDbm: -58,
    firmware: '1.4',
    fault: 'none',
    values: { ...RESTING_FRAME, ...values },
    ...rest,
  };
}

const FRAME_EVERY_MS = 500;
const CONNECT_TAKES_MS = 60;
const ADVERTISE_EVERY_MS = 100;

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

interface FakeLinkHooks {
  /** The user was asked for permission, and gave it. */
  onAsked?: () => void;
}

export class FakeSensorLink implements SensorLink {
  private readonly frames = createListeners<Uint8Array>();
  private readonly drops = createListeners<void>();
  readonly onFrame = this.frames.add;
  readonly onDrop = this.drops.add;
  private connection: { serial: string } | null = null;

  constructor(
    private readonly air: () => FakeAir,
    private readonly hooks: FakeLinkHooks = {},
  ) {}

  get connectedSerial(): string | null {
    return this.connection?.serial ?? null;
  }

  async isPermitted(): Promise<boolean> {
    return !['notAsked', 'denied'].includes(this.air().radio);
  }

  async scan(durationMs: number, { onFound, signal }: ScanOptions = {}): Promise<NearbySensor[]> {
    this.requireRadio();
    const heard = new Map<string, NearbySensor>();
    for (const endsAt = Date.now() + durationMs; Date.now() < endsAt && !signal?.aborted;) {
      await sleep(ADVERTISE_EVERY_MS);
      for (const { serial, rssiDbm, firmware, fault } of this.air().sensors) {
        if (fault === 'outOfRange' || heard.has(serial) || signal?.aborted) continue;
        heard.set(serial, { serial, rssiDbm, firmware });
        onFound?.({ serial, rssiDbm, firmware });
      }
    }
    return [...heard.values()];
  }

  async connect(serial: string): Promise<void> {
    this.requireRadio();
    const connection = (this.connection = { serial });
    await sleep(CONNECT_TAKES_MS);
    const sensor = this.reachable(connection);
    if (sensor && sensor.fault !== 'busy') return void this.stream(connection, sensor.recording);
    if (this.connection === connection) this.connection = null;
    throw new SensorError(sensor ? 'busy' : 'outOfRange');
  }

  async disconnect(): Promise<void> {
    this.connection = null;
  }

  private requireRadio(): void {
    const { radio } = this.air();
    if (radio === 'notAsked') this.hooks.onAsked?.();
    else if (radio !== 'ready') throw new SensorError(radio);
  }

  private reachable(connection: { serial: string }): FakeSensor | undefined {
    if (this.connection !== connection) return undefined;
    return this.air().sensors.find(
      ({ serial, fault }) => serial === connection.serial && fault !== 'outOfRange',
    );
  }

  private async stream(connection: { serial: string }, recording?: TimedFrame[]): Promise<void> {
    for (let seq = 0; seq < (recording?.length ?? Infinity); seq++) {
      const recorded = recording?.[seq];
      if (recorded) await sleep(1000 * (recorded.seconds - (recording[seq - 1]?.seconds ?? 0)));
      else await sleep(seq === 0 ? 0 : FRAME_EVERY_MS);

      if (this.connection !== connection) return;
      const sensor = this.reachable(connection);
      if (!sensor) {
        this.connection = null;
        return this.drops.emit();
      }
      const values = sensor.bench ? frameNow(sensor.bench) : sensor.values;
      const bytes = recorded?.bytes ?? encodeFrame({ ...values, seq });
      this.frames.emit(sensor.fault === 'badChecksum' ? withBadChecksum(bytes) : bytes);
    }
  }
}
