import { expect, test } from 'vitest';
import { RECENT_ALERTS } from '../../../src/domain/alerts/archiveAlerts';
import { DAY_MS } from '../../../src/domain/common/time';
import { sampleReading } from '../../../test/support/samples';
import { backendForSuite, rawWrite } from '../../../test/support/serverSuite';

const backend = await backendForSuite();

test("a deleted account's notes stay without their author, in the archive too", async () => {
  const [owner, driver] = [await backend.phone(), await backend.phone()];
  const id = await owner.addVehicle();
  await owner.sync();
  await owner.api('invite', { params: { id }, body: { email: driver.email } });
  const writes = Array.from(
    { length: RECENT_ALERTS + 1 },
    (_, place) => Date.now() - (20 - 2 * place) * DAY_MS,
  ).flatMap((at) => [
    rawWrite('readings.latest', id, sampleReading(at, { socPct: 40 })),
    rawWrite('alert.acknowledge', id, { type: 'lowCharge', seenAt: at }, at),
    rawWrite('alert.note', id, { type: 'lowCharge', seenAt: at, text: 'Charged' }, at),
  ]);
  await driver.api('sync', { body: { cursor: null, writes } });
  await driver.api('deleteAccount', {});

  await owner.sync();
  const older = await owner.api('olderAlerts', {
    params: { id },
    querystring: { until: Date.now() },
  });
  const anonymous = { notes: [{ text: 'Charged', by: null }] };
  expect(older.alerts).toMatchObject([anonymous]);
  expect(owner.replica.vehicle(id).alerts).toMatchObject(Array(RECENT_ALERTS).fill(anonymous));
});
