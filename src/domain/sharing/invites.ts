import { requireRight, roleOf } from '../access/rights';
import { alertWithout } from '../alerts/alertNotes';
import { derivedId } from '../common/fields';
import { LIMITS } from '../common/limits';
import { Refusal } from '../common/refusal';
import type { Invite, Member } from '../records/member';
import type { Actor } from '../records/profile';
import type { Vehicle } from '../records/vehicle';

/** An address that is invited or a member already leaves the vehicle as it is. */
export function inviteViewer(found: Vehicle | undefined, actor: Actor, email: string): Vehicle {
  const vehicle = requireRight(actor, 'share', found);
  refuseOwnAddress(actor, email);
  return withInvite(vehicle, email);
}

export function refuseOwnAddress(actor: Actor, email: string): void {
  if (email === actor.email) throw new Refusal('ownAddress', 'That is your own address');
}

export function inviteOf(vehicle: Vehicle, email: string): Invite | undefined {
  return vehicle.invites.find((invite) => invite.email === email);
}

export function withInvite(vehicle: Vehicle, email: string): Vehicle {
  if (inviteOf(vehicle, email) || vehicle.members[0]?.email === email) return vehicle;
  if (vehicle.invites.length >= LIMITS.peoplePerVehicle) {
    throw new Refusal('limitReached', `A vehicle has at most ${LIMITS.peoplePerVehicle} viewers`);
  }
  const invite: Invite = {
    id: derivedId(vehicle.id, email),
    email,
    role: 'viewer',
    state: 'pending',
  };
  return { ...vehicle, invites: [...vehicle.invites, invite] };
}

export function acceptInvite(vehicle: Vehicle, actor: Actor): Vehicle {
  if (roleOf(vehicle, actor) !== 'invited') return vehicle;
  const { manages } = inviteOf(vehicle, actor.email)!;
  return {
    ...vehicle,
    members: [...vehicle.members, { ...asMember(actor, 'viewer'), ...(manages && { manages }) }],
    invites: vehicle.invites.map((invite) =>
      invite.email === actor.email ? { ...invite, state: 'accepted' } : invite,
    ),
  };
}

export function revokeInvite(found: Vehicle | undefined, actor: Actor, email: string): Vehicle {
  return withoutViewer(requireRight(actor, 'share', found), actor, email);
}

/** Removes a viewer, who may be the one that asks. */
export function removeMember(found: Vehicle | undefined, actor: Actor, userId: string): Vehicle {
  const leaving = userId === actor.id;
  const vehicle = requireRight(actor, leaving ? 'see' : 'share', found);
  const member = vehicle.members.find((candidate) => candidate.userId === userId);
  if (member?.role === 'owner') throw new Refusal('invalid', 'The owner cannot leave a vehicle');
  const email = leaving ? actor.email : member?.email;
  return email ? withoutViewer(vehicle, actor, email) : vehicle;
}

/** What is left of someone else's vehicle once this account is deleted. */
export function forgetPerson(vehicle: Vehicle, person: Actor): Vehicle {
  return {
    ...withoutPerson(vehicle, person.email),
    alerts: vehicle.alerts.map((alert) => alertWithout(person.id, alert)),
    reminders: vehicle.reminders.map((deadline) =>
      deadline.createdBy === person.id ? { ...deadline, createdBy: null } : deadline,
    ),
  };
}

export function asMember({ id, displayName, email }: Actor, role: Member['role']): Member {
  return { userId: id, displayName, email, role };
}

/** A revoked invite leaves the vehicle, so that the address stops travelling to phones. */
export function withoutPerson(vehicle: Vehicle, email: string): Vehicle {
  if (!inviteOf(vehicle, email)) return vehicle;
  return {
    ...vehicle,
    members: vehicle.members.filter((member) => member.email !== email),
    invites: vehicle.invites.filter((invite) => invite.email !== email),
  };
}

function withoutViewer(vehicle: Vehicle, actor: Actor, email: string): Vehicle {
  if (!inviteOf(vehicle, email)?.manages) return withoutPerson(vehicle, email);
  requireRight(actor, 'nameManagers', vehicle);
  throw new Refusal('invalid', 'A manager has all of a fleet, or none of it');
}
