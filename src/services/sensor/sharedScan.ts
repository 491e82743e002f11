import { AppState } from 'react-native';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import type { NearbySensor } from '../../domain/records/sensor';
import { identityIn, SERVICE_UUID } from './advertisement';
import { asSensorError } from './bluetoothAccess';

/** Android fails the sixth scan in 30 s. A scan that lingers this long never comes to that. */
const LINGER_MS = 7000;

export interface Advertiser extends NearbySensor {
  deviceId: string;
}

interface Ear {
  hear(sensor: Advertiser): void;
  fail(error: unknown): void;
}

/** One native scan for all who listen. */
export class SharedScan {
  private readonly ears = new Set<Ear>();
  private running = false;
  private linger?: ReturnType<typeof setTimeout>;

  constructor(private readonly manager: BleManager) {
    AppState.addEventListener('change', () => this.windDown());
  }

  /** Reports each advertisement until the time is up, `signal` aborts, or `isEnough` says so. */
  listen(
    durationMs: number,
    signal: AbortSignal | undefined,
    isEnough: (sensor: Advertiser) => boolean,
  ): Promise<void> {
    if (signal?.aborted) return Promise.resolve();
    return new Promise((resolve, reject) => {
      const end = (): void => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', end);
        this.ears.delete(ear);
        this.windDown();
        resolve();
      };
      const ear: Ear = {
        hear: (sensor) => isEnough(sensor) && end(),
        fail(error) {
          reject(asSensorError(error, 'outOfRange'));
          end();
        },
      };
      const timer = setTimeout(end, durationMs);
      signal?.addEventListener('abort', end);
      this.ears.add(ear);
      this.start();
    });
  }

  private start(): void {
    clearTimeout(this.linger);
    if (this.running) return;
    this.running = true;
    // Without duplicates iOS reports a sensor once a scan, and a later listener would miss it.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    this.manager
      .startDeviceScan([SERVICE_UUID], options, (error, device) =>
        device ? this.report(device) : this.fail(error),
      )
      .catch((error: unknown) => this.fail(error));
  }

  private report({ id: deviceId, rssi, manufacturerData }: Device): void {
    const identity = identityIn(manufacturerData);
    if (!identity) return;
    for (const ear of [...this.ears]) ear.hear({ ...identity, deviceId, rssiDbm: rssi ?? -100 });
  }

  private fail(error: unknown): void {
    this.stop();
    for (const ear of [...this.ears]) ear.fail(error);
  }

  /** In the background Android holds timers back, so there the scan cannot linger. */
  private windDown(): void {
    if (this.ears.size > 0) return;
    clearTimeout(this.linger);
    if (AppState.currentState === 'background') this.stop();
    else this.linger = setTimeout(() => this.stop(), LINGER_MS);
  }

  private stop(): void {
    if (!this.running) return;
    this.running = false;
    // It fails only when the radio has gone, and the scan with it.
    this.manager.stopDeviceScan().catch(() => undefined);
  }
}
