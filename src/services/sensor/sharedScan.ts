import { AppState } from 'react-native';
import type { BleManager, Device } from 'react-native-ble-plx';
import { MINUTE_MS } from '../../domain/common/time';
import { advertiserOf, type Advertiser } from './advertisement';
import { asSensorError } from './bluetoothAccess';
import { NativeScan } from './nativeScan';

/** Android rations starts, so the scan stays on a little for whoever listens next. */
const LINGER_MS = 7000;

/** A sensor that was heard this lately is worth a try without a new scan. */
const STILL_NEAR_MS = 2 * MINUTE_MS;

interface Ear {
  hear(sensor: Advertiser): void;
  fail(error: unknown): void;
}

/** One native scan for all who listen. */
export class SharedScan {
  private readonly ears = new Set<Ear>();
  private readonly heard = new Map<string, Advertiser & { at: number }>();
  private readonly scan: NativeScan;
  private pauses = 0;
  private linger?: ReturnType<typeof setTimeout>;

  constructor(manager: BleManager) {
    this.scan = new NativeScan(manager, {
      hear: (device) => this.report(device),
      fail: (error) => [...this.ears].forEach((ear) => ear.fail(error)),
    });
    AppState.addEventListener('change', () => this.adjust());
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
        this.adjust();
        resolve();
      };
      const ear: Ear = {
        hear: (sensor) => isEnough(sensor) && end(),
        fail(error) {
          reject(asSensorError(error, 'scanFailed'));
          end();
        },
      };
      const timer = setTimeout(end, this.scan.delayMs + durationMs);
      signal?.addEventListener('abort', end);
      this.ears.add(ear);
      this.adjust();
    });
  }

  /** The sensor's last advertisement, if it is recent. Each is handed out once. */
  takeRecent(serial: string): Advertiser | undefined {
    const last = this.heard.get(serial);
    this.heard.delete(serial);
    return last && Math.abs(Date.now() - last.at) < STILL_NEAR_MS ? last : undefined;
  }

  /** Many radios cannot connect reliably while they scan. */
  async whilePaused(work: () => Promise<void>): Promise<void> {
    this.pauses++;
    this.adjust();
    try {
      await work();
    } finally {
      this.pauses--;
      this.adjust();
    }
  }

  private report(device: Device): void {
    const sensor = advertiserOf(device);
    if (!sensor) return;
    this.heard.set(sensor.serial, { ...sensor, at: Date.now() });
    for (const ear of [...this.ears]) ear.hear(sensor);
  }

  private adjust(): void {
    clearTimeout(this.linger);
    if (this.pauses > 0) this.scan.stop();
    else if (this.ears.size > 0) this.scan.start();
    // In the background Android holds timers back, so there the scan cannot linger.
    else if (AppState.currentState === 'background') this.scan.stop();
    else this.linger = setTimeout(() => this.scan.stop(), LINGER_MS);
  }
}
