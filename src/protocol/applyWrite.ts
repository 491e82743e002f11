import { requireRight } from '../domain/access/rights';
import type { TimeSpan } from '../domain/common/time';
import { overlapWithHistory } from '../domain/readings/keepReadings';
import type { Actor } from '../domain/records/profile';
import type { Vehicle } from '../domain/records/vehicle';
import { sensorMoved, wasPairedAt } from '../domain/sensor/pairing';
import { acceptInvite } from '../domain/sharing/invites';
import { createVehicle } from '../domain/vehicle/changeVehicle';
import { correctedSpanOf, type ClockView } from './clock';
import { isReadingsWrite, WRITE_RULES, type VehicleWrite } from './write';
import type { WriteOutcome, WriteRule } from './writes/writeRule';

export interface WriteContext extends ClockView {
  actor: Actor;
  storedAt?: readonly number[];
}

/**
 * The one rule book: what a write does to a vehicle, or a thrown Refusal. The server runs it for
 * the truth, and the phone to show the writes that it has queued.
 */
export function applyWrite(
  found: Vehicle | null,
  write: VehicleWrite,
  context: WriteContext,
): WriteOutcome {
  const { actor, storedAt = [] } = context;
  const { sensorId } = write;
  const { from, to: at, shiftMs } = correctedSpanOf(write, context);
  if (!found && write.type === 'vehicle.create') {
    return { vehicle: createVehicle(write.vehicleId, write.data, actor, at), kept: [] };
  }

  const rule: WriteRule<unknown> = WRITE_RULES[write.type];
  // Whoever changes a vehicle has accepted it.
  const vehicle = acceptInvite(requireRight(actor, rule.right, found), actor);
  if (!wasPairedAt(vehicle, sensorId, from)) throw sensorMoved();
  const outcome = rule.apply(vehicle, write.data, { actor, at, shiftMs, sensorId, storedAt });
  return 'kept' in outcome ? outcome : { vehicle: outcome, kept: [] };
}

/** The stretch of history whose times `storedAt` must hold for this write, if any. */
export function historyOverlapOf(
  vehicle: Vehicle,
  write: VehicleWrite,
  clock: ClockView,
): TimeSpan | null {
  if (!isReadingsWrite(write)) return null;
  const { from, to } = correctedSpanOf(write, clock);
  return overlapWithHistory(vehicle, from, to);
}
