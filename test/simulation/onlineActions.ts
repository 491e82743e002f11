import { ENDPOINTS, type EndpointInput } from '../../src/protocol/endpoints';
import type { OnlineChangeName } from '../../src/protocol/onlineChanges';
import { ROUTE_CASES } from '../cases/allCases';
import type { Stage } from '../cases/stage';
import { oneOf, type Scene } from './scene';

/** The routes that change nothing which another phone sees. */
const LOOK_UPS = ROUTE_CASES.filter(
  ([name]) => ENDPOINTS[name].method === 'GET' || ENDPOINTS[name].url.startsWith('/phone'),
);

/** What a user can do only with a link. Theirs is good meanwhile, so that the outcome is known. */
export function onlineActions({ world, phone, vehicle, choice, kind }: Scene) {
  const { logbook, backend } = world;
  const { id = '', ownerId = '' } = vehicle ?? {};
  const email = oneOf(world.emails, choice)!;

  async function change<Name extends OnlineChangeName>(
    name: Name,
    input: EndpointInput<Name>,
    note?: () => unknown,
  ) {
    phone.storage.changesLeft = Infinity;
    if (vehicle && (await phone.online(() => phone.account.sync.changeOnServer(name, input)))) {
      await note?.();
    }
  }

  return {
    pair() {
      const serial = oneOf(world.serials, choice)!;
      return change(
        'pairSensor',
        { body: { vehicleId: id, serial, kind: 'kit', move: true } },
        () => {
          for (const holder of [id, logbook.vehicleOfSerial.get(serial)]) logbook.unpair(holder);
          logbook.vehicleOfSerial.set(serial, id);
        },
      );
    },
    unpair: () => change('unpairSensor', { params: { id } }, () => logbook.unpair(id)),
    invite: () =>
      change(
        kind % 2 ? 'invite' : 'inviteToMany',
        { params: { id }, body: { email, vehicleIds: [id] } },
        () => logbook.grant(id, email),
      ),
    revokeInvite: () =>
      change('revokeInvites', { body: { email, vehicleIds: [id] } }, () =>
        logbook.withdraw(id, email),
      ),
    removeMember() {
      const userId = world.phones.find((other) => other.email === email)!.replica.state()
        .profile.id;
      // Removing someone whose invite is pending again does nothing, and only the server knows that.
      const stillInvited = () =>
        backend.rows('select from invites where vehicle_id = $1 and email = $2', [id, email]);
      return change('removeMember', { params: { id, userId } }, async () => {
        if ((await stillInvited()).length === 0) logbook.withdraw(id, email);
      });
    },
    nameManager: () =>
      change('nameManager', { body: { email } }, () => logbook.grant(phone.email, email)),
    removeManager: () =>
      change(
        'removeManager',
        { body: { email } },
        () => logbook.manages(email, phone.email) && logbook.withdraw(phone.email, email),
      ),
    acceptFleet: () => change('acceptFleet', { params: { ownerId } }),
    leaveFleet: () =>
      change('leaveFleet', { params: { ownerId }, body: { block: true } }, () => {
        logbook.withdraw(logbook.ownerOf(id)!, phone.email);
        return phone.online(() => phone.account.api('unblockOwner', { params: { ownerId } }));
      }),
    lookSomethingUp() {
      const [name, , input] = oneOf(LOOK_UPS, kind)!;
      return vehicle && phone.online(() => phone.account.api(name, input?.({ id } as Stage) ?? {}));
    },

    endSession: () => phone.online(() => phone.account.api('signOut', {})),
    signOutOthers: () => phone.online(() => phone.client.session.signOutOtherPhones()),
    /** The user heeds the warning of unsent writes. */
    async signOutAndIn() {
      Object.assign(phone.storage, { changesLeft: Infinity, full: false });
      await phone.sync();
      await phone.dismissRefusals();
      const { session } = phone.client;
      await (choice % 2 ? session.signOut() : phone.online(() => session.signOut()));
      await backend.rows('delete from rate_limits');
      await phone.online(() => session.probeLink().then(() => session.requestCode(phone.email)));
      await phone.launch(await backend.codeFor(phone.email));
    },
  };
}
