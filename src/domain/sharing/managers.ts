import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';
import { acceptInvite, inviteOf, withInvite } from './invites';

/** Someone whom an owner has named for all present and future vehicles. */
export interface Manager {
  email: string;
  /** Null until they have accepted. */
  account: Actor | null;
}

/** A viewer is promoted, and anyone else invited. */
export function withManager(found: Vehicle, { email, account }: Manager): Vehicle {
  if (inviteOf(found, email)?.manages) return found;
  const promoted = withRank(withInvite(found, email), email, true);
  return account ? acceptInvite(promoted, account) : promoted;
}

export function asViewer(vehicle: Vehicle, email: string): Vehicle {
  return inviteOf(vehicle, email)?.manages ? withRank(vehicle, email, undefined) : vehicle;
}

function withRank(vehicle: Vehicle, email: string, manages: true | undefined): Vehicle {
  const rank = <Person extends { email: string | null }>(person: Person): Person =>
    person.email === email ? { ...person, manages } : person;
  return { ...vehicle, members: vehicle.members.map(rank), invites: vehicle.invites.map(rank) };
}
