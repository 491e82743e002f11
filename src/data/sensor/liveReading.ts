import type { Failure } from '../../domain/common/failure';
import { unlessRefused } from '../../domain/common/refusal';
import { MINUTE_MS } from '../../domain/common/time';
import type { JudgedReading } from '../../domain/records/reading';
import type { Vehicle } from '../../domain/records/vehicle';
import { isChecking } from '../../domain/sensor/judgeFrame';
import { SCAN_DURATION_MS, SensorError } from '../../services/sensor/sensorLink';
import { failureOf } from '../failureOf';
import type { AccountContext } from '../openAccount';
import { listenFor } from './readYard';
import type { Sensors } from './sensors';

/** Enough for the whole of a guided check. */
const TRACE_MS = 2 * MINUTE_MS;

export interface LiveState {
  vehicleId: string | null;
  phase: 'idle' | 'connecting' | 'live' | 'unreadable';
  /** The vehicle with its newest frame. Its screens show this in place of the stored one. */
  vehicle: Vehicle | null;
  failure: Failure | null;
  /** A charging fault has shown, but has not held long enough to count. */
  checking: boolean;
  /** The connection's last readings, oldest first. */
  trace: readonly JudgedReading[];
}

export const NOT_CONNECTED: LiveState = {
  vehicleId: null,
  phase: 'idle',
  vehicle: null,
  failure: null,
  checking: false,
  trace: [],
};

/** The connection behind Read now. */
export class LiveReading {
  private turn: AbortController | undefined;

  constructor(
    private readonly context: AccountContext,
    private readonly sensors: Sensors,
  ) {}

  /** Resolves when the connection has ended. What went wrong is in the state. */
  async start(vehicleId: string): Promise<void> {
    const { stores, sync } = this.context;
    const turn = (this.turn = new AbortController());
    const show = (state: Partial<LiveState>): void => {
      if (turn === this.turn) stores.live.setState(state);
    };
    show({ ...NOT_CONNECTED, vehicleId, phase: 'connecting' });
    const failure = await this.sensors.turns
      .take((signal) => this.stream(vehicleId, signal, show), turn)
      .then(() => null, failureOf);
    // Values that found no room on the disk are still the newest that the user has.
    const vehicle = failure === 'storageFull' ? stores.live.getState().vehicle : null;
    show({ ...NOT_CONNECTED, vehicleId, failure, vehicle });
    await sync.now();
  }

  stop(): void {
    this.turn?.abort();
    this.turn = undefined;
    this.context.stores.live.setState(NOT_CONNECTED);
  }

  private async stream(
    vehicleId: string,
    signal: AbortSignal,
    show: (state: Partial<LiveState>) => void,
  ): Promise<void> {
    const { replica } = this.context;
    const vehicle = replica.vehicle(vehicleId);
    const serial = vehicle.sensor?.id ?? (await this.pairOnceHeard(vehicle, signal));
    if (!serial) return;
    const connection = this.sensors.connectionTo(vehicleId, serial);
    const unsubscribe = replica.changes.add(() =>
      unlessRefused(() => show({ vehicle: connection.vehicle() })),
    );
    let trace: JudgedReading[] = [];
    await connection
      .stream(signal, {
        onReading(judgement) {
          const { reading } = judgement;
          trace = [...trace.filter(({ takenAt }) => reading.takenAt - takenAt < TRACE_MS), reading];
          show({
            phase: 'live',
            vehicle: connection.vehicle(),
            checking: isChecking(judgement),
            trace,
          });
        },
        onUnreadable: () => show({ phase: 'unreadable' }),
        onStored: (error) => show({ failure: error ? failureOf(error) : null }),
      })
      .finally(unsubscribe);
  }

  /** Null if it was stopped first. */
  private async pairOnceHeard(vehicle: Vehicle, signal: AbortSignal): Promise<string | null> {
    const link = this.context.services.sensorLink;
    const heard = await listenFor({ link, vehicles: [vehicle], scanMs: SCAN_DURATION_MS, signal });
    if (signal.aborted) return null;
    const [sensor] = heard.values();
    if (!sensor) throw new SensorError('outOfRange');
    await this.sensors.pair(vehicle.id, sensor, 'kit');
    return sensor.serial;
  }
}
