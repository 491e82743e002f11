import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LAST_INSTANT } from '../../../src/domain/common/fields';
import { errorReplySchema } from '../../../src/domain/common/refusal';
import { ENDPOINTS } from '../../../src/protocol/endpoints';
import type { Endpoint } from '../../../src/protocol/routes/endpoint';
import { ROUTE_CASES, WRITE_CASES } from '../../../test/cases/allCases';
import { stage, type Stage } from '../../../test/cases/stage';
import { backendForSuite, rawCall, rawWrite } from '../../../test/support/serverSuite';

const backend = await backendForSuite();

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
  { phones }: Stage,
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
  const answer = await rawCall(backend, `${method} ${path}?${query.join('&')}`, {
    token: phones.owner.session.token,
    body,
  });
  expect(answer.status).toBeLessThan(500);
  expect(
    (answer.status === 200 ? reply : errorReplySchema).safeParse(answer.body).error,
  ).toBeUndefined();
}

test.for(ROUTE_CASES.filter(([, , input]) => input))(
  'no %s request fails the server',
  async ([name, , sound]) => {
    const staged = await stage(backend);
    const property = fc.asyncProperty(mutationsOf(sound!(staged)), (input) =>
      expectAnswered(staged, ENDPOINTS[name], input),
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  },
);

test.for([...new Map(WRITE_CASES.map(([type, , data]) => [type, data]))])(
  'no %s write fails the server, or leaves what a phone cannot read',
  async ([type, sound]) => {
    const staged = await stage(backend);
    const { id } = staged;
    const data = sound?.(staged) ?? {};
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
        return expectAnswered(staged, ENDPOINTS.sync, {
          body: { sentAt: clock, writes: [write], history: [{ vehicleId: id, fromVersion: 0 }] },
        } as never);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
  },
);

test('no forged cursor fails the server', async () => {
  const staged = await stage(backend);
  const { cursor, id, phones } = staged;
  const sound = JSON.parse(Buffer.from(cursor!, 'base64url').toString());
  sound.listAfter = sound.owners[phones.owner.session.profile.id].afterId = id;
  const property = fc.asyncProperty(mutationsOf(sound), (forged) =>
    expectAnswered(staged, ENDPOINTS.sync, {
      body: { cursor: Buffer.from(JSON.stringify(forged)).toString('base64url') },
    } as never),
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
