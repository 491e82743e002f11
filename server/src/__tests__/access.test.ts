import { describe, expect, test } from 'vitest';
import { packReadings } from '../../../src/domain/records/readingColumns';
import { WRITE_SHAPES } from '../../../src/protocol/write';
import { freshAddress } from '../../../test/support/headlessPhone';
import { freshSerial, sampleDeadline, sampleReading } from '../../../test/support/samples';
import { backendForSuite, rawCall, rawWrite } from '../../../test/support/serverSuite';
import { buildApp } from '../app';
import { readServerSettings } from '../settings';
import { loadVehicles } from '../vehicles/loadVehicles';

const backend = await backendForSuite();

const CALLERS = ['owner', 'viewer', 'removed', 'stranger', 'nobody'] as const;
type Statuses = [owner: number, viewer: number, removed: number, stranger: number, nobody: number];

const ANYONE: Statuses = [200, 200, 200, 200, 200];
const SIGNED_IN: Statuses = [200, 200, 200, 200, 401];
const MEMBERS: Statuses = [200, 200, 403, 403, 401];
const OWNER: Statuses = [200, 403, 403, 403, 401];

/** One vehicle with all that a vehicle can have. Every caller uses its ids. */
async function stage() {
  const [owner, viewer, removed, stranger, colleague] = await Promise.all(
    CALLERS.map(() => backend.phone()),
  );
  const id = await owner.addVehicle({ name: 'Secret van' });
  const [ownersDeadline, viewersDeadline, serial] = [
    sampleDeadline(),
    sampleDeadline(),
    freshSerial(),
  ];
  await owner.submit({ type: 'reminder.create', vehicleId: id, data: ownersDeadline });
  await owner.addReadings(id, [sampleReading(Date.now() - 600_000, { socPct: 30 })]);
  await owner.sync();
  await owner.api('pairSensor', { body: { vehicleId: id, serial, kind: 'kit' } });
  for (const guest of [viewer, removed, colleague]) {
    await owner.api('invite', { params: { id }, body: { email: guest.email } });
    await guest.sync();
    await guest.submit({ type: 'invite.accept', vehicleId: id, data: {} });
    if (guest === viewer) {
      await guest.submit({ type: 'reminder.create', vehicleId: id, data: viewersDeadline });
    }
    await guest.sync();
  }
  await owner.api('removeMember', { params: { id, userId: removed.session.profile.id } });
  const { cursor } = await owner.replica.nextUpload(0);
  return {
    id,
    serial,
    ownersDeadline,
    viewersDeadline,
    colleague,
    cursor,
    phones: { owner, viewer, removed, stranger, nobody: undefined },
  };
}
type Stage = Awaited<ReturnType<typeof stage>>;

const ROUTES: [route: string, Statuses, body?: (stage: Stage) => unknown][] = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['POST /auth/request', ANYONE, () => ({ email: freshAddress() })],
  [
    'POST /auth/verify',
    [400, 400, 400, 400, 400],
    ({ phones }) => ({ email: phones.owner.email, code: '000000' }),
  ],
  ['DELETE /auth/session', SIGNED_IN],
  ['DELETE /auth/other-sessions', SIGNED_IN],
  ['DELETE /account', SIGNED_IN],
  ['GET /catalog?make=a&model=b&year=2000', SIGNED_IN],
  [
    'POST /sync',
    SIGNED_IN,
    ({ id, cursor }) => ({ cursor, history: [{ vehicleId: id, fromVersion: 0 }] }),
  ],
  ['GET /vehicles/:id/alerts?until=1', MEMBERS],
  [
    'POST /sensors/pair',
    OWNER,
    ({ id, serial }) => ({ vehicleId: id, serial, kind: 'integrated', move: true }),
  ],
  ['DELETE /vehicles/:id/sensor', OWNER],
  ['POST /vehicles/:id/invites', OWNER, () => ({ email: freshAddress() })],
  ['POST /invites', OWNER, ({ id }) => ({ email: freshAddress(), vehicleIds: [id] })],
  [
    'POST /invites/revoke',
    OWNER,
    ({ id, colleague }) => ({ email: colleague.email, vehicleIds: [id] }),
  ],
  ['DELETE /vehicles/:id/members/:userId', OWNER],
];

