import { toByteArray } from 'base64-js';
import {
  BleErrorCode,
  type BleError,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import { FRAME_CHARACTERISTIC_UUID, SERVICE_UUID, type Advertiser } from './advertisement';
import { asSensorError } from './bluetoothAccess';
import { SensorError } from './sensorLink';
import type { SharedScan } from './sharedScan';

const FIND_TIMEOUT_MS = 6000;
/** Without a limit, iOS waits for ever. */
const STEP_TIMEOUT_MS = 6000;
const RETRY_PAUSE_MS = 500;
const RECHECK_MS = 2000;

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
    const recent = scan.takeRecent(serial);
    const sensor =
      recent && recent.connectable !== false
        ? recent
        : await this.listenFor(serial, scan, FIND_TIMEOUT_MS);
    if (!sensor) throw new SensorError('outOfRange');
    if (sensor.connectable === false) throw new SensorError('busy');

    const deviceId = (this.deviceId = sensor.deviceId);
    try {
      await scan.whilePaused(async () => {
        await this.connect(deviceId);
        await this.step(() =>
          this.manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
        );
        await this.step(async () => this.subscribe(deviceId));
      });
    } catch (error) {
      if (!this.closing.signal.aborted) await this.release();
      const failure = asSensorError(error, 'outOfRange');
      if (failure.problem !== 'outOfRange') throw failure;
      // Another phone may have been quicker. A sensor that still invites connections is too far off.
      const since = await this.listenFor(serial, scan, RECHECK_MS);
      throw since && !since.connectable ? new SensorError('busy') : failure;
    }
  }

  async close(): Promise<void> {
    if (this.closing.signal.aborted) return;
    this.closing.abort();
    for (const subscription of this.subscriptions) subscription.remove();
    await this.release();
  }

  /** Waits for the sensor to be free, and gives the last that it heard of it. */
  private async listenFor(
    serial: string,
    scan: SharedScan,
    ms: number,
  ): Promise<Advertiser | undefined> {
    let last: Advertiser | undefined;
    await scan.listen(ms, this.closing.signal, (sensor) => {
      if (sensor.serial === serial) last = sensor;
      return sensor === last && sensor.connectable !== false;
    });
    return last;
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
      const giveUp = (): void => reject(new SensorError('outOfRange'));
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
