import { MAX as LAST_ID, v4 as randomId } from 'uuid';
import { roleOf, vehicleAsSeenBy } from '../../src/domain/access/rights';
import { createProfile } from '../../src/domain/account/changeProfile';
import { CODE_LIFE_MS, TRIES_PER_CODE } from '../../src/domain/account/signInCode';
import { archiveAlerts } from '../../src/domain/alerts/archiveAlerts';
import { Refusal } from '../../src/domain/common/refusal';
import { doneAmong, RECENT_DONE } from '../../src/domain/deadlines/archiveDeadlines';
import { newestEpisodeFirst, type Alert } from '../../src/domain/records/alert';
import type { Profile } from '../../src/domain/records/profile';
import type { Reading } from '../../src/domain/records/reading';
import { packReadings } from '../../src/domain/records/readingColumns';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { forgetPerson } from '../../src/domain/sharing/invites';
import { clockSkewOf } from '../../src/protocol/clock';
import { checkSubmission, settleWrites, type Ledger } from '../../src/protocol/settleWrites';
import {
  admitWrites,
  HISTORY_WINDOW_MS,
  vehiclesNamedIn,
  type HistoryPage,
  type HistoryRequest,
  type SyncReply,
  type SyncRequest,
  type WriteResult,
} from '../../src/protocol/syncMessages';
import { PROTOCOL } from '../../src/protocol/versions';
import { invitationsIn, MemoryTeams } from './memoryTeams';

export interface MemoryAccount {
  profile: Profile;
  profileChangedAt: number;
  receipts: Map<string, WriteResult>;
}

/** The server's data in maps, changed by the same domain rules. Its cursor is a plain count. */
export class MemoryBackend {
  readonly sessions = new Map<string, MemoryAccount>();
  readonly codes = new Map<string, { code: string; tries: number; expiresAt: number }>();
  readonly teams = new MemoryTeams();
  readonly archive = new Map<string, Alert[]>();
  private readonly accounts = new Map<string, MemoryAccount>();
  private readonly vehicles = new Map<string, Vehicle | null>();
  private readonly changedAt = new Map<string, number>();
  /** In the order of their versions. */
  readonly readings = new Map<string, Reading[]>();
  private readonly epoch = randomId();
  private changes = 0;

  constructor(readonly now: () => number) {}

  issueCode(email: string): void {
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    this.codes.set(email, { code, tries: 0, expiresAt: this.now() + CODE_LIFE_MS });
  }

  signIn(email: string, code: string): { token: string; profile: Profile } {
    const issued = this.codes.get(email);
    if (
      !issued ||
      issued.tries++ >= TRIES_PER_CODE ||
      issued.expiresAt <= this.now() ||
      issued.code !== code
    ) {
      throw new Refusal('wrongCode', 'The code is wrong or has expired');
    }
    this.codes.delete(email);
    const account = this.accounts.get(email) ?? {
      profile: createProfile(randomId(), email, this.now()),
      profileChangedAt: ++this.changes,
      receipts: new Map(),
    };
    const token = randomId();
    this.accounts.set(email, account);
    this.sessions.set(token, account);
    return { token, profile: account.profile };
  }

  endSessions(account: MemoryAccount, except?: string): void {
    for (const [token, holder] of this.sessions) {
      if (holder === account && token !== except) this.sessions.delete(token);
    }
  }

  deleteAccount(account: MemoryAccount): void {
    const { profile } = account;
    for (const vehicle of this.allVehicles()) {
      if (vehicle.ownerId === profile.id) this.vehicles.delete(vehicle.id);
      else this.save([forgetPerson(vehicle, profile)]);
    }
    this.teams.managers = this.teams.managers.filter(({ email }) => email !== profile.email);
    this.endSessions(account);
    this.accounts.delete(profile.email);
  }

  allVehicles(): Vehicle[] {
    return [...this.vehicles.values()].filter((vehicle) => vehicle !== null);
  }

  find(id: string): Vehicle | undefined {
    return this.vehicles.get(id) ?? undefined;
  }