const WRITES: [type: string, Statuses, data?: (stage: Stage) => unknown][] = [
  ['vehicle.create', [409, 403, 403, 403, 401], () => ({ name: 'Mine now', type: 'car' })],
  ['vehicle.edit', OWNER, () => ({ name: 'Renamed' })],
  ['vehicle.delete', OWNER],
  ['readings.add', MEMBERS, () => packReadings([sampleReading(Date.now())])],
  ['readings.latest', MEMBERS, () => sampleReading(Date.now())],
  ['alert.acknowledge', MEMBERS, () => ({ type: 'lowCharge', seenAt: Date.now() })],
  ['alert.closeDip', MEMBERS, () => ({ type: 'alternatorLow' })],
  ['battery.noCharging', MEMBERS],
  ['battery.replace', OWNER],
  ['reminder.create', MEMBERS, () => sampleDeadline()],
  ['reminder.create', [409, 409, 403, 403, 401], ({ ownersDeadline }) => ownersDeadline],
  ['reminder.edit', OWNER, ({ ownersDeadline }) => ownersDeadline],
  ['reminder.edit', MEMBERS, ({ viewersDeadline }) => viewersDeadline],
  ['reminder.complete', OWNER, ({ ownersDeadline }) => ownersDeadline],
  ['reminder.complete', MEMBERS, ({ viewersDeadline }) => viewersDeadline],
  ['reminder.delete', OWNER, ({ viewersDeadline }) => viewersDeadline],
  ['invite.accept', MEMBERS],
  [
    'profile.edit',
    SIGNED_IN,
    ({ phones }) => ({ ...phones.owner.session.profile, displayName: 'Impostor' }),
  ],
];

/** Makes the call as each caller. Outsiders must see nothing, and refused callers change nothing. */
async function statusesOf(
  call: (stage: Stage, token?: string) => Promise<{ status: number; body: unknown }>,
) {
  return Promise.all(
    CALLERS.map(async (caller) => {
      const staged = await stage();
      const stored = () => loadVehicles(backend.context.pool, [staged.id]);
      const before = await stored();
      const { status, body } = await call(staged, staged.phones[caller]?.session.token);

      const outsider = caller !== 'owner' && caller !== 'viewer';
      if (outsider) expect(JSON.stringify(body)).not.toMatch(new RegExp(`Secret van|${staged.id}`));
      if (caller !== 'owner') expect(JSON.stringify(body)).not.toContain(staged.phones.owner.email);
      if (outsider || status !== 200) expect(await stored()).toEqual(before);
      return status;
    }),
  );
}

describe('as owner, viewer, removed member, stranger and nobody', () => {
  test.for(ROUTES)('%s answers %j', async ([route, statuses, body]) => {
    const call = (staged: Stage, token?: string) =>
      rawCall(
        backend,
        route.replace(':id', staged.id).replace(':userId', staged.colleague.session.profile.id),
        { token, body: body?.(staged) },
      );
    expect(await statusesOf(call)).toEqual(statuses);
  });

  test.for(WRITES)('%s gets %j', async ([type, statuses, data]) => {
    const call = async (staged: Stage, token?: string) => {
      const { status, body } = await rawCall(backend, 'POST /sync', {
        token,
        body: { writes: [rawWrite(type, staged.id, data?.(staged) ?? {})] },
      });
      return { status: body.results?.[0].status ?? status, body };
    };
    expect(await statusesOf(call)).toEqual(statuses);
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

  expect(new Set(ROUTES.map(([route]) => route.split('?')[0]))).toEqual(
    new Set(served.filter((route) => !/^(HEAD|OPTIONS)/.test(route))),
  );
  expect(new Set(WRITES.map(([type]) => type))).toEqual(new Set(Object.keys(WRITE_SHAPES)));
});

test("borrowed ids do nothing from a stranger's own vehicle either", async () => {
  const { id, serial, ownersDeadline, phones } = await stage();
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
