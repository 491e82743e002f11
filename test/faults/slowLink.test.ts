import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../../src/data/api/apiClient';
import { freshAddress } from '../support/headlessPhone';
import { sampleDeadline, steadyReadings } from '../support/samples';
import { seededRandom } from '../support/seededRandom';
import { backendForSuite } from '../support/serverSuite';

const backend = await backendForSuite();

const BYTES_PER_MS = 100_000 / 8 / 1000;
const ROUND_TRIP_MS = 600;
const HEADER_BYTES = 1500;

/** The link's time is added to the clocks and not waited for. */
function slowLink() {
  const requestMs: number[] = [];
  async function overSlowLink(url: string, init: RequestInit) {
    const upMs = Math.round(
      ROUND_TRIP_MS + (HEADER_BYTES + String(init.body).length) / BYTES_PER_MS,
    );
    backend.travel(upMs);
    const response = await fetch(url, init);
    const downMs = Math.round(
      gzipSync(await response.clone().text(), { level: 1 }).length / BYTES_PER_MS,
    );
    backend.travel(downMs);
    requestMs.push(upMs + downMs);
    return response;
  }
  return { requestMs, overSlowLink };
}

test('10,000 queued readings cross 100 kbit/s, up and down, each request within its timeout', async ({
  annotate,
}) => {
  const { requestMs, overSlowLink } = slowLink();
  const phone = await backend.phone(undefined, { fetch: overSlowLink });
  const vehicleId = await phone.addVehicle();
  const random = seededRandom(1);
  const readings = steadyReadings(10_000).map((reading) => ({
    ...reading,
    voltageMv: random.whole(12_000, 12_999),
  }));
  await phone.addReadings(vehicleId, readings);

  await phone.sync();
  await annotate(`uploaded in ${requestMs.length} requests of ${requestMs.join(', ')} ms`);
  const second = await backend.phone(phone.email, { fetch: overSlowLink });
  expect(await second.downloadHistory(vehicleId)).toEqual(readings);
  expect(Math.max(...requestMs)).toBeLessThan(REQUEST_TIMEOUT_MS);
});

test('a fleet with much on each vehicle crosses it too, and so do readings of them all', async () => {
  const { requestMs, overSlowLink } = slowLink();
  const owner = await backend.phone();
  const ids: string[] = [];
  for (let count = 0; count < 60; count++) {
    const vehicleId = await owner.addVehicle();
    ids.push(vehicleId);
    await owner.replica.submit(
      Array.from({ length: 25 }, () => ({
        type: 'reminder.create',
        vehicleId,
        data: sampleDeadline({ notes: randomBytes(250).toString('hex') }),
      })),
    );
  }
  await owner.sync();

  const phone = await backend.phone(owner.email, { fetch: overSlowLink });
  await phone.sync();
  await owner.api('inviteToMany', { body: { email: freshAddress(), vehicleIds: ids } });
  for (const id of ids) await phone.addReadings(id, steadyReadings(1));
  await phone.sync();
  expect(phone.replica.state()).toMatchObject({ unsent: [], vehicles: { size: 60 } });
  expect(Math.max(...requestMs)).toBeLessThan(REQUEST_TIMEOUT_MS);
});