  save(vehicles: readonly Vehicle[]): void {
    for (const vehicle of vehicles.filter((candidate) => candidate !== this.find(candidate.id))) {
      const { current, archived } = archiveAlerts(vehicle.alerts);
      this.vehicles.set(vehicle.id, { ...vehicle, alerts: current });
      this.archive.set(
        vehicle.id,
        [...archived, ...(this.archive.get(vehicle.id) ?? [])].sort(newestEpisodeFirst),
      );
      this.teams.noteAccepted(vehicle);
      this.changedAt.set(vehicle.id, ++this.changes);
    }
  }

  sync(account: MemoryAccount, sent: SyncRequest): SyncReply {
    const clock = { now: this.now(), skewMs: clockSkewOf(sent.sentAt, this.now()) };
    const request = admitWrites(sent, clock);
    const submissions = request.writes.map((write) => checkSubmission(write, clock.now));
    const ledger = this.ledgerOf(account);
    const results = settleWrites(submissions, ledger, clock);
    this.close(account, ledger);

    const { profile } = account;
    const since = Number(request.cursor) || 0;
    const named = vehiclesNamedIn(request);
    const visible = this.allVehicles().filter(
      (vehicle) => roleOf(vehicle, profile) && !this.teams.hides(vehicle, profile),
    );
    const ids = visible.map(({ id }) => id);
    const sendsProfile =
      account.profileChangedAt > since ||
      request.writes.some(({ type }) => type === 'profile.edit');
    return {
      protocol: PROTOCOL,
      cursor: String(this.changes),
      more: false,
      epoch: this.epoch,
      syncedAt: clock.now,
      clockSkewMs: clock.skewMs,
      results,
      vehicles: visible
        .filter(({ id }) => this.changedAt.get(id)! > since || named.includes(id))
        .map((vehicle) => vehicleAsSeenBy(withoutArchivedDeadlines(vehicle), profile)),
      remaining: { after: '', upTo: LAST_ID, ids },
      invitations: invitationsIn(visible, profile),
      profile: sendsProfile ? profile : undefined,
      history: request.history
        .filter(({ vehicleId }) => ids.includes(vehicleId))
        .map((asked) => this.pageFor(asked)),
    };
  }

  private ledgerOf({ profile, receipts }: MemoryAccount): Ledger {
    return {
      profile,
      actor: profile,
      receipts,
      managers: this.teams.managers.filter(({ ownerId }) => ownerId === profile.id),
      vehicles: new Map(this.vehicles),
      ownedCount: this.allVehicles().filter(({ ownerId }) => ownerId === profile.id).length,
      storedAt: new Map(
        [...this.readings].map(([id, all]) => [id, all.map(({ takenAt }) => takenAt)]),
      ),
      kept: [],
    };
  }

  private close(
    account: MemoryAccount,
    { profile = account.profile, vehicles, kept }: Ledger,
  ): void {
    if (profile !== account.profile) {
      Object.assign(account, { profile, profileChangedAt: ++this.changes });
    }
    for (const { vehicleId, readings } of kept) {
      this.readings.set(vehicleId, [...(this.readings.get(vehicleId) ?? []), ...readings]);
    }
    for (const [id, vehicle] of vehicles) {
      if (vehicle) this.save([withCurrentName(vehicle, profile)]);
      else this.vehicles.set(id, null);
    }
  }

  private pageFor({ vehicleId, fromVersion }: HistoryRequest): HistoryPage {
    const all = this.readings.get(vehicleId) ?? [];
    const recent = all
      .slice(fromVersion)
      .filter(({ takenAt }) => takenAt >= this.now() - HISTORY_WINDOW_MS);
    const columns = packReadings(recent.sort((a, b) => a.takenAt - b.takenAt));
    return { vehicleId, fromVersion, toVersion: all.length, columns };
  }
}

function withCurrentName(vehicle: Vehicle, { id, displayName }: Profile): Vehicle {
  const stale = vehicle.members.find(
    (member) => member.userId === id && member.displayName !== displayName,
  );
  if (!stale) return vehicle;
  return {
    ...vehicle,
    members: vehicle.members.map((member) =>
      member === stale ? { ...member, displayName } : member,
    ),
  };
}

function withoutArchivedDeadlines(vehicle: Vehicle): Vehicle {
  const archived = new Set(doneAmong(vehicle.reminders).slice(RECENT_DONE));
  return { ...vehicle, reminders: vehicle.reminders.filter((one) => !archived.has(one)) };
}
