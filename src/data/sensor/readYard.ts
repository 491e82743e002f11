import { Refusal } from '../../domain/common/refusal';
import type { NearbySensor } from '../../domain/records/sensor';
import { knownSerialOf, type Vehicle } from '../../domain/records/vehicle';
import { SensorError, type SensorLink } from '../../services/sensor/sensorLink';
import { unlessAborted } from '../unlessAborted';
import type { BriefRead, SensorConnection } from './sensorConnection';

/** Why an expected sensor that was heard could not be paired. */
export type PairingObstacle = 'sensorTaken' | 'pairingNeedsLink' | 'pairingFailed';

export type YardOutcome = BriefRead | PairingObstacle | 'busy' | 'outOfRange';

export interface YardRound {
  link: SensorLink;
  connectionTo(vehicleId: string, serial: string): SensorConnection;
  vehicles: readonly Vehicle[];
  scanMs: number;
  /** Reads only this many of those heard, the nearest first. */
  most?: number;
  /** Begins no further visit once this aborts. */
  lastCall?: AbortSignal;
  signal: AbortSignal;
  /** Pairs a vehicle with the sensor that it expects. Resolves with null once that is done. */
  pairExpected(vehicle: Vehicle, sensor: NearbySensor): Promise<PairingObstacle | null>;
  onHeard?(count: number): void;
  onReading?(vehicleId: string): void;
  onOutcome?(vehicleIds: string[], outcome: YardOutcome): void;
}

/** One scan, then a brief read of each vehicle that was heard. Rejects if Bluetooth cannot be used. */
export async function readYard(round: YardRound): Promise<void> {
  const { vehicles, signal } = round;
  const heard = await listenFor(round);
  if (signal.aborted) return;

  const sensorOf = (vehicle: Vehicle): NearbySensor | undefined =>
    heard.get(knownSerialOf(vehicle) ?? '');
  round.onOutcome?.(
    vehicles.flatMap((vehicle) => (sensorOf(vehicle) ? [] : vehicle.id)),
    'outOfRange',
  );

  const nearestFirst = vehicles
    .filter(sensorOf)
    .sort((a, b) => sensorOf(b)!.rssiDbm - sensorOf(a)!.rssiDbm);
  for (const vehicle of nearestFirst.slice(0, round.most)) {
    if (signal.aborted || round.lastCall?.aborted) return;
    round.onReading?.(vehicle.id);
    const outcome = await visit(round, vehicle, sensorOf(vehicle)!);
    round.onOutcome?.([vehicle.id], outcome);
  }
}

/** Scans until every wanted sensor was heard, or the time is up. */
export async function listenFor({
  link,
  vehicles,
  scanMs,
  signal,
  onHeard,
}: Omit<YardRound, 'connectionTo' | 'pairExpected'>): Promise<Map<string, NearbySensor>> {
  const wanted = new Set(vehicles.map(knownSerialOf));
  const heard = new Map<string, NearbySensor>();
  if (signal.aborted) return heard;
  const scan = new AbortController();
  signal.addEventListener('abort', () => scan.abort());
  await link.scan(scanMs, {
    signal: scan.signal,
    onFound(sensor) {
      if (!wanted.has(sensor.serial)) return;
      heard.set(sensor.serial, sensor);
      onHeard?.(heard.size);
      if (heard.size === wanted.size) scan.abort();
    },
  });
  return heard;
}

async function visit(
  round: YardRound,
  vehicle: Vehicle,
  sensor: NearbySensor,
): Promise<YardOutcome> {
  const obstacle = vehicle.sensor
    ? null
    : await unlessAborted(round.signal, round.pairExpected(vehicle, sensor));
  if (obstacle) return obstacle;
  try {
    return await round.connectionTo(vehicle.id, sensor.serial).readBriefly(round.signal);
  } catch (error) {
    // Another phone has deleted, unshared or unpaired it since the round began.
    if (error instanceof Refusal && ['noAccess', 'sensorMoved'].includes(error.reason)) {
      return 'cancelled';
    }
    const problem = error instanceof SensorError ? error.problem : null;
    if (problem === 'busy' || problem === 'outOfRange') return problem;
    throw error;
  }
}
