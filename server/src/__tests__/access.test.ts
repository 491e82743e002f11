import { describe, expect, test } from 'vitest';
import { pathOf } from '../../../src/data/api/apiClient';
import { ENDPOINTS } from '../../../src/protocol/endpoints';
import { WRITE_SHAPES } from '../../../src/protocol/write';
import { PAGE_CASES, ROUTE_CASES, WRITE_CASES } from '../../../test/cases/allCases';
import type { Circle } from '../../../test/cases/apiCase';
import { stage, type Stage } from '../../../test/cases/stage';
import { freshAddress } from '../../../test/support/headlessPhone';
import { backendForSuite, rawCall, rawWrite } from '../../../test/support/serverSuite';
import { buildApp } from '../app';
import { readServerSettings } from '../settings';
import { loadVehicles } from '../vehicles/loadVehicles';

const backend = await backendForSuite();

const CALLERS = ['owner', 'manager', 'viewer', 'removed', 'stranger', 'nobody'] as const;
const FIRST_OUTSIDE: Record<Circle, number> = {
  owner: 1,
  managers: 2,
  members: 3,
  signedIn: 5,
  anyone: 6,
};

const statusesFor = (circle: Circle, status = 200) =>
  CALLERS.map((caller, place) =>
    place < FIRST_OUTSIDE[circle] ? status : caller === 'nobody' ? 401 : 403,
  );

/** Makes the call as each caller. Outsiders must see nothing, and refused callers change nothing. */
async function statusesOf(
  call: (stage: Stage, token?: string) => Promise<{ status: number; body: unknown }>,
) {
  return Promise.all(
    CALLERS.map(async (caller) => {
      const staged = await stage(backend);
      const stored = () => loadVehicles(backend.context.pool, [staged.id]);
      const before = await stored();
      const { status, body } = await call(staged, staged.phones[caller]?.session.token);

      const outsider = CALLERS.indexOf(caller) >= FIRST_OUTSIDE.members;
      if (outsider) expect(JSON.stringify(body)).not.toMatch(new RegExp(`Secret van|${staged.id}`));
      if (outsider || caller === 'viewer') {
        expect(JSON.stringify(body)).not.toContain(staged.phones.owner.email);
      }
      if (outsider || status !== 200) expect(await stored()).toEqual(before);
      return status;
    }),
  );
}

describe('as owner, manager, viewer, removed member, stranger and nobody', () => {
  test.for(ROUTE_CASES)('%s is for %s', async ([name, circle, input, status]) => {
    const call = (staged: Stage, token?: string) => {
      const given = input?.(staged) ?? {};
      return rawCall(backend, `${ENDPOINTS[name].method} ${pathOf(ENDPOINTS[name], given)}`, {
        token,
        ...given,
      });
    };
    expect(await statusesOf(call)).toEqual(statusesFor(circle, status));
  });

  test.for(PAGE_CASES)('%s is for %s', async ([route, circle, status]) => {
    const call = (staged: Stage, token?: string) =>
      rawCall(backend, route.replace(':id', staged.id), { token });
    expect(await statusesOf(call)).toEqual(statusesFor(circle, status));
  });

  test.for(WRITE_CASES)('%s is for %s', async ([type, circle, data, allowed]) => {
    const call = async (staged: Stage, token?: string) => {
      const { status, body } = await rawCall(backend, 'POST /sync', {
        token,
        body: { writes: [rawWrite(type, staged.id, data?.(staged) ?? {})] },
      });
      return { status: body.results?.[0].status ?? status, body };
    };
    expect(await statusesOf(call)).toEqual(statusesFor(circle, allowed));
  });
});

test('every route and every write type has a row', async () => {
  const app = await buildApp(backend.context, readServerSettings(backend.environment));
  await app.ready();
  const parents: string[] = [];
  const served = [
    ...app.printRoutes({ commonPrefix: false }).matchAll(/^(.*)── (\S+) \((.+)\)/gm),
  ].flatMap(([, indent, part, methods]) => {
    parents.splice(Math.floor(indent.length / 4), Infinity, part);
    return methods.split(', ').map((method) => `${method} ${parents.join('')}`);
  });

  expect(
    new Set([
      ...ROUTE_CASES.map(([name]) => `${ENDPOINTS[name].method} ${ENDPOINTS[name].url}`),
      ...PAGE_CASES.map(([route]) => route.split('?')[0]),
    ]),
  ).toEqual(new Set(served.filter((route) => !/^(HEAD|OPTIONS)/.test(route))));
  expect(new Set(WRITE_CASES.map(([type]) => type))).toEqual(new Set(Object.keys(WRITE_SHAPES)));
});

test("borrowed ids do nothing from a stranger's own vehicle either", async () => {
  const { id, serial, ownersDeadline, phones } = await stage(backend);
  const before = await loadVehicles(backend.context.pool, [id]);
  const vehicleId = await phones.stranger.addVehicle();
  await phones.stranger.submit(
    { type: 'reminder.create', vehicleId, data: ownersDeadline },
    { type: 'reminder.complete', vehicleId, data: ownersDeadline },
  );
  await phones.stranger.sync();

  const { api } = phones.stranger;
  await expect(
    api('pairSensor', { body: { vehicleId, serial, kind: 'kit', move: true } }),
  ).rejects.toMatchObject({ reason: 'sensorTaken' });
  await expect(
    api('inviteToMany', { body: { email: freshAddress(), vehicleIds: [vehicleId, id] } }),
  ).rejects.toMatchObject({ reason: 'noAccess' });
  expect(await loadVehicles(backend.context.pool, [id])).toEqual(before);
  expect(await backend.rows('select from invites where vehicle_id = $1', [vehicleId])).toEqual([]);
});
