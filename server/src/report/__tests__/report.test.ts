import { expect, test } from 'vitest';
import { plusDays, utcDateOf } from '../../../../src/domain/common/calendarDate';
import { DAY_MS, HOUR_MS } from '../../../../src/domain/common/time';
import { outcomesOf } from '../../../../src/domain/fleetFile/__tests__/previewOf';
import { reportQuerySchema, WORKBOOK_TYPE } from '../../../../src/protocol/report';
import { stage } from '../../../../test/cases/stage';
import type { HeadlessPhone } from '../../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading, steadyReadings } from '../../../../test/support/samples';
import { backendForSuite } from '../../../../test/support/serverSuite';
import { workbookRows } from '../../../../test/support/workbookRows';
import { insertReadings } from '../../readings/readingRepository';
import { reportScopeOf } from '../reportScope';
import { readingsSheet } from '../vehicleSheets';

const backend = await backendForSuite();

const download = ({ client }: HeadlessPhone, query: string) =>
  client.session.download(`/report?${query}`, WORKBOOK_TYPE, new AbortController().signal);
const bytesOf = async (phone: HeadlessPhone, query: string) =>
  new Uint8Array(await new Response(await download(phone, query)).arrayBuffer());
const reportOf = async (phone: HeadlessPhone, query = 'readings=all') =>
  workbookRows(await bytesOf(phone, query));
const inDays = (days: number) => plusDays(utcDateOf(Date.now()), days);

test('each account gets what it may see, and no more', async () => {
  const { id, colleague, phones } = await stage(backend);
  const invited = await backend.phone();
  await phones.owner.api('invite', { params: { id }, body: { email: invited.email } });
  const seenBy = async (phone: HeadlessPhone) => {
    const report = await reportOf(phone);
    const addresses = [phones.owner, colleague].filter(({ email }) =>
      JSON.stringify(report).includes(email),
    );
    return [
      report.Vehicles,
      report.Alerts,
      report.Readings,
      report.Deadlines,
      report.People,
      addresses,
    ].map(({ length }) => length);
  };
  expect(await seenBy(phones.owner)).toEqual([1, 1, 1, 2, 5, 2]);
  expect(await seenBy(phones.manager)).toEqual([1, 1, 1, 2, 5, 2]);
  expect(await seenBy(phones.viewer)).toEqual([1, 1, 1, 2, 4, 0]);
  expect(await seenBy(invited)).toEqual([1, 1, 1, 0, 2, 0]);
  expect(await seenBy(phones.removed)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await seenBy(phones.stranger)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('a period holds its alerts with their notes, its deadlines and its replacements', async () => {
  const owner = await backend.phone();
  const vehicleId = await owner.addVehicle({ name: '=1+1', plate: '007', group: 'North' });
  const [missed, late, early, ahead] = [-40, -3, 9, 20].map((days) =>
    sampleDeadline({ dueDate: inDays(days) }),
  );
  const episode = { type: 'lowCharge', seenAt: Date.now() - HOUR_MS } as const;
  await owner.addReadings(vehicleId, [sampleReading(episode.seenAt, { socPct: 30 })]);
  await owner.submit(
    { type: 'profile.edit', data: { displayName: 'Fleet office' } },
    { type: 'alert.note', vehicleId, data: { ...episode, text: '<Lights> left on' } },
    { type: 'alert.acknowledge', vehicleId, data: episode },
    { type: 'battery.replace', vehicleId, data: {} },
    ...[missed, late, early, ahead].map(
      (data) => ({ type: 'reminder.create', vehicleId, data }) as const,
    ),
    ...[late, early].map(
      ({ id }) => ({ type: 'reminder.complete', vehicleId, data: { id } }) as const,
    ),
  );
  await owner.sync();

  expect(await reportOf(owner, `from=${inDays(-7)}&to=${inDays(1)}`)).toMatchObject({
    Vehicles: [{ Vehicle: '=1+1', Plate: '007', Group: 'North' }],
    Alerts: [
      {
        'Worst value': 30,
        'Acknowledged by': 'Fleet office',
        Notes: 'Fleet office: <Lights> left on',
      },
    ],
    Deadlines: [
      { Outcome: 'Missed', 'Days late': 40 },
      { Outcome: 'Done late', 'Days late': 3 },
      { Outcome: 'Done in time' },
    ],
    Batteries: [{ Replacement: 'Yes', 'Fitted on': new Date(inDays(0)) }],
  });
  const earlier = await reportOf(owner, `from=${inDays(-60)}&to=${inDays(-41)}`);
  expect(earlier).toMatchObject({ Alerts: [], Deadlines: [], Batteries: [] });
  expect(earlier.Readings).toBeUndefined();

  for (const language of ['en', 'de', 'it']) {
    const workbook = await bytesOf(owner, `readings=all&language=${language}`);
    expect(await outcomesOf(workbook, [owner.replica.vehicle(vehicleId)])).toEqual(['unchanged']);
  }
});

test("days and times are those of the reader's zone", async () => {
  const owner = await backend.phone();
  const midnight = Date.parse(inDays(-5)) - 9 * HOUR_MS;
  const readings = [-HOUR_MS, 0, DAY_MS].map((after) => sampleReading(midnight + after));
  await owner.addReadings(await owner.addVehicle(), readings);
  await owner.sync();
  const { Readings } = await reportOf(
    owner,
    `readings=all&from=${inDays(-5)}&to=${inDays(-5)}&timeZone=Asia/Tokyo`,
  );
  expect(Readings).toMatchObject([{ 'Read at': new Date(inDays(-5)), Voltage: 12.6 }]);
});

test('readings come in pages, each once, and no connection is held while a page waits', async () => {
  const { pool } = backend.context;
  const owner = await backend.phone();
  const vehicleId = await owner.addVehicle();
  await owner.sync();
  const readings = steadyReadings(1300);
  await insertReadings(pool, [{ vehicleId, lastVersion: readings.length, readings }]);

  const scope = await reportScopeOf(
    backend.context,
    owner.session.profile,
    reportQuerySchema.parse({}),
  );
  const { batches } = readingsSheet(scope);
  const times = [];
  for (let page = await batches.next(); !page.done; page = await batches.next()) {
    expect(page.value.length).toBeLessThan(readings.length);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
    times.push(...page.value.map(([, , time]) => time));
  }
  expect(times).toEqual(readings.map(({ takenAt }) => ({ clock: takenAt })));
});

test.each(['from=2027-02-01&to=2027-01-31', 'from=soon', 'timeZone=Mars/Olympus'])(
  '%s is refused',
  async (query) => {
    await expect(download(await backend.phone(), query)).rejects.toMatchObject({
      reason: 'invalid',
    });
  },
);
