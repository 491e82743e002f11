import { vi } from 'vitest';
import { fakeSensor, FakeSensorLink, type FakeAir } from '../fakes/fakeSensorLink';
import { createMemoryApi } from '../fakes/memoryApi';
import { HeadlessPhone } from './headlessPhone';

/** A phone among its vehicles' sensors, with a server that can be made to fail. For fake timers. */
export async function yardScene(count: number, { paired = true } = {}) {
  const backend = createMemoryApi(() => Date.now());
  const sensors = Array.from({ length: count }, (_, place) => fakeSensor(`YARD-${place}`));
  const air: FakeAir = { radio: 'ready', sensors };
  const server = { state: 'up' as 'up' | 'away' | 'hanging' | 'failing', paths: [] as string[] };
  const sensorLink = new FakeSensorLink(() => air, { onAsked: () => (air.radio = 'ready') });

  const phone = await HeadlessPhone.signIn(backend, undefined, {
    sensorLink,
    async fetch(url, init) {
      if (server.state === 'away') throw new TypeError('Network request failed');
      server.paths.push(new URL(url).pathname);
      if (server.state === 'up') return backend.fetch(url, init);
      if (server.state === 'failing') {
        return Response.json({ reason: 'serverError', message: '' }, { status: 500 });
      }
      return new Promise((_, reject) => init.signal!.addEventListener('abort', reject));
    },
  });
  const ids = [];
  for (const sensor of sensors) {
    ids.push(await phone.addVehicle({ name: sensor.serial, expectedSerial: sensor.serial }));
    if (paired) await phone.account.sensors.pair(ids.at(-1)!, sensor, 'kit');
  }
  await phone.sync();
  await phone.account.notifier.review();
  return { backend, phone, ids, sensors, air, server, sensorLink };
}

/** Lets fake time pass until the work is done, and gives how long that took. */
export async function timeOf(work: Promise<unknown>): Promise<number> {
  const startedAt = Date.now();
  const took = work.then(() => Date.now() - startedAt);
  await vi.advanceTimersByTimeAsync(120_000);
  return took;
}
