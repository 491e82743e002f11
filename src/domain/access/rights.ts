import { Refusal } from '../common/refusal';
import type { Deadline } from '../records/deadline';
import type { Member } from '../records/member';
import type { Actor } from '../records/profile';
import { pendingInvitesOf, type Vehicle } from '../records/vehicle';

type Person = Pick<Actor, 'id' | 'email'>;

/** `invited` sees the vehicle, but has not accepted it yet. */
export type Role = 'owner' | 'manager' | 'viewer' | 'invited';

const OWNER: readonly Role[] = ['owner'];
const MANAGERS: readonly Role[] = [...OWNER, 'manager'];
const MEMBERS: readonly Role[] = [...MANAGERS, 'viewer'];
const EVERYONE: readonly Role[] = [...MEMBERS, 'invited'];

/** What each role may do. Rules, routes and screens all ask this table. */
const RIGHTS = {
  see: EVERYONE,
  takeReadings: EVERYONE,
  acknowledge: EVERYONE,
  addDeadlines: EVERYONE,
  /** Anyone can invite anyone, so an unanswered invite must neither fill a phone nor make it ring. */
  seeDeadlines: MEMBERS,
  seeMembers: MEMBERS,
  beNotified: MEMBERS,
  /** A reading accepts an invite, which one that nobody asked for must not. */
  readUnasked: MEMBERS,
  changeAnyDeadline: MANAGERS,
  editVehicle: MANAGERS,
  pairSensor: MANAGERS,
  share: MANAGERS,
  seeAddresses: MANAGERS,
  deleteVehicle: OWNER,
  nameManagers: OWNER,
  /** A manager leaves the whole fleet instead. */
  leaveVehicle: ['viewer', 'invited'] as readonly Role[],
};

export type Right = keyof typeof RIGHTS;

export function roleOfMember({
  role,
  manages,
}: Pick<Member, 'role' | 'manages'>): Exclude<Role, 'invited'> {
  return manages ? 'manager' : role;
}

export function roleOf(vehicle: Vehicle, person: Person): Role | null {
  const member = vehicle.members.find(({ userId }) => userId === person.id);
  if (member) return roleOfMember(member);
  return pendingInvitesOf(vehicle).some(({ email }) => email === person.email) ? 'invited' : null;
}

export function may(person: Person, right: Right, vehicle: Vehicle | null | undefined): boolean {
  const role = vehicle ? roleOf(vehicle, person) : null;
  return role !== null && RIGHTS[right].includes(role);
}

/** Throws a Refusal, in which a vehicle that is gone and a stranger's look alike. */
export function requireRight(
  person: Person,
  right: Right,
  vehicle: Vehicle | null | undefined,
): Vehicle {
  if (vehicle && may(person, right, vehicle)) return vehicle;
  throw may(person, 'see', vehicle)
    ? new Refusal('ownerOnly', 'Your role on this vehicle does not allow this')
    : new Refusal('noAccess', 'This vehicle was deleted, or is not shared with you');
}

/** Whoever added a deadline may edit and complete it. */
export function rightToChange(deadline: Deadline, person: Pick<Person, 'id'>): Right {
  return deadline.createdBy === person.id ? 'addDeadlines' : 'changeAnyDeadline';
}

/** What of a vehicle this person is sent. */
export function vehicleAsSeenBy(vehicle: Vehicle, person: Person): Vehicle {
  if (may(person, 'seeAddresses', vehicle)) return vehicle;
  return {
    ...vehicle,
    reminders: may(person, 'seeDeadlines', vehicle) ? vehicle.reminders : [],
    members: vehicle.members
      .slice(0, may(person, 'seeMembers', vehicle) ? undefined : 1)
      .map((member) => ({ ...member, email: null })),
    invites: vehicle.invites.filter(({ email }) => email === person.email),
  };
}
