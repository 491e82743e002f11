import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../src/domain/common/time';
import { PAGE_SCALE, pageSizes, type SyncReply } from '../../../src/protocol/syncMessages';
import type { HeadlessPhone } from '../../../test/support/headlessPhone';
import { steadyReadings } from '../../../test/support/samples';
import { backendForSuite } from '../../../test/support/serverSuite';

const backend = await backendForSuite();
const SMALLEST = pageSizes(PAGE_SCALE.min);

/** A phone that asks for the smallest pages, and does something after each. */
function pagingPhone(email: string | undefined, afterPage: (reply: SyncReply) => unknown) {
  return backend.phone(email, {
    async fetch(url, init) {
      const response = await fetch(url, {
        ...init,
        body: JSON.stringify({ ...JSON.parse(String(init.body)), pageScale: PAGE_SCALE.min }),
      });
      await afterPage(await response.clone().json());
      return response;
    },
  });
}

async function ownerOf(count: number) {
  const owner = await backend.phone();
  const ids = Array.from({ length: count }, () => randomUUID());
  await owner.replica.submit(
    ids.map((vehicleId) => ({
      type: 'vehicle.create',
      vehicleId,
      data: { name: 'Van', type: 'car' },
    })),
  );
  await owner.sync();
  return { owner, ids };
}

const namesOn = (...phones: HeadlessPhone[]) =>
  new Map(
    phones.flatMap(({ replica }) =>
      [...replica.state().vehicles].map(([id, { name }]) => [id, name]),
    ),
  );

test('a viewer of two fleets misses nothing that changes between the pages of a sync', async () => {
  const fleets = [await ownerOf(100), await ownerOf(64)];
  let changesLeft = 30;
  const viewer = await pagingPhone(undefined, async ({ vehicles, remaining }) => {
    expect(JSON.stringify(vehicles.slice(1)).length).toBeLessThanOrEqual(SMALLEST.vehicleBytes);
    expect(remaining?.ids.length ?? 0).toBeLessThanOrEqual(SMALLEST.ids);
    if (changesLeft-- <= 0) return;
    const { owner, ids } = fleets[changesLeft % 2];
    await owner.submit(
      { type: 'vehicle.delete', vehicleId: ids.pop()!, data: {} },
      {
        type: 'vehicle.edit',
        vehicleId: ids[changesLeft],
        data: { name: `Changed ${changesLeft}` },
      },
    );
    await owner.sync();
  });
  for (const { owner, ids } of fleets) {
    await owner.api('inviteToMany', { body: { email: viewer.email, vehicleIds: ids } });
  }

  while (changesLeft >= 0) await viewer.sync();
  expect(namesOn(viewer)).toEqual(namesOn(...fleets.map(({ owner }) => owner)));
  expect(namesOn(viewer).size).toBe(134);
});

test('a phone that died between a shared vehicle and its cursor still loses that vehicle', async () => {
  const [{ owner, ids }, viewer] = [await ownerOf(1), await backend.phone()];
  const invite = { body: { email: viewer.email, vehicleIds: ids } };
  await viewer.sync();
  await owner.api('inviteToMany', invite);
  viewer.storage.changesLeft = 1;
  await viewer.sync();
  expect(viewer.storage.killed).toBe(true);

  await owner.api('revokeInvites', invite);
  const relaunched = await viewer.relaunch();
  await relaunched.sync();
  expect([...viewer.storage.values.keys()].join()).not.toContain(ids[0]);
});

test('history comes in pages, and years before the window cost none', async () => {
  const { owner, ids } = await ownerOf(1);
  const recent = steadyReadings(1500);
  await owner.addReadings(ids[0], [...steadyReadings(5000, Date.now() - 400 * DAY_MS), ...recent]);
  await owner.sync();

  const pages: number[] = [];
  const second = await pagingPhone(owner.email, ({ history }) =>
    pages.push(...history.map(({ columns }) => columns.stepMs.length)),
  );
  expect(await second.downloadHistory(ids[0])).toEqual(recent);
  expect(pages).toEqual([545, SMALLEST.readings, 330]);
});
