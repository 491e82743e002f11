import type { Profile } from '../../domain/records/profile';
import type { Vehicle } from '../../domain/records/vehicle';
import { isInRange, type SyncReply } from '../../protocol/syncMessages';
import { PROTOCOL } from '../../protocol/versions';
import { vehicleIdsIn, type Write } from '../../protocol/write';
import type { AccountStorage } from './accountStorage';
import { SCHEMA_DIGEST, storedVehicleSchema, type CachedVehicle } from './cachedVehicle';
import { StoredPeople } from './storedPeople';
import { firstPosition, positionAfter, positionSchema, type SyncPosition } from './syncPosition';

const VEHICLE_FOLDER = 'vehicle/';
const POSITION_KEY = 'position';

/** The server's state as this phone last heard it. */
export class VehicleCache {
  /** What found no room on disk. The stored cursor stays behind until it does. */
  private readonly unsaved = new Map<string, CachedVehicle>();
  private someoneMayHaveLeft = false;

  private constructor(
    private readonly storage: AccountStorage,
    private readonly people: StoredPeople,
    readonly vehicles: Map<string, Vehicle>,
    public position: SyncPosition,
  ) {}

  static async load(
    storage: AccountStorage,
    allKeys: readonly string[],
    profile: Profile,
  ): Promise<{ cache: VehicleCache; includedWriteIds: string[] }> {
    const keys = allKeys.filter((key) => key.startsWith(VEHICLE_FOLDER));
    const [stored, people, { sound, damaged }] = await Promise.all([
      storage.read(POSITION_KEY, positionSchema),
      StoredPeople.load(storage, allKeys),
      storage.readMany(keys, storedVehicleSchema),
    ]);
    const position = stored ?? firstPosition(profile);
    const knownOwners = new Set([profile.id, ...position.ownerIds]);
    const vehicles = new Map<string, Vehicle>();
    const includedWriteIds: string[] = [];
    const strays: string[] = [];
    for (const [key, { vehicle, people: numbers, includes }] of sound) {
      const lists = numbers && people.peopleOf(numbers);
      if (lists === null) damaged.push(key);
      // The app died between a new owner's vehicles and their cursor. They will be sent again.
      else if (!knownOwners.has(vehicle.ownerId)) strays.push(key);
      else vehicles.set(vehicle.id, Object.assign(vehicle, lists));
      includedWriteIds.push(...includes);
    }

    if (damaged.length > 0 || (position.skipped?.protocol ?? PROTOCOL) !== PROTOCOL) {
      // The cursor goes first: without one, the next sync brings every vehicle again.
      Object.assign(position, { cursor: null, skipped: undefined });
      if (stored) await storage.write([[POSITION_KEY, position]]);
    }
    await storage.remove([...damaged, ...strays]);
    await people.keepOnlyThoseOn(vehicles.values());
    return { cache: new VehicleCache(storage, people, vehicles, position), includedWriteIds };
  }

  asView(): { profile: Profile; vehicles: Map<string, Vehicle> } {
    return { profile: this.position.profile, vehicles: this.vehicles };
  }

  /** The vehicles that a reply to these writes shows the account no longer sees. */
  lostIn({ remaining, vehicles, unreadableIds = [] }: SyncReply, sent: readonly Write[]): string[] {
    const suspects = new Set(vehicleIdsIn(sent));
    if (remaining) {
      for (const id of this.vehicles.keys()) {
        if (isInRange(id, remaining)) suspects.add(id);
      }
    }
    const seen = new Set([
      ...(remaining?.ids ?? []),
      ...unreadableIds,
      ...vehicles.map(({ id }) => id),
    ]);
    return [...suspects].filter((id) => !seen.has(id));
  }

  /** The vehicles whose history has shrunk, which only a restored database explains. */
  setBackIn({ vehicles }: SyncReply): string[] {
    return vehicles.flatMap(({ id, historyVersion }) =>
      historyVersion < (this.vehicles.get(id)?.historyVersion ?? 0) ? id : [],
    );
  }

  /** Saves the vehicles before the cursor that vouches for them. */
  async absorb(
    reply: SyncReply,
    { sent, lostIds }: { sent: readonly Write[]; lostIds: readonly string[] },
    makeRoom: () => Promise<void>,
  ): Promise<void> {
    // A part of one that the phone never could read is of no use either.
    const whole = reply.vehicles
      .map((vehicle) => ({ ...this.vehicles.get(vehicle.id), ...vehicle }))
      .filter((vehicle): vehicle is Vehicle => vehicle.members !== undefined);
    await this.replace(whole, lostIds);
    const appliedIds = new Set(
      reply.results.flatMap(({ id, status }) => (status === 200 ? id : [])),
    );
    for (const { id, vehicleId } of sent) {
      if (appliedIds.has(id)) this.unsaved.get(VEHICLE_FOLDER + vehicleId)?.includes.push(id);
    }

    const ownerIds = new Set(lostIds.length > 0 ? [] : this.position.ownerIds);
    for (const { ownerId } of lostIds.length > 0 ? this.vehicles.values() : whole) {
      ownerIds.add(ownerId);
    }
    this.position = positionAfter(this.position, reply, [...ownerIds]);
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
      const { id, invites } = vehicle;
      this.someoneMayHaveLeft ||= (this.vehicles.get(id)?.invites ?? invites) !== invites;
      const people = invites.length > 0 ? this.people.numbersOf(vehicle) : undefined;
      this.vehicles.set(id, people ? { ...vehicle, ...this.people.peopleOf(people) } : vehicle);
      this.unsaved.set(VEHICLE_FOLDER + id, {
        vehicle: people ? { ...vehicle, members: [], invites: [] } : vehicle,
        people,
        includes: [],
        schema: SCHEMA_DIGEST,
      });
    }
    for (const id of lostIds) {
      this.someoneMayHaveLeft = true;
      this.vehicles.delete(id);
      this.unsaved.delete(VEHICLE_FOLDER + id);
    }
  }

  private async flush(): Promise<boolean> {
    if (!(await this.people.save()) || !(await this.storage.writeIfRoom([...this.unsaved]))) {
      return false;
    }
    this.unsaved.clear();
    if (this.someoneMayHaveLeft) await this.people.keepOnlyThoseOn(this.vehicles.values());
    this.someoneMayHaveLeft = false;
    return this.storage.writeIfRoom([[POSITION_KEY, this.position]]);
  }
}
