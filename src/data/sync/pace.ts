import {
  PAGE_SCALE,
  pageSizes,
  SMALLEST_VEHICLE_BYTES,
  type SyncReply,
} from '../../protocol/syncMessages';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';

const TARGET_MS = 0.4 * REQUEST_TIMEOUT_MS;

const bounded = (scale: number): number =>
  Math.min(PAGE_SCALE.max, Math.max(PAGE_SCALE.min, scale));

/** Pages grow only as far as the link has proved that it can carry, and shrink when it is slow. */
export function scaleAfterRound(
  scale: number,
  uploadChars: number,
  reply: SyncReply,
  tookMs: number,
): number {
  const unit = pageSizes(1);
  const readings = reply.history.reduce((sum, { columns }) => sum + columns.stepMs.length, 0);
  const vehicles =
    reply.more && reply.vehicles.length > 0
      ? scale
      : (reply.vehicles.length * SMALLEST_VEHICLE_BYTES) / unit.vehicleBytes;
  const carried = uploadChars / unit.uploadChars + vehicles + readings / unit.readings;
  const proved = (carried * TARGET_MS) / Math.max(1, tookMs);
  return bounded(tookMs > TARGET_MS ? proved : Math.max(scale, proved));
}

export function scaleAfterTimeout(scale: number): number {
  return bounded(scale / 4);
}
