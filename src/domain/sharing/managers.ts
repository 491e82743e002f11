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
  const vehicle = withInvite(found, email);
  const promote = <Person extends { email: string | null }>(person: Person): Person =>
    person.email === email ? { ...person, manages: true } : person;
  const promoted = {
    ...vehicle,
    members: vehicle.members.map(promote),
    invites: vehicle.invites.map(promote),
  };
  return account ? acceptInvite(promoted, account) : promoted;
}
