import { toByteArray } from 'base64-js';
import {
  BleErrorCode,
  type BleError,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import { FRAME_CHARACTERISTIC_UUID, SERVICE_UUID } from './advertisement';
import { asSensorError } from './bluetoothAccess';
import { SensorError } from './sensorLink';
import type { SharedScan } from './sharedScan';

const FIND_TIMEOUT_MS = 6000;
/** Without a limit, iOS waits for ever. */
const STEP_TIMEOUT_MS = 6000;
const RETRY_PAUSE_MS = 500;

interface ConnectionEvents {
  frame(bytes: Uint8Array): void;
  drop(): void;
}

/** One attempt to reach a sensor, and the stream that follows. */
export class BleConnection {
  private readonly closing = new AbortController();
  private subscriptions: Subscription[] = [];
  private deviceId: string | undefined;

  constructor(
    private readonly manager: BleManager,
    private readonly events: ConnectionEvents,
  ) {}

  async open(serial: string, scan: SharedScan): Promise<void> {
    await scan.listen(FIND_TIMEOUT_MS, this.closing.signal, (sensor) => {
      if (sensor.serial === serial) this.deviceId = sensor.deviceId;
      return sensor.serial === serial;
    });
    const { deviceId, manager } = this;
    if (!deviceId) throw new SensorError('outOfRange');

    try {
      await this.connect(deviceId);
      await this.step(() => manager.discoverAllServicesAndCharacteristicsForDevice(deviceId));
      await this.step(async () => this.subscribe(deviceId));
    } catch (error) {
      await this.close();
      // Busy and absent look alike to the radio. This one was heard a moment ago.
      throw asSensorError(error, 'busy');
    }
  }

  async close(): Promise<void> {
    if (this.closing.signal.aborted) return;
    this.closing.abort();
    for (const subscription of this.subscriptions) subscription.remove();
    await this.release();
  }

  private async connect(deviceId: string): Promise<void> {
    const attempt = (): Promise<unknown> =>
      this.step(() => this.manager.connectToDevice(deviceId, { timeout: STEP_TIMEOUT_MS }));
    try {
      await attempt();
    } catch (error) {
      // Android's GATT 133, which usually clears after a close and a pause.
      if ((error as BleError).errorCode !== BleErrorCode.DeviceDisconnected) throw error;
      await this.release();
      await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
      await attempt();
    }
  }

  /** Gives up on a step that takes too long, or as soon as the connection is closed. */
  private step(work: () => Promise<unknown>): Promise<unknown> {
    const { signal } = this.closing;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise((resolve, reject) => {
      const giveUp = (): void => reject(new SensorError('busy'));
      if (signal.aborted) return giveUp();
      timer = setTimeout(giveUp, STEP_TIMEOUT_MS);
      signal.addEventListener('abort', giveUp);
      work().then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  /** Only once connected, since a failed connect sends a disconnect event too. */
  private subscribe(deviceId: string): void {
    const drop = (): void => {
      // Removing a monitor sends it an error, which is no drop.
      if (this.closing.signal.aborted) return;
      void this.close();
      this.events.drop();
    };
    this.subscriptions = [
      this.manager.onDeviceDisconnected(deviceId, drop),
      this.manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        FRAME_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) drop();
          else if (!this.closing.signal.aborted) {
            this.events.frame(toByteArray(characteristic?.value ?? ''));
          }
        },
      ),
    ];
  }

  private async release(): Promise<void> {
    // Cancelling rejects when there is no connection, which is the state that is wanted.
    if (this.deviceId) {
      await this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
    }
  }
}
