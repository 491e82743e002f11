import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { roleOf } from '../../../src/domain/access/rights';
import { LIMITS } from '../../../src/domain/common/limits';
import { MINUTE_MS } from '../../../src/domain/common/time';
import { checkSubmission } from '../../../src/protocol/settleWrites';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { freshAddress, HeadlessPhone } from '../../../test/support/headlessPhone';
import {
  freshSerial,
  sampleDeadline,
  sampleReading,
  steadyReadings,
} from '../../../test/support/samples';
import { backendForSuite, rawWrite } from '../../../test/support/serverSuite';
import { inTransaction } from '../database/pool';
import { uploadWrites } from '../sync/uploadWrites';

const backend = await backendForSuite();

const idOf = (phone: HeadlessPhone) => phone.session.profile.id;
const rolesOn = async (phone: HeadlessPhone) => {
  await phone.sync();
  const { vehicles, profile } = phone.replica.state();
  return Array.from(vehicles.values(), (vehicle) => roleOf(vehicle, profile)).sort();
};

describe.each([
  ['the real server', () => backend.phone()],
  ['the in-memory API', HeadlessPhone.signIn.bind(null, createMemoryApi())],
])('%s', (_, newPhone) => {
  async function fleet() {
    const [owner, guest] = [await newPhone(), await newPhone()];
    await owner.submit({ type: 'profile.edit', data: { displayName: 'Depot office' } });
    const vehicleIds = [await owner.addVehicle({ name: 'Secret van' }), await owner.addVehicle()];
    await owner.addReadings(vehicleIds[0], steadyReadings(3));
    await owner.sync();
    return {
      owner,
      guest,
      vehicleIds,
      body: { email: guest.email, vehicleIds },
      params: { ownerId: idOf(owner) },
    };
  }

  test('a manager has present and future vehicles, and keeps nothing once removed', async () => {
    const { owner, guest, vehicleIds, body, params } = await fleet();
    await owner.api('nameManager', { body });
    expect(await rolesOn(guest)).toEqual(['invited', 'invited']);
    expect(guest.replica.state().invitations).toEqual([
      { ...params, ownerName: 'Depot office', vehicleCount: 2, manages: true },
    ]);
    await guest.api('acceptFleet', { params });
    await owner.addVehicle();
    await owner.sync();
    expect(await rolesOn(guest)).toEqual(['manager', 'manager', 'manager']);
    await guest.downloadHistory(vehicleIds[0]);

    await owner.api('removeManager', { body });
    await owner.addVehicle();
    await owner.sync();
    expect(await rolesOn(guest)).toEqual([]);
    expect([...guest.storage.values].join()).not.toMatch(
      new RegExp([...vehicleIds, idOf(owner), owner.email, 'Secret', 'Depot'].join('|')),
    );
  });

  test('a manager neither removes another, nor is taken off one vehicle', async () => {
    const { owner, guest, body, params, vehicleIds } = await fleet();
    const other = { email: freshAddress(), vehicleIds };
    for (const named of [body, other]) await owner.api('nameManager', { body: named });
    await guest.api('acceptFleet', { params });
    await expect(guest.api('revokeInvites', { body: other })).rejects.toMatchObject({
      reason: 'ownerOnly',
    });
    await expect(owner.api('revokeInvites', { body })).rejects.toMatchObject({ reason: 'invalid' });
  });

  test('a viewer who is removed from one of two vehicles loses that one', async () => {
    const { owner, guest, body, params, vehicleIds } = await fleet();
    await owner.api('inviteToMany', { body });
    await guest.api('acceptFleet', { params });
    expect(await rolesOn(guest)).toEqual(['viewer', 'viewer']);
    await owner.api('removeMember', { params: { id: vehicleIds[0], userId: idOf(guest) } });
    expect(await rolesOn(guest)).toEqual(['viewer']);
    await guest.api('leaveFleet', { params, body: {} });
    expect(await rolesOn(guest)).toEqual([]);
  });

  test('declining leaves what was accepted, and a block hides later invites until it is lifted', async () => {
    const { owner, guest, body, params, vehicleIds } = await fleet();
    await owner.api('inviteToMany', { body });
    await guest.sync();
    await guest.submit({
      type: 'reminder.create',
      vehicleId: vehicleIds[0],
      data: sampleDeadline(),
    });
    await guest.sync();
    await guest.api('leaveFleet', { params, body: { only: 'pending', block: true } });
    await owner.api('inviteToMany', { body });
    expect([await rolesOn(guest), guest.replica.state().invitations]).toEqual([['viewer'], []]);

    expect(await guest.api('blockedOwners', {})).toEqual({
      blocked: [{ ...params, ownerName: 'Depot office' }],
    });
    await guest.api('unblockOwner', { params });
    await guest.sync();
    expect(guest.replica.state().invitations).toMatchObject([{ vehicleCount: 1 }]);
    expect(await rolesOn(guest)).toEqual(['invited', 'viewer']);
  });

  async function driverOfOne() {
    const team = await fleet();
    const { owner, guest, body, params, vehicleIds } = team;
    await owner.api('invite', { params: { id: vehicleIds[0] }, body });
    await guest.api('acceptFleet', { params });
    await owner.api('nameManager', { body });
    return team;
  }

  test('a driver who declines to manage keeps their van, and a late Decline changes nothing', async () => {
    const { owner, guest, body, params } = await driverOfOne();
    const decline = () => guest.api('leaveFleet', { params, body: { only: 'pending' } });
    expect(await rolesOn(guest)).toEqual(['invited', 'manager']);
    await decline();
    expect(await rolesOn(guest)).toEqual(['viewer']);

    await owner.api('nameManager', { body });
    await guest.api('acceptFleet', { params });
    await decline();
    expect(await rolesOn(guest)).toEqual(['manager', 'manager']);
  });

  test("a blocked owner's new vehicles stay away, even from a manager", async () => {
    const { owner, guest, body, params } = await driverOfOne();
    await guest.api('leaveFleet', { params, body: { only: 'pending', block: true } });
    await owner.api('nameManager', { body });
    await owner.addVehicle();
    await owner.sync();
    expect(await rolesOn(guest)).toHaveLength(1);
  });

  test("a manager cannot move the fleet's sensor to their own car", async () => {
    const { owner, guest, vehicleIds } = await driverOfOne();
    const sensor = { serial: freshSerial(), kind: 'kit', move: true };
    await owner.api('pairSensor', { body: { ...sensor, vehicleId: vehicleIds[0] } });
    const vehicleId = await guest.addVehicle();
    await guest.sync();
    await expect(guest.api('pairSensor', { body: { ...sensor, vehicleId } })).rejects.toMatchObject(
      { reason: 'sensorTaken' },
    );
  });
});

