import { LIMITS } from '../domain/common/limits';
import { inChunks } from '../domain/common/lists';
import { account } from './clientStore';

async function changeInvites(
  name: 'inviteToMany' | 'revokeInvites',
  ids: readonly string[],
  email: string,
): Promise<void> {
  for (const vehicleIds of inChunks(ids, LIMITS.vehiclesPerBulkChange)) {
    await account().sync.changeOnServer(name, { body: { email, vehicleIds } });
  }
}

export async function shareVehicles(ids: readonly string[], email: string): Promise<void> {
  if (ids.length === 1) {
    await account().sync.changeOnServer('invite', { params: { id: ids[0]! }, body: { email } });
  } else {
    await changeInvites('inviteToMany', ids, email);
  }
}

export function stopSharing(ids: readonly string[], email: string): Promise<void> {
  return changeInvites('revokeInvites', ids, email);
}

/** With one's own id, this leaves the vehicle. */
export async function dismissMember(id: string, userId: string): Promise<void> {
  await account().sync.changeOnServer('removeMember', { params: { id, userId } });
}
