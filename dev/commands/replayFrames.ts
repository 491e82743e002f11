import { SECOND_MS } from '../../src/domain/common/time';
import { alertNews } from '../../src/domain/notifications/alertNews';
import { isOpenAlert, type AlertType } from '../../src/domain/records/alert';
import type { VehicleType } from '../../src/domain/records/vehicleFields';
import { decodeFrame } from '../../src/domain/sensor/frame';
import { verdictOf, type Verdict } from '../../src/domain/verdict/verdict';
import type { TimedFrame } from '../../test/fakes/frames';
import { sensorBench } from '../../test/support/sensorBench';

export interface ReplayOptions {
  type?: VehicleType;
  smart?: boolean;
}

export interface ReplayReport {
  frames: number;
  dropped: number;
  stored: number;
  alerts: { type: AlertType; seconds: number; recovered: boolean }[];
  verdict: Verdict;
  notified: AlertType[];
}

/** On a slot's boundary, so that a file gives the same result at any time of day. */
const CONNECTED_AT = Date.UTC(2027, 0, 1);
const NEW_CONNECTION_AFTER_MS = 120 * SECOND_MS;

/** Plays a new vehicle's frames through the code behind Read now, and syncs them. */
export async function replayFrames(
  frames: readonly TimedFrame[],
  { type = 'car', smart }: ReplayOptions = {},
): Promise<ReplayReport> {
  let time = CONNECTED_AT;
  const { phone, vehicleId, send, disconnect } = await sensorBench(() => time, {
    type,
    capacityAh: 70,
  });
  if (smart) {
    await phone.submit({ type: 'battery.smartAlternator', vehicleId, data: { fitted: true } });
  }

  const notified: AlertType[] = [];
  let told = {};
  function notify(): void {
    const { vehicles, profile } = phone.replica.state();
    const { news, known } = alertNews(vehicles.values(), profile, told, time);
    told = known;
    notified.push(...news.map(({ alert }) => alert.type));
  }

  for (const { seconds, bytes } of frames) {
    const at = CONNECTED_AT + Math.round(seconds * SECOND_MS);
    if (at - time > NEW_CONNECTION_AFTER_MS) await disconnect();
    time = at;
    await send(bytes);
    notify();
  }
  await disconnect();

  const vehicle = phone.replica.vehicle(vehicleId);
  return {
    frames: frames.length,
    dropped: frames.filter(({ bytes }) => !decodeFrame(bytes)).length,
    stored: vehicle.historyVersion,
    alerts: vehicle.alerts
      .filter(isOpenAlert)
      .map((alert) => ({
        type: alert.type,
        seconds: (alert.createdAt - CONNECTED_AT) / SECOND_MS,
        recovered: alert.recoveredAt !== null,
      }))
      .sort((a, b) => a.seconds - b.seconds),
    verdict: verdictOf(vehicle, time),
    notified,
  };
}
