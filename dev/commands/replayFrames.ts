import { isOpenAlert, type AlertType } from '../../src/domain/records/alert';
import { decodeFrame } from '../../src/domain/sensor/frame';
import type { TimedFrame } from '../../test/fakes/frames';
import { sensorBench } from '../../test/support/sensorBench';

export interface ReplayReport {
  frames: number;
  dropped: number;
  stored: number;
  alerts: { type: AlertType; seconds: number }[];
}

/** On a slot's boundary, so that a file gives the same result at any time of day. */
const CONNECTED_AT = Date.UTC(2027, 0, 1);

/** Plays one connection to a new vehicle through the code behind Read now, and syncs it. */
export async function replayFrames(frames: readonly TimedFrame[]): Promise<ReplayReport> {
  let time = CONNECTED_AT;
  const { phone, vehicleId, send, disconnect } = await sensorBench(() => time);

  let dropped = 0;
  for (const { seconds, bytes } of frames) {
    time = CONNECTED_AT + Math.round(seconds * 1000);
    if (!decodeFrame(bytes)) dropped++;
    await send(bytes);
  }
  await disconnect();

  const { historyVersion, alerts } = phone.replica.vehicle(vehicleId);
  return {
    frames: frames.length,
    dropped,
    stored: historyVersion,
    alerts: alerts
      .filter(isOpenAlert)
      .map(({ type, createdAt }) => ({ type, seconds: (createdAt - CONNECTED_AT) / 1000 }))
      .sort((a, b) => a.seconds - b.seconds),
  };
}
