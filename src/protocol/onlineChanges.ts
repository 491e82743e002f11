import type { Authorship } from '../domain/records/profile';
import type { Vehicle } from '../domain/records/vehicle';
import { pairSensor, unpairSensor } from '../domain/sensor/pairing';
import {
  acceptInvite,
  inviteOf,
  inviteViewer,
  refuseOwnAddress,
  removeMember,
  revokeInvite,
  withoutPerson,
} from '../domain/sharing/invites';
import { asViewer, withManager } from '../domain/sharing/managers';
import type { EndpointInput } from './endpoints';

export type OnlineChangeName =
  | 'pairSensor'
  | 'unpairSensor'
  | 'invite'
  | 'inviteToMany'
  | 'revokeInvites'
  | 'removeMember'
  | 'nameManager'
  | 'removeManager'
  | 'acceptFleet'
  | 'leaveFleet';

interface OnlineScene extends Authorship {
  /** At least those that the change can touch. */
  vehicles: ReadonlyMap<string, Vehicle>;
  /** The sensor that is being paired was last on another vehicle, which only the server knows. */
  usedElsewhere?: boolean;
}

const ONLINE_CHANGES: {
  [Name in OnlineChangeName]: (input: EndpointInput<Name>, scene: OnlineScene) => Vehicle[];
} = {
  pairSensor({ body }, { vehicles, usedElsewhere, actor, at }) {
    const holder = [...vehicles.values()].find(({ sensor }) => sensor?.id === body.serial);
    return pairSensor(
      { target: vehicles.get(body.vehicleId), holder, usedElsewhere },
      body,
      actor,
      at,
    );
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
  nameManager({ body: { email } }, { vehicles, actor }) {
    refuseOwnAddress(actor, email);
    return fleetOf(actor.id, vehicles).map((vehicle) =>
      withManager(vehicle, { email, account: null }),
    );
  },
  removeManager: ({ body: { email } }, { vehicles, actor }) =>
    fleetOf(actor.id, vehicles)
      .filter((vehicle) => inviteOf(vehicle, email)?.manages)
      .map((vehicle) => withoutPerson(vehicle, email)),
  acceptFleet: ({ params }, { vehicles, actor }) =>
    fleetOf(params.ownerId, vehicles).map((vehicle) => acceptInvite(vehicle, actor)),
  leaveFleet({ params, body }, { vehicles, actor: { email } }) {
    const fleet = fleetOf(params.ownerId, vehicles).filter((vehicle) => inviteOf(vehicle, email));
    const goes = (vehicle: Vehicle): boolean =>
      !body.only || inviteOf(vehicle, email)!.state === body.only;
    if (!fleet.some(goes)) return [];
    // A manager has all of a fleet, so whoever keeps only a part of it is a viewer.
    return fleet.map((vehicle) => (goes(vehicle) ? withoutPerson : asViewer)(vehicle, email));
  },
};

function fleetOf(ownerId: string, vehicles: OnlineScene['vehicles']): Vehicle[] {
  return [...vehicles.values()].filter((vehicle) => vehicle.ownerId === ownerId);
}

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

/** The owner whose invitation a call settles, if any. */
export function ownerAnsweredBy({ params }: { params?: unknown }): string | undefined {
  return (params as { ownerId?: string } | undefined)?.ownerId;
}
