import { HeadlessPhone } from '../../test/support/headlessPhone';
import type { LocalBackend } from '../run/localBackend';
import { DEPOT } from './demoAccounts';

const VEHICLES_A_DRIVER = 2;

async function giveName(phone: HeadlessPhone, displayName: string): Promise<void> {
  await phone.submit({ type: 'profile.edit', data: { displayName } });
  await phone.sync();
}

/** Gives the large demo fleet its deputy and drivers, unless its owner has a name and so has had them. */
export async function seedDepotTeam(backend: LocalBackend): Promise<void> {
  const named = `select from accounts where email = $1 and display_name <> ''`;
  if ((await backend.context.pool.query(named, [DEPOT.owner])).rowCount) return;

  const owner = await HeadlessPhone.signIn(backend, DEPOT.owner);
  await owner.sync();
  async function join(email: string, displayName: string): Promise<void> {
    const phone = await HeadlessPhone.signIn(backend, email);
    await giveName(phone, displayName);
    await phone.api('acceptFleet', { params: { ownerId: owner.session.profile.id } });
    await phone.client.session.signOut();
  }

  await owner.api('nameManager', { body: { email: DEPOT.deputy } });
  await join(DEPOT.deputy, 'Deputy');
  const ids = [...owner.replica.state().vehicles.values()]
    .sort((a, b) => a.plate.localeCompare(b.plate))
    .map(({ id }) => id);
  for (const [place, email] of DEPOT.drivers.entries()) {
    await owner.api('inviteToMany', {
      body: { email, vehicleIds: ids.splice(0, VEHICLES_A_DRIVER) },
    });
    if (email !== DEPOT.drivers.at(-1)) await join(email, `Driver ${place + 1}`);
  }
  // Last, so that a run that was cut short is repeated.
  await giveName(owner, 'Fleet office');
  await owner.client.session.signOut();
}