async function invitedToVan() {
  const [owner, guest] = [await backend.phone(), await backend.phone()];
  const id = await owner.addVehicle();
  await owner.sync();
  const invite = async () =>
    (await owner.api('invite', { params: { id }, body: { email: guest.email } })).pending;
  const mails = async () => {
    await expect
      .poll(() => backend.rows('select from outbox where recipient = $1', [guest.email]))
      .toEqual([]);
    return backend.mailbox.mails.filter(({ to }) => to === guest.email).length;
  };
  expect([await invite(), await mails()]).toEqual([1, 1]);
  return { owner, guest, id, invite, mails, params: { ownerId: idOf(owner) } };
}

test('inviting again mails a pending address, but neither a member nor someone who has blocked', async () => {
  const { guest, invite, mails, params } = await invitedToVan();
  expect([await invite(), await mails()]).toEqual([1, 2]);
  await guest.api('acceptFleet', { params });
  expect([await invite(), await mails()]).toEqual([0, 2]);
  await guest.api('leaveFleet', { params, body: { block: true } });
  expect([await invite(), await mails()]).toEqual([1, 2]);
});

test('a member who is removed gets none of the mail that was waiting', async () => {
  const { owner, guest, id, mails, params } = await invitedToVan();
  await guest.api('acceptFleet', { params });
  await owner.addReadings(id, [sampleReading(backend.now(), { socPct: 10 })]);
  await owner.sync();
  expect(await backend.rows('select kind from outbox where recipient = $1', [guest.email])).toEqual(
    [{ kind: 'alert' }],
  );
  await owner.api('removeMember', { params: { id, userId: idOf(guest) } });
  backend.travel(10 * MINUTE_MS);
  expect(await mails()).toBe(1);
});

test("a stranger's vehicles are listed only up to a limit, and all arrive once accepted", async () => {
  const [stranger, guest] = [await backend.phone(), await backend.phone()];
  const vehicleIds = Array.from({ length: LIMITS.pendingListed.perOwner + 20 }, () => randomUUID());
  await stranger.replica.submit(
    vehicleIds.map((vehicleId) => ({
      type: 'vehicle.create',
      vehicleId,
      data: { name: 'Van', type: 'car' },
    })),
  );
  await stranger.sync();
  await stranger.api('inviteToMany', { body: { email: guest.email, vehicleIds } });
  expect(await rolesOn(guest)).toHaveLength(LIMITS.pendingListed.perOwner);
  expect(guest.replica.state().invitations).toMatchObject([{ vehicleCount: vehicleIds.length }]);
  await stranger.api('nameManager', { body: { email: guest.email } });
  expect(await rolesOn(guest)).toHaveLength(LIMITS.pendingListed.perOwner);
  await guest.api('acceptFleet', { params: { ownerId: idOf(stranger) } });
  expect(await rolesOn(guest)).toEqual(vehicleIds.map(() => 'manager'));
});

test("a vehicle that is added while its manager's new name is being saved gets that name", async () => {
  const { owner, guest, id, params } = await invitedToVan();
  await owner.api('nameManager', { body: { email: guest.email } });
  await guest.api('acceptFleet', { params });
  await owner.submit({ type: 'vehicle.delete', vehicleId: id, data: {} });
  await owner.sync();

  const added = await owner.addVehicle();
  const clock = { now: backend.now(), skewMs: 0 };
  const rename = rawWrite('profile.edit', undefined, { displayName: 'Ada' });
  let synced;
  await inTransaction(backend.context.pool, async (db) => {
    await uploadWrites(db, guest.session.profile, [checkSubmission(rename, clock.now)], clock);
    synced = owner.sync();
    await Promise.race([synced, sleep(300)]);
  });
  await synced;
  await owner.sync();
  expect(owner.replica.vehicle(added).members[1].displayName).toBe('Ada');
});
