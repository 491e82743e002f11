import { z } from 'zod';
import { invitationSchema } from '../../domain/records/member';
import { profileSchema, type Profile } from '../../domain/records/profile';
import { vehicleSchema, type Vehicle } from '../../domain/records/vehicle';
import type { SyncReply } from '../../protocol/syncMessages';
import { PROTOCOL } from '../../protocol/versions';
import type { Write } from '../../protocol/write';
import type { AccountStorage } from './accountStorage';

const VEHICLE_FOLDER = 'vehicle/';
const POSITION_KEY = 'position';

const cachedVehicleSchema = z.object({
  vehicle: vehicleSchema,
  /** Writes that it already holds, in case the app dies before they leave the queue. */
  includes: z.array(z.string()),
});
type CachedVehicle = z.infer<typeof cachedVehicleSchema>;

const positionSchema = z.object({
  cursor: z.string().nullable(),
  /** Whose vehicles the phone held at this cursor. The cursor tells of no other owner's losses. */
  ownerIds: z.array(z.string()),
  epoch: z.string().nullable(),
  skewMs: z.number(),
  /** By the server's clock. */
  syncedAt: z.number().nullable(),
  hasSynced: z.boolean(),
  invitations: z.array(invitationSchema).default([]),
  /** The protocol of the app that had to leave records out. A later one fetches them again. */
  skippedBy: z.number().optional(),
  profile: profileSchema,
});
type SyncPosition = z.infer<typeof positionSchema>;

/** The server's state as this phone last heard it. */
export class VehicleCache {
  /** What found no room on disk. The stored cursor stays behind until it does. */
  private readonly unsaved = new Map<string, CachedVehicle>();

  private constructor(
    private readonly storage: AccountStorage,
    readonly vehicles: Map<string, Vehicle>,
    public position: SyncPosition,
  ) {}

  static async load(
    storage: AccountStorage,
    allKeys: readonly string[],
    profile: Profile,
  ): Promise<{ cache: VehicleCache; includedWriteIds: string[] }> {
    const keys = allKeys.filter((key) => key.startsWith(VEHICLE_FOLDER));
    const [stored, { sound, damaged }] = await Promise.all([
      storage.read(POSITION_KEY, positionSchema),
      // Compiled, since the first screen waits while every vehicle is checked.
      storage.readMany(keys, z.compile(cachedVehicleSchema)),
    ]);
    const position = stored ?? {
      cursor: null,
      ownerIds: [],
      epoch: null,
      skewMs: 0,
      syncedAt: null,
      hasSynced: false,
      invitations: [],
      profile,
    };
    if (damaged.length > 0 || (position.skippedBy ?? PROTOCOL) !== PROTOCOL) {
      // The cursor goes first: without one, the next sync brings every vehicle again.
      await storage.remove([POSITION_KEY]);
      await storage.remove(damaged);
      position.cursor = null;
      position.skippedBy = undefined;
    }

    // The app died between a new owner's vehicles and their cursor. They will be sent again.
    const knownOwners = new Set([profile.id, ...position.ownerIds]);
    const strays = [...sound].filter(([, { vehicle }]) => !knownOwners.has(vehicle.ownerId));
    await storage.remove(strays.map(([key]) => key));
    for (const [key] of strays) sound.delete(key);

    const entries = [...sound.values()];
    const vehicles = new Map(entries.map(({ vehicle }) => [vehicle.id, vehicle]));
    return {
      cache: new VehicleCache(storage, vehicles, position),
      includedWriteIds: entries.flatMap(({ includes }) => includes),
    };
  }

  /** The vehicles that a reply to these writes shows the account no longer sees. */
  lostIn({ remaining, vehicles, unreadableIds = [] }: SyncReply, sent: readonly Write[]): string[] {
    const suspects = new Set(sent.flatMap((write) => write.vehicleId ?? []));
    if (remaining) {
      for (const id of this.vehicles.keys()) {
        if (id > remaining.after && id <= remaining.upTo) suspects.add(id);
      }
    }
    const seen = new Set([
      ...(remaining?.ids ?? []),
      ...unreadableIds,
      ...vehicles.map(({ id }) => id),
    ]);
    return [...suspects].filter((id) => !seen.has(id));
  }

  /** Saves the vehicles before the cursor that vouches for them. */
  async absorb(
    reply: SyncReply,
    { sent, lostIds }: { sent: readonly Write[]; lostIds: readonly string[] },
    makeRoom: () => Promise<void>,
  ): Promise<void> {
    await this.replace(reply.vehicles, lostIds);
    const appliedIds = new Set(
      reply.results.flatMap(({ id, status }) => (status === 200 ? id : [])),
    );
    for (const { id, vehicleId } of sent) {
      if (appliedIds.has(id)) this.unsaved.get(VEHICLE_FOLDER + vehicleId)?.includes.push(id);
    }

    const { cursor, epoch, clockSkewMs: skewMs, syncedAt, profile = this.position.profile } = reply;
    const { invitations = this.position.invitations } = reply;
    const hasSynced = this.position.hasSynced || !reply.more;
    const ownerIds = [...new Set(Array.from(this.vehicles.values(), ({ ownerId }) => ownerId))];
    const skippedBy = reply.unreadableIds?.length ? PROTOCOL : this.position.skippedBy;
    this.position = {
      cursor,
      ownerIds,
      epoch,
      skewMs,
      syncedAt,
      hasSynced,
      skippedBy,
      invitations,
      profile,
    };
    if (await this.flush()) return;
    await makeRoom();
    await this.flush();
  }

  /** Stores what the server is known to have done. The cursor stays, so its own word follows. */
  async amend(
    changed: readonly Vehicle[],
    lostIds: readonly string[],
    answeredOwnerId?: string,
  ): Promise<void> {
    const invitations = this.position.invitations.filter(
      ({ ownerId }) => ownerId !== answeredOwnerId,
    );
    this.position = { ...this.position, invitations };
    await this.replace(changed, lostIds);
    await this.flush();
  }

  private async replace(changed: readonly Vehicle[], lostIds: readonly string[]): Promise<void> {
    await this.storage.remove(lostIds.map((id) => VEHICLE_FOLDER + id));
    for (const vehicle of changed) {
      this.vehicles.set(vehicle.id, vehicle);
      this.unsaved.set(VEHICLE_FOLDER + vehicle.id, { vehicle, includes: [] });
    }
    for (const id of lostIds) {
      this.vehicles.delete(id);
      this.unsaved.delete(VEHICLE_FOLDER + id);
    }
  }

  private async flush(): Promise<boolean> {
    if (await this.storage.writeIfRoom([...this.unsaved])) this.unsaved.clear();
    return this.unsaved.size === 0 && this.storage.writeIfRoom([[POSITION_KEY, this.position]]);
  }
}
