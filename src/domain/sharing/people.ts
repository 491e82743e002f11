import { may, roleOf, roleOfMember, type Role } from '../access/rights';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

export interface Teammate {
  email: string;
  /** Empty until they have accepted and given one. */
  displayName: string;
  role: Exclude<Role, 'invited'>;
  vehicleIds: string[];
  /** Those of their vehicles whose invite they have not accepted. */
  pendingIds: string[];
  /** A manager sees the other managers, but only the owner changes them. */
  changeable: boolean;
}

/** Everyone else with access to the vehicles that the actor may share: managers, then by name. */
export function teammatesOn(vehicles: Iterable<Vehicle>, actor: Actor): Teammate[] {
  const found = new Map<string, Teammate>();
  const names = new Map<string | null, string>();
  for (const vehicle of vehicles) {
    if (!may(actor, 'share', vehicle)) continue;
    const namesManagers = may(actor, 'nameManagers', vehicle);
    for (const { email, displayName } of vehicle.members) names.set(email, displayName);
    for (const invite of vehicle.invites) {
      const { email, manages, state } = invite;
      if (email === actor.email) continue;
      const kind = { role: roleOfMember(invite), changeable: !manages || namesManagers };
      const key = teammateKeyOf({ email, ...kind });
      const teammate = found.get(key) ?? {
        email,
        displayName: '',
        ...kind,
        vehicleIds: [],
        pendingIds: [],
      };
      teammate.vehicleIds.push(vehicle.id);
      if (state === 'pending') teammate.pendingIds.push(vehicle.id);
      found.set(key, teammate);
    }
  }
  const orderOf = ({ role, displayName, email }: Teammate): string =>
    role + (displayName || email).toLowerCase();
  return Array.from(found.values(), (teammate) => ({
    ...teammate,
    displayName: names.get(teammate.email) ?? '',
  })).sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/** One person can manage one fleet and view another. */
export function teammateKeyOf({
  email,
  role,
  changeable,
}: Pick<Teammate, 'email' | 'role' | 'changeable'>): string {
  return `${email}/${role}/${changeable}`;
}

export interface SharedFleet {
  ownerId: string;
  ownerName: string;
  role: 'manager' | 'viewer';
  vehicleCount: number;
}

/** The other owners whose vehicles the actor has accepted. */
export function fleetsSharedWith(vehicles: Iterable<Vehicle>, actor: Actor): SharedFleet[] {
  const fleets = new Map<string, SharedFleet>();
  for (const vehicle of vehicles) {
    const role = roleOf(vehicle, actor);
    if (role !== 'manager' && role !== 'viewer') continue;
    const { ownerId, members } = vehicle;
    const vehicleCount = (fleets.get(ownerId)?.vehicleCount ?? 0) + 1;
    fleets.set(ownerId, { ownerId, ownerName: members[0]!.displayName, role, vehicleCount });
  }
  return [...fleets.values()];
}
