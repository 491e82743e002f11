import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LAST_INSTANT } from '../../../src/domain/common/fields';
import { errorReplySchema } from '../../../src/domain/common/refusal';
import { packReadings } from '../../../src/domain/records/readingColumns';
import { BLANK_VEHICLE_FIELDS } from '../../../src/domain/records/vehicleFields';
import { ENDPOINTS, type EndpointName } from '../../../src/protocol/endpoints';
import type { Endpoint } from '../../../src/protocol/routes/endpoint';
import type { WriteType } from '../../../src/protocol/write';
import { freshSerial, sampleDeadline, sampleReading } from '../../../test/support/samples';
import { backendForSuite, rawCall, rawWrite } from '../../../test/support/serverSuite';

const backend = await backendForSuite();
const phone = await backend.phone();
const { token } = phone.session;
const id = await phone.addVehicle();
const deadline = sampleDeadline({ repeat: 'monthly' });
await phone.submit({ type: 'reminder.create', vehicleId: id, data: deadline });
await phone.sync();

const oddValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    '\0',
    '\ud800',
    "'; --",
    '%',
    0,
    -1,
    1.5,
    65_535,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53,
    1e308,
    LAST_INSTANT,
  ),
  fc.constantFrom(
    '0000-01-01',
    '2199-12-31',
    '1970-01-01T00:00:00Z',
    '2199-12-31T00:00:00Z',
    '9999-12-31T23:59:59+23:59',
    'constructor',
  ),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value: unknown): string[][] {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    [key],
    ...pathsIn(child).map((path) => [key, ...path]),
  ]);
}

/** A sound request with one or two parts replaced, which gets further than random JSON would. */
function mutationsOf(sound: object) {
  return fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(sound)), oddValue), { minLength: 1, maxLength: 2 })
    .map((changes) => {
      const mutated = JSON.parse(JSON.stringify(sound));
      for (const [path, value] of changes.toSorted(([a], [b]) => b.length - a.length)) {
        path.slice(0, -1).reduce((parent, key) => parent[key], mutated)[path.at(-1)!] = value;
      }
      return mutated;
    });
}

async function expectAnswered(
  { method, url, reply }: Endpoint,
  { params, querystring, body }: Record<string, never>,
) {
  const inUrl = (value: unknown) =>
    new URLSearchParams({ '': typeof value === 'string' ? value : String(JSON.stringify(value)) })
      .toString()
      .slice(1);
  const query = Object.entries(querystring ?? {}).map(
    ([name, value]) => `${inUrl(name)}=${inUrl(value)}`,
  );
  const path = url.replace(/:(\w+)/g, (_, name) => inUrl(params?.[name]));
  const answer = await rawCall(backend, `${method} ${path}?${query.join('&')}`, { token, body });
  expect(answer.status).toBeLessThan(500);
  expect(
    (answer.status === 200 ? reply : errorReplySchema).safeParse(answer.body).error,
  ).toBeUndefined();
}

const email = 'someone@example.com';
const SOUND_INPUTS: Record<EndpointName, object | null> = {
  health: null,
  signOut: null,
  signOutOthers: null,
  deleteAccount: null,
  requestCode: { body: { email, language: 'de' } },
  verifyCode: { body: { email, code: '123456' } },
  sync: {
    body: {
      cursor: '',
      sentAt: new Date().toISOString(),
      pageScale: 1,
      writes: [{ id }],
      history: [{ vehicleId: id, fromVersion: 0 }],
    },
  },
  olderAlerts: { params: { id }, querystring: { until: 1 } },
  pairSensor: {
    body: { vehicleId: id, serial: freshSerial(), kind: 'kit', firmware: '1.0', move: true },
  },
  unpairSensor: { params: { id } },
  invite: { params: { id }, body: { email } },
  inviteToMany: { body: { email, vehicleIds: [id, id] } },
  revokeInvites: { body: { email, vehicleIds: [id] } },
  removeMember: { params: { id, userId: id } },
  catalog: { querystring: { make: 'Fiat', model: 'Panda', year: 2010 } },
};

test.each(Object.entries(SOUND_INPUTS).filter(([, input]) => input))(
  'no %s request fails the server',
  async (name, sound) => {
    const property = fc.asyncProperty(mutationsOf(sound!), (input) =>
      expectAnswered(ENDPOINTS[name as EndpointName], input),
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  },
);

const fields = { ...BLANK_VEHICLE_FIELDS, name: 'Van', type: 'car' };
const faulty = sampleReading(Date.now(), { socPct: 10, alternator: 'low', crankMinMv: 9000 });
const SOUND_DATA: Record<WriteType, object> = {
  'vehicle.create': fields,
  'vehicle.edit': fields,
  'readings.add': packReadings([sampleReading(Date.now() - 600_000), faulty]),
  'readings.latest': faulty,
  'alert.acknowledge': { type: 'lowCharge', seenAt: Date.now() },
  'alert.closeDip': { type: 'alternatorLow' },
  'battery.noCharging': {},
  'battery.replace': {},
  'reminder.create': deadline,
  'reminder.edit': deadline,
  'reminder.complete': { id: deadline.id },
  'reminder.delete': { id: deadline.id },
  'invite.accept': {},
  'profile.edit': {
    displayName: 'A',
    language: 'it',
    utcOffsetMinutes: 60,
    notifyPrefs: { lowCharge: false },
    pushToken: 't',
  },
  'vehicle.delete': {},
};

test.each(Object.entries(SOUND_DATA))(
  'no %s write fails the server, or leaves what a phone cannot read',
  async (type, data) => {
    const sentAt = fc.constantFrom(
      undefined,
      undefined,
      '1970-01-01T00:00:00Z',
      '2199-12-31T00:00:00Z',
    );
    const property = fc.asyncProperty(
      mutationsOf({ updatedAt: new Date().toISOString(), data }),
      sentAt,
      (mutated, clock) => {
        const write = {
          ...rawWrite(type, type === 'vehicle.create' ? randomUUID() : id, data),
          ...mutated,
        };
        return expectAnswered(ENDPOINTS.sync, {
          body: { sentAt: clock, writes: [write], history: [{ vehicleId: id, fromVersion: 0 }] },
        } as never);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
  },
);

test('no forged cursor fails the server', async () => {
  const { cursor } = await phone.replica.nextUpload(0);
  const sound = JSON.parse(Buffer.from(cursor!, 'base64url').toString());
  sound.listAfter = sound.owners[phone.session.profile.id].afterId = id;
  const property = fc.asyncProperty(mutationsOf(sound), (forged) =>
    expectAnswered(ENDPOINTS.sync, {
      body: { cursor: Buffer.from(JSON.stringify(forged)).toString('base64url') },
    } as never),
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
