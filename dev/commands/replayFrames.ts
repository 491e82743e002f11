import { createFrameRecorder } from '../../src/data/sensor/frameRecorder';
import { isOpenAlert, type AlertType } from '../../src/domain/records/alert';
import type { TimedFrame } from '../../test/fakes/frames';
import { createMemoryApi } from '../../test/fakes/memoryApi';
import { freshAddress, HeadlessPhone } from '../../test/support/headlessPhone';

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
  const now = (): number => time;
  const phone = await HeadlessPhone.signIn(createMemoryApi(now), freshAddress(), { now });
  const vehicleId = await phone.addVehicle();
  const record = createFrameRecorder(phone.replica, vehicleId);

  let dropped = 0;
  for (const { seconds, bytes } of frames) {
    time = CONNECTED_AT + Math.round(seconds * 1000);
    if (!(await record(bytes))) dropped++;
  }
  await phone.sync();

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
