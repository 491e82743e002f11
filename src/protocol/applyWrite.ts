import { requireRight } from '../domain/access/rights';
import type { TimeSpan } from '../domain/common/time';
import { overlapWithHistory } from '../domain/readings/keepReadings';
import type { Actor } from '../domain/records/profile';
import type { Vehicle } from '../domain/records/vehicle';
import { sensorMoved, wasPairedAt } from '../domain/sensor/pairing';
import { acceptInvite } from '../domain/sharing/invites';
import { createVehicle } from '../domain/vehicle/changeVehicle';
import {
  correctedSpanOf,
  correctedTimeOf,
  splitWhereClockMayDiffer,
  type ClockView,
} from './clock';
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
  if (!found && write.type === 'vehicle.create') {
    return {
      vehicle: createVehicle(write.vehicleId, write.data, actor, correctedTimeOf(write, context)),
      kept: [],
    };
  }

  const rule: WriteRule<unknown> = WRITE_RULES[write.type];
  // Whoever changes a vehicle has accepted it.
  const accepted = acceptInvite(requireRight(actor, rule.right, found), actor);
  return splitWhereClockMayDiffer(write, context).reduce<WriteOutcome>(
    ({ vehicle, kept }, part, place) => {
      const { from, to: at, shiftMs } = correctedSpanOf(part, context);
      if (place === 0 && !wasPairedAt(accepted, sensorId, from)) throw sensorMoved();
      const scene = {
        actor,
        at,
        shiftMs,
        sensorId,
        storedAt: storedAt.concat(kept.map(({ takenAt }) => takenAt)),
      };
      const outcome = rule.apply(vehicle!, part.data, scene);
      return 'kept' in outcome
        ? { ...outcome, kept: kept.concat(outcome.kept) }
        : { vehicle: outcome, kept };
    },
    { vehicle: accepted, kept: [] },
  );
}

/** The stretch of history whose times `storedAt` must hold for this write, if any. */
export function historyOverlapOf(
  vehicle: Vehicle,
  write: VehicleWrite,
  clock: ClockView,
): TimeSpan | null {
  if (!isReadingsWrite(write)) return null;
  const spans = splitWhereClockMayDiffer(write, clock).map((part) => correctedSpanOf(part, clock));
  // The newest values fill no slot, so only a reading of the very same time could be in their way.
  if (write.type === 'readings.latest' && spans[0]!.from > (vehicle.battery.lastKeptAt ?? 0)) {
    return null;
  }
  return overlapWithHistory(
    vehicle,
    Math.min(...spans.map(({ from }) => from)),
    Math.max(...spans.map(({ to }) => to)),
  );
}
