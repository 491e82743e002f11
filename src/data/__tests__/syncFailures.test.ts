import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading } from '../../../test/support/samples';
import { MINUTE_MS } from '../../domain/common/time';
import { Unreachable } from '../api/apiClient';

afterEach(() => void vi.useRealTimers());

async function phoneWithQueuedVehicle() {
  const server = createMemoryApi();
  const fetch = vi.fn(server.fetch);
  const phone = await HeadlessPhone.signIn(server, undefined, { fetch });
  return { server, fetch, phone, vehicleId: await phone.addVehicle() };
}

test.each([
  ["a captive portal's 200", () => new Response('<html>Welcome to the hotel</html>')],
  ["a captive portal's 403", () => new Response('Forbidden', { status: 403 })],
  ["a proxy's 401 in JSON", () => Response.json({ message: 'Unauthorized' }, { status: 401 })],
  ['a 200 with other JSON', () => Response.json({ ok: true })],
])('%s counts as offline, and leaves the queue alone', async (_, reply) => {
  const { fetch, phone } = await phoneWithQueuedVehicle();
  fetch.mockImplementationOnce(async () => reply());
  await expect(phone.sync()).rejects.toBeInstanceOf(Unreachable);
  expect(phone.replica.state()).toMatchObject({ unsent: { length: 1 }, refused: [] });
});

test('history that the server no longer has is asked for once a sync, not for ever', async () => {
  const { server, fetch, phone, vehicleId } = await phoneWithQueuedVehicle();
  await phone.addReadings(vehicleId, [sampleReading(Date.now())]);
  fetch.mockImplementation(async (...request) =>
    Response.json({ ...(await (await server.fetch(...request)).json()), history: [] }),
  );
  expect(await phone.downloadHistory(vehicleId)).toEqual([]);
  await phone.account.sync.fillHistory();
  expect(fetch).toHaveBeenCalledTimes(3);
});

test('a server error leaves the queue alone', async () => {
  const { fetch, phone } = await phoneWithQueuedVehicle();
  fetch.mockResolvedValueOnce(
    Response.json({ reason: 'serverError', message: '' }, { status: 500 }),
  );
  await expect(phone.sync()).rejects.toMatchObject({ reason: 'serverError' });
  expect(phone.replica.state().unsent).toHaveLength(1);
});

test('a body that stalls is given up after 15 s, and the next page is smaller', async () => {
  const { fetch, phone } = await phoneWithQueuedVehicle();
  vi.useFakeTimers();
  fetch.mockImplementationOnce(
    async (_, { signal }) =>
      new Response(
        new ReadableStream({
          start: (body) => signal!.addEventListener('abort', () => body.error()),
        }),
      ),
  );
  const failed = vi.fn();
  phone.sync().catch(failed);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ timedOut: true }));

  await phone.sync();
  expect(fetch.mock.calls.map(([, { body }]) => JSON.parse(String(body)).pageScale)).toEqual([
    1, 0.25,
  ]);
});

test('a 403 drops that write alone, undoes it, and is kept until it has been shown', async () => {
  const { server, phone: owner, vehicleId } = await phoneWithQueuedVehicle();
  const viewer = await HeadlessPhone.signIn(server);
  const invite = { body: { email: viewer.email, vehicleIds: [vehicleId] } };
  await owner.sync();
  await owner.api('inviteToMany', invite);
  await viewer.sync();
  await viewer.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline() });
  const ownId = await viewer.addVehicle();
  await owner.api('revokeInvites', invite);
  await viewer.sync();

  const { replica } = await viewer.relaunch();
  expect([...replica.state().vehicles.keys()]).toEqual([ownId]);
  expect(replica.state()).toMatchObject({
    unsent: [],
    refused: [{ refused: 'noAccess', vehicleName: 'Van' }],
  });
  await replica.dismissRefusals(replica.state().refused);
  expect((await viewer.relaunch()).replica.state().refused).toEqual([]);
});

test('a reading taken while its batch is on the way is not lost with it', async () => {
  const { server, fetch, phone, vehicleId } = await phoneWithQueuedVehicle();
  await phone.record(vehicleId, sampleReading(Date.now() - 10 * MINUTE_MS));
  fetch.mockImplementationOnce(async (...request) => {
    await phone.record(vehicleId, sampleReading(Date.now()));
    return server.fetch(...request);
  });
  await phone.sync();
  expect(await phone.downloadHistory(vehicleId)).toHaveLength(2);
});

test("a phone's second edit wins, even if its clock was set back in between", async () => {
  let offsetMs = 0;
  const phone = await HeadlessPhone.signIn(createMemoryApi(), undefined, {
    now: () => Date.now() + offsetMs,
  });
  const vehicleId = await phone.addVehicle();
  for (const [name, hoursAhead] of [
    ['First', 24],
    ['Second', 0],
  ] as const) {
    offsetMs = hoursAhead * 60 * MINUTE_MS;
    await phone.submit({ type: 'vehicle.edit', vehicleId, data: { name } });
  }
  const relaunched = await phone.relaunch();
  await relaunched.sync();
  expect(relaunched.replica.vehicle(vehicleId).name).toBe('Second');
});

test('an edit beats the value that it was made on, from a phone whose clock is 20 s ahead', async () => {
  const { server, phone, vehicleId } = await phoneWithQueuedVehicle();
  const ahead = await HeadlessPhone.signIn(server, phone.email, { now: () => Date.now() + 20_000 });
  await phone.sync();
  for (const [editor, name] of [
    [ahead, 'Earlier'],
    [phone, 'Later'],
  ] as const) {
    await editor.sync();
    await editor.submit({ type: 'vehicle.edit', vehicleId, data: { name } });
    await editor.sync();
  }
  expect(phone.replica.vehicle(vehicleId).name).toBe('Later');
});
