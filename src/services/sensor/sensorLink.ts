import type { SensorProblem } from '../../domain/common/failure';
import type { NearbySensor } from '../../domain/records/sensor';

export const SCAN_DURATION_MS = 15_000;

export class SensorError extends Error {
  constructor(readonly problem: SensorProblem) {
    super(`Sensor link: ${problem}`);
  }
}

export interface ScanOptions {
  /** Called when a sensor is first heard. */
  onFound?: (sensor: NearbySensor) => void;
  /** Ends the scan early; it then resolves with what it has heard. */
  signal?: AbortSignal;
}

/** One connection at a time. `scan` and `connect` ask for permission, and reject with SensorError. */
export interface SensorLink {
  /** Whether Bluetooth can be used without asking the user. It never shows a prompt or an alert. */
  isPermitted(): Promise<boolean>;
  scan(durationMs: number, options?: ScanOptions): Promise<NearbySensor[]>;
  connect(serial: string): Promise<void>;
  /** Also gives up a `connect` that is under way, which then rejects. Safe when idle. */
  disconnect(): Promise<void>;
  onFrame(listener: (bytes: Uint8Array) => void): () => void;
  /** The connection ended without `disconnect`. */
  onDrop(listener: () => void): () => void;
}
