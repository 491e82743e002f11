import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/common/time';
import type { Reading } from '../../src/domain/records/reading';
import { unpackReadings } from '../../src/domain/records/readingColumns';
import { READINGS_PAGE_SIZE } from '../../src/protocol/routes/historyEndpoints';
import { createMemoryApi } from '../fakes/memoryApi';
import { HeadlessPhone } from '../support/headlessPhone';
import { sampleReading, steadyReadings } from '../support/samples';
import { backendForSuite } from '../support/serverSuite';

const YEARS_AGO = Date.UTC(2021, 2, 1);

describe.each([
  ['the real server', await backendForSuite()],
  ['the in-memory API', createMemoryApi()],
])('%s', (_, backend) => {
  async function vehicleWith(readings: Reading[]) {
    const owner = await HeadlessPhone.signIn(backend);
    const [id, otherId] = [await owner.addVehicle(), await owner.addVehicle()];
    await owner.addReadings(id, readings);
    await owner.addReadings(otherId, [sampleReading(YEARS_AGO, { socPct: 51 })]);
    await owner.sync();
    return { owner, params: { id } };
  }

  test("sums years-old readings by the caller's days", async () => {
    const at = (hour: number) => YEARS_AGO + hour * HOUR_MS;
    const { owner, params } = await vehicleWith([
      sampleReading(at(8), { socPct: 60, healthPct: 91, crankMinMv: 9900 }),
      sampleReading(at(17), { socPct: 71, healthPct: 90, crankMinMv: 9700 }),
      sampleReading(at(23.5), { socPct: 79, healthPct: 89 }),
    ]);
    const daysAt = async (utcOffsetMinutes: number) =>
      (await owner.api('dailyFigures', { params, querystring: { utcOffsetMinutes } })).days;

    expect(await daysAt(60)).toEqual([
      {
        takenAt: at(17),
        minSocPct: 60,
        meanSocPct: 66,
        maxSocPct: 71,
        meanHealthPct: 91,
        starts: 2,
        crankMinMv: 9700,
      },
      {
        takenAt: at(23.5),
        minSocPct: 79,
        meanSocPct: 79,
        maxSocPct: 79,
        meanHealthPct: 89,
        starts: 0,
        crankMinMv: null,
      },
    ]);
    expect(await daysAt(0)).toMatchObject([{ meanSocPct: 70 }]);
    expect(await daysAt(-600)).toMatchObject([{ meanSocPct: 60 }, { meanSocPct: 75 }]);
  });

  test('pages through every reading, however old', async () => {
    const readings = [
      ...steadyReadings(READINGS_PAGE_SIZE, YEARS_AGO),
      sampleReading(YEARS_AGO + 1, {
        alternator: 'ok',
        voltageMv: 14_200,
        tempC: -7,
        crankMinMv: 9700,
      }),
    ];
    const { owner, params } = await vehicleWith(readings);
    const first = await owner.api('readings', { params, querystring: { from: 0 } });
    const from = unpackReadings(first.columns).at(-1)!.takenAt + 1;
    const second = await owner.api('readings', { params, querystring: { from } });

    expect([first.more, second.more]).toEqual([true, false]);
    expect([first, second].flatMap(({ columns }) => unpackReadings(columns))).toEqual(readings);
  });
});
