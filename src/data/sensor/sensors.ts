import type { NearbySensor, SensorKind } from '../../domain/records/sensor';
import type { FirstFault } from '../../domain/sensor/judgeFrame';
import { SCAN_DURATION_MS } from '../../services/sensor/sensorLink';
import type { AccountContext } from '../openAccount';
import { FrameRecorder } from './frameRecorder';
import { SensorConnection } from './sensorConnection';
import { SensorTurns } from './sensorTurns';

/** An account's way to its sensors: finding, pairing and connecting. */
export class Sensors {
  readonly turns = new SensorTurns();
  private readonly firstFaults = new Map<string, FirstFault | null>();

  constructor(private readonly context: AccountContext) {}

  /** Use it within a turn. */
  connectionTo(vehicleId: string, serial: string): SensorConnection {
    const recorder = new FrameRecorder(
      this.context.replica,
      { vehicleId, sensorId: serial },
      this.firstFaults,
    );
    return new SensorConnection(this.context, serial, recorder);
  }

  async scan(onFound: (sensor: NearbySensor) => void, turn: AbortController): Promise<void> {
    const { sensorLink } = this.context.services;
    await this.turns.take((signal) => sensorLink.scan(SCAN_DURATION_MS, { onFound, signal }), turn);
  }

  /** `move` takes the sensor from another of the account's vehicles. */
  async pair(
    vehicleId: string,
    { serial, firmware }: NearbySensor,
    kind: SensorKind,
    move = false,
  ): Promise<void> {
    await this.context.sync.changeOnServer('pairSensor', {
      body: { vehicleId, serial, kind, firmware, move },
    });
  }

  /** One brief read, such as the first after pairing. Read now takes over from it. */
  async readOnce(vehicleId: string, serial: string): Promise<void> {
    await this.turns.take((signal) => this.connectionTo(vehicleId, serial).readBriefly(signal));
  }

  async unpair(id: string): Promise<void> {
    // An empty turn, so that a connection has queued its last frame before the sensor leaves.
    await this.turns.take(async () => undefined);
    await this.context.sync.changeOnServer('unpairSensor', { params: { id } });
  }
}
