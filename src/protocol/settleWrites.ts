import { may } from '../domain/access/rights';
import { editProfile } from '../domain/account/changeProfile';
import { LIMITS } from '../domain/common/limits';
import { parseOrRefuse, Refusal, statusOfRefusal } from '../domain/common/refusal';
import { MINUTE_MS, UTC_OFFSET_MINUTES } from '../domain/common/time';
import { withFittedDrain } from '../domain/forecast/drainRecord';
import type { Actor, Profile } from '../domain/records/profile';
import type { Reading } from '../domain/records/reading';
import type { Vehicle } from '../domain/records/vehicle';
import { withManager, type Manager } from '../domain/sharing/managers';
import { applyWrite, historyOverlapOf } from './applyWrite';
import { correctedTimeOf, type ClockView } from './clock';
import type { WriteResult } from './syncMessages';
import { writeSchema, type Write } from './write';

/** What a request's writes are settled against. Settling updates it in place. */
export interface Ledger {
  actor: Actor;
  /** Needed only if a write edits it. */
  profile?: Profile;
  /** Null for one that was deleted, whose id is never used again. */
  vehicles: Map<string, Vehicle | null>;
  ownedCount: number;
  /** Those whom each new vehicle is shared with. */
  managers: readonly Manager[];
  receipts: Map<string, WriteResult>;
  /** For each vehicle, the times that history holds around the incoming readings. */
  storedAt: Map<string, number[]>;
  /** The readings that history gains; the last of each run has `lastVersion`. */
  kept: { vehicleId: string; lastVersion: number; readings: Reading[] }[];
}

const EARLIEST_TIME_ZONE_MS = UTC_OFFSET_MINUTES.max * MINUTE_MS;

/** Throws a Refusal. The year is the newest on any calendar, so the server agrees with each phone. */
export function parseWrite(input: unknown, now: number): Write {
  return parseOrRefuse(writeSchema(new Date(now + EARLIEST_TIME_ZONE_MS).getUTCFullYear()), input);
}

/** A write as it arrived: valid, or with the result that refuses it. */
export type Submission = { id: string; write: Write } | { id: string; refused: WriteResult };

export function checkSubmission(input: { id: string }, now: number): Submission {
  try {
    return { id: input.id, write: parseWrite(input, now) };
  } catch (error) {
    return { id: input.id, refused: refusalResult(input.id, error) };
  }
}

export function validWritesIn(submissions: readonly Submission[]): Write[] {
  return submissions.flatMap((submission) => ('write' in submission ? submission.write : []));
}

/** Gives each write its own result, in order. One that has a receipt gets that result again. */
export function settleWrites(
  submissions: readonly Submission[],
  ledger: Ledger,
  clock: ClockView,
): WriteResult[] {
  const results = submissions.map((submission) => {
    if ('refused' in submission) return submission.refused;
    const { write } = submission;
    const result = ledger.receipts.get(write.id) ?? attempt(write, ledger, clock);
    ledger.receipts.set(write.id, result);
    return { ...result, id: submission.id };
  });
  // Once for all of a request's readings, so that no phone has to.
  for (const [id, vehicle] of ledger.vehicles) {
    if (vehicle && may(ledger.actor, 'see', vehicle)) {
      ledger.vehicles.set(id, withFittedDrain(vehicle));
    }
  }
  return results;
}

function attempt(write: Write, ledger: Ledger, clock: ClockView): WriteResult {
  try {
    enter(write, ledger, clock);
    return { id: write.id, status: 200 };
  } catch (error) {
    return refusalResult(write.id, error);
  }
}

function enter(write: Write, ledger: Ledger, clock: ClockView): void {
  if (write.type === 'profile.edit') {
    ledger.profile = editProfile(ledger.profile!, write.data, correctedTimeOf(write, clock));
    return;
  }

  const { vehicleId } = write;
  const found = ledger.vehicles.get(vehicleId);
  if (write.type === 'vehicle.create') refuseCreateIfBarred(found, ledger.ownedCount);

  const stored = ledger.storedAt.get(vehicleId) ?? [];
  const overlap = found && historyOverlapOf(found, write, clock);
  const storedAt = overlap ? stored.filter((at) => at >= overlap.from && at < overlap.to) : [];
  const { vehicle, kept } = applyWrite(found ?? null, write, {
    ...clock,
    actor: ledger.profile ?? ledger.actor,
    storedAt,
  });

  ledger.vehicles.set(
    vehicleId,
    vehicle && !found ? ledger.managers.reduce(withManager, vehicle) : vehicle,
  );
  ledger.ownedCount += Number(vehicle !== null) - Number(Boolean(found));
  if (!vehicle || kept.length === 0) return;
  stored.push(...kept.map((reading) => reading.takenAt));
  ledger.storedAt.set(vehicleId, stored);
  ledger.kept.push({ vehicleId, lastVersion: vehicle.historyVersion, readings: kept });
}

function refuseCreateIfBarred(found: Vehicle | null | undefined, ownedCount: number): void {
  if (found === null) throw new Refusal('noAccess', 'This vehicle was deleted');
  if (ownedCount >= LIMITS.vehiclesPerOwner) {
    throw new Refusal(
      'limitReached',
      `An account owns at most ${LIMITS.vehiclesPerOwner} vehicles`,
    );
  }
}

function refusalResult(id: string, error: unknown): WriteResult {
  if (!(error instanceof Refusal)) throw error;
  return {
    id,
    status: statusOfRefusal(error.reason),
    reason: error.reason,
    message: error.message,
  };
}
