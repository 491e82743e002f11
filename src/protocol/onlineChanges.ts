import type { Authorship } from '../domain/records/profile';
import type { Vehicle } from '../domain/records/vehicle';
import { pairSensor, unpairSensor } from '../domain/sensor/pairing';
import { inviteViewer, removeMember, revokeInvite } from '../domain/sharing/invites';
import type { EndpointInput } from './endpoints';

export type OnlineChangeName =
  'pairSensor' | 'unpairSensor' | 'invite' | 'inviteToMany' | 'revokeInvites' | 'removeMember';

export interface OnlineScene extends Authorship {
  /** At least those that the change can touch. */
  vehicles: ReadonlyMap<string, Vehicle>;
}

const ONLINE_CHANGES: {
  [Name in OnlineChangeName]: (input: EndpointInput<Name>, scene: OnlineScene) => Vehicle[];
} = {
  pairSensor({ body }, { vehicles, actor, at }) {
    const holder = [...vehicles.values()].find(({ sensor }) => sensor?.id === body.serial);
    return pairSensor({ target: vehicles.get(body.vehicleId), holder }, body, actor, at);
  },
  unpairSensor: ({ params }, { vehicles, actor, at }) => [
    unpairSensor(vehicles.get(params.id), actor, at),
  ],
  invite: ({ params, body }, { vehicles, actor }) => [
    inviteViewer(vehicles.get(params.id), actor, body.email),
  ],
  inviteToMany: ({ body }, { vehicles, actor }) =>
    [...new Set(body.vehicleIds)].map((id) => inviteViewer(vehicles.get(id), actor, body.email)),
  revokeInvites: ({ body }, { vehicles, actor }) =>
    [...new Set(body.vehicleIds)].map((id) => revokeInvite(vehicles.get(id), actor, body.email)),
  removeMember: ({ params }, { vehicles, actor }) => [
    removeMember(vehicles.get(params.id), actor, params.userId),
  ],
};

/**
 * The vehicles as a route that needs a connection leaves them, or a thrown Refusal. The server runs
 * it for the truth, and the phone to show that before its next sync.
 */
export function applyOnlineChange<Name extends OnlineChangeName>(
  name: Name,
  input: EndpointInput<Name>,
  scene: OnlineScene,
): Vehicle[] {
  return ONLINE_CHANGES[name](input, scene);
}
