import { LIMITS } from '../domain/common/limits';
import { inChunks } from '../domain/common/lists';
import type { Teammate } from '../domain/sharing/people';
import type { EndpointInput, EndpointReply } from '../protocol/endpoints';
import { account } from './clientStore';
import { syncNow } from './syncActions';
import { toastIfFails } from './toastStore';

/** What someone is given: some vehicles as a viewer, or the whole fleet as a manager. */
export type Access = Pick<Teammate, 'role' | 'vehicleIds'>;

/** False if the address had accepted all of it before, and so got no mail. */
export async function grantAccess(email: string, access: Access): Promise<boolean> {
  const { sync } = account();
  if (access.role === 'manager') {
    return (await sync.changeOnServer('nameManager', { body: { email } })).pending > 0;
  }
  const [id, ...others] = access.vehicleIds;
  if (id && others.length === 0) {
    return (await sync.changeOnServer('invite', { params: { id }, body: { email } })).pending > 0;
  }
  let pending = 0;
  for (const vehicleIds of inChunks(access.vehicleIds, LIMITS.vehiclesPerBulkChange)) {
    pending += (await sync.changeOnServer('inviteToMany', { body: { email, vehicleIds } })).pending;
  }
  return pending > 0;
}

export async function withdrawAccess(email: string, access: Access): Promise<void> {
  const { sync } = account();
  if (access.role === 'manager') {
    await sync.changeOnServer('removeManager', { body: { email } });
    return;
  }
  for (const vehicleIds of inChunks(access.vehicleIds, LIMITS.vehiclesPerBulkChange)) {
    await sync.changeOnServer('revokeInvites', { body: { email, vehicleIds } });
  }
}

/** With one's own id, this leaves the vehicle. */
export async function dismissMember(id: string, userId: string): Promise<void> {
  await account().sync.changeOnServer('removeMember', { params: { id, userId } });
}

export async function acceptFleet(ownerId: string): Promise<void> {
  await account().sync.changeOnServer('acceptFleet', { params: { ownerId } });
  toastIfFails(account().phoneProfile.askForNotifications());
}

export async function leaveFleet(
  ownerId: string,
  body: EndpointInput<'leaveFleet'>['body'] = {},
): Promise<void> {
  await account().sync.changeOnServer('leaveFleet', { params: { ownerId }, body });
}

export type BlockedOwner = EndpointReply<'blockedOwners'>['blocked'][number];

export async function fetchBlockedOwners(): Promise<BlockedOwner[]> {
  return (await account().api('blockedOwners', {})).blocked;
}

export async function unblockOwner(ownerId: string): Promise<void> {
  await account().api('unblockOwner', { params: { ownerId } });
  void syncNow();
}
