import { Platform } from 'react-native';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { MINUTE_MS } from '../../domain/common/time';
import { SERVICE_UUID } from './advertisement';

/** Android fails the sixth start in 30 s. */
const BETWEEN_STARTS_MS = Platform.OS === 'android' ? 6100 : 0;

/** Well before Android demotes a scan to low power, which it does after 10 minutes. */
const RESTART_AFTER_MS = 4 * MINUTE_MS;

interface ScanEvents {
  hear(device: Device): void;
  fail(error: unknown): void;
}

/** The radio's one scan, switched on and off within the system's limits. */
export class NativeScan {
  private state: 'off' | 'waiting' | 'running' = 'off';
  private startedAt = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly manager: BleManager,
    private readonly events: ScanEvents,
  ) {}

  /** How long it would take from now until the scan runs. */
  get delayMs(): number {
    if (this.state === 'running') return 0;
    return Math.max(0, this.startedAt + BETWEEN_STARTS_MS - performance.now());
  }

  start(): void {
    if (this.state !== 'off') return;
    this.state = 'waiting';
    if (this.delayMs > 0) this.timer = setTimeout(() => this.run(), this.delayMs);
    else this.run();
  }

  stop(): void {
    clearTimeout(this.timer);
    // It fails only when the radio has gone, and the scan with it.
    if (this.state === 'running') this.manager.stopDeviceScan().catch(() => undefined);
    this.state = 'off';
  }

  private run(): void {
    this.state = 'running';
    this.startedAt = performance.now();
    this.timer = setTimeout(() => {
      this.stop();
      this.start();
    }, RESTART_AFTER_MS);

    const fail = (error: unknown): void => {
      this.stop();
      this.events.fail(error);
    };
    // Without duplicates iOS reports a sensor once a scan, and a later listener would miss it.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    this.manager
      .startDeviceScan([SERVICE_UUID], options, (error, device) =>
        device ? this.events.hear(device) : fail(error),
      )
      .catch(fail);
  }
}
