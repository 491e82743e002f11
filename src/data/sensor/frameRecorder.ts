import { ALERT_OF_FAULT } from '../../domain/alerts/alertRules';
import { decodeFrame } from '../../domain/sensor/frame';
import { judgeFrame, type Judgement } from '../../domain/sensor/judgeFrame';
import { oneAtATime } from '../oneAtATime';
import type { Replica } from '../sync/replica';

/** Resolves once the frame's writes are queued, with null for a frame that was dropped. */
export type FrameRecorder = (bytes: Uint8Array) => Promise<Judgement | null>;

/** By vehicle, so that a dip still closes its alert when Read now takes over from a quiet read. */
const firstFaults = new Map<string, Judgement['firstFault']>();

/** Decodes, judges and queues the frames of one connection. */
export function createFrameRecorder(replica: Replica, vehicleId: string): FrameRecorder {
  const inTurn = oneAtATime();
  let previous: Judgement | null = null;

  return async (bytes) => {
    const frame = decodeFrame(bytes);
    const arrivedAt = replica.now();
    if (!frame) return null;

    return inTurn(async () => {
      // A reading's time is its id, and Bluetooth can deliver two frames in one millisecond.
      const lastAt = previous?.reading.takenAt ?? 0;
      const at = arrivedAt <= lastAt && lastAt - arrivedAt < 1000 ? lastAt + 1 : arrivedAt;
      const earlierFault = firstFaults.get(vehicleId) ?? null;
      const judgement = (previous = judgeFrame(
        previous,
        frame,
        replica.vehicle(vehicleId),
        at,
        earlierFault,
      ));
      firstFaults.set(vehicleId, judgement.firstFault);

      await replica.record(vehicleId, judgement.reading);
      if (judgement.endedDip) {
        const data = { type: ALERT_OF_FAULT[judgement.endedDip] };
        await replica.submit([{ type: 'alert.closeDip', vehicleId, data }]);
      }
      if (judgement.missedCharging) {
        await replica.submit([{ type: 'battery.noCharging', vehicleId, data: {} }]);
      }
      return judgement;
    });
  };
}
