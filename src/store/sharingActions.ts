import { LIMITS } from '../domain/common/limits';
import { inChunks } from '../domain/common/lists';
import { changeOnServer } from './syncActions';

async function changeInvites(
  name: 'inviteToMany' | 'revokeInvites',
  ids: readonly string[],
  email: string,
): Promise<void> {
  for (const vehicleIds of inChunks(ids, LIMITS.vehiclesPerBulkChange)) {
    await changeOnServer(name, { body: { email, vehicleIds } });
  }
}

export function shareVehicles(ids: readonly string[], email: string): Promise<void> {
  if (ids.length === 1) {
    return changeOnServer('invite', { params: { id: ids[0]! }, body: { email } });
  }
  return changeInvites('inviteToMany', ids, email);
}

export function stopSharing(ids: readonly string[], email: string): Promise<void> {
  return changeInvites('revokeInvites', ids, email);
}

/** With one's own id, this leaves the vehicle. */
export function dismissMember(id: string, userId: string): Promise<void> {
  return changeOnServer('removeMember', { params: { id, userId } });
}
