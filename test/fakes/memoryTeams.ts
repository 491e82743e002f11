import type { Invitation } from '../../src/domain/records/member';
import type { Actor } from '../../src/domain/records/profile';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { inviteOf } from '../../src/domain/sharing/invites';
import type { Manager } from '../../src/domain/sharing/managers';

/** What the server knows of teams beside the vehicles' own invites. */
export class MemoryTeams {
  managers: (Manager & { ownerId: string })[] = [];
  blocks: { email: string; ownerId: string; ownerName: string }[] = [];

  dropManager(ownerId: string, email: string): void {
    this.managers = this.managers.filter((one) => one.ownerId !== ownerId || one.email !== email);
  }

  noteAccepted({ ownerId, members }: Vehicle): void {
    for (const manager of this.managers.filter((one) => one.ownerId === ownerId)) {
      const member = members.find(({ email }) => email === manager.email);
      if (member && !this.isBlocked(ownerId, manager.email)) {
        manager.account = { ...member, id: member.userId, email: manager.email };
      }
    }
  }

  hides(vehicle: Vehicle, { email }: Actor): boolean {
    return this.isBlocked(vehicle.ownerId, email) && inviteOf(vehicle, email)?.state === 'pending';
  }

  private isBlocked(ownerId: string, email: string): boolean {
    return this.blocks.some((one) => one.email === email && one.ownerId === ownerId);
  }
}

export function invitationsIn(visible: readonly Vehicle[], { email }: Actor): Invitation[] {
  const found = new Map<string, Invitation>();
  for (const vehicle of visible) {
    const { ownerId, members } = vehicle;
    const { state, manages = false } = inviteOf(vehicle, email) ?? {};
    if (state !== 'pending') continue;
    const vehicleCount = (found.get(ownerId)?.vehicleCount ?? 0) + 1;
    found.set(ownerId, { ownerId, ownerName: members[0]!.displayName, vehicleCount, manages });
  }
  return [...found.values()];
}
