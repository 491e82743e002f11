import type { Actor } from '../account/profile';
import { Refusal } from '../common/refusal';
import type { Reminder } from '../reminders/reminder';
import type { Vehicle } from '../vehicle/vehicle';
import type { Invite } from './member';

type Person = Pick<Actor, 'id' | 'email'>;

/** `invited` sees the vehicle, but has not opened it yet. */
export type Role = 'owner' | 'viewer' | 'invited';

export function pendingInvitesOf(vehicle: Vehicle): Invite[] {
  return vehicle.invites.filter((invite) => invite.state === 'pending');
}

export function roleOf(vehicle: Vehicle, person: Person): Role | null {
  const member = vehicle.members.find(({ userId }) => userId === person.id);
  if (member) return member.role;
  return pendingInvitesOf(vehicle).some(({ email }) => email === person.email) ? 'invited' : null;
}

export function requireAccess(vehicle: Vehicle | null | undefined, person: Person): Vehicle {
  if (vehicle && roleOf(vehicle, person)) return vehicle;
  throw new Refusal('noAccess', 'This vehicle was deleted, or is not shared with you');
}

export function requireOwner(vehicle: Vehicle | null | undefined, person: Person): Vehicle {
  const visible = requireAccess(vehicle, person);
  if (visible.ownerId === person.id) return visible;
  throw new Refusal('ownerOnly', "Only the vehicle's owner can do this");
}

export function mayEditReminder(ownerId: string, reminder: Reminder, userId: string): boolean {
  return ownerId === userId || reminder.createdBy === userId;
}

/** What of a vehicle this person is sent: only the owner learns other people's addresses. */
export function vehicleAsSeenBy(vehicle: Vehicle, person: Person): Vehicle {
  if (vehicle.ownerId === person.id) return vehicle;
  return {
    ...vehicle,
    // Anyone can invite anyone, so an invite that nobody opened must not fill a phone.
    reminders: roleOf(vehicle, person) === 'invited' ? [] : vehicle.reminders,
    members: vehicle.members.map((member) => ({ ...member, email: null })),
    invites: vehicle.invites.filter(({ email }) => email === person.email),
  };
}
