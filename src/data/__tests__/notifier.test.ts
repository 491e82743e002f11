import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryApi } from '../../../test/fakes/memoryApi';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { freshSerial, sampleDeadline, sampleReading } from '../../../test/support/samples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/common/time';
import * as agenda from '../../domain/notifications/agenda';
import * as planning from '../../domain/notifications/planNotifications';
import type { Reading } from '../../domain/records/reading';
import type { WriteData } from '../../protocol/write';

afterEach(() => void vi.restoreAllMocks().unstubAllEnvs());

async function phoneWithVan() {
  let time = Date.UTC(2027, 0, 4, 12);
  const now = () => time;
  let phone = await HeadlessPhone.signIn(createMemoryApi(now), undefined, { now, steadyNow: now });
  const system = phone.client.services.notifications;
  const vehicleId = await phone.addVehicle();
  await phone.account.sensors.pair(
    vehicleId,
    { serial: freshSerial(), firmware: '', rssiDbm: 0 },
    'kit',
  );
  const review = () => phone.sync().then(() => phone.account.notifier.review());
  await review();
  return {
    phone,
    system,
    review,
    titles: (list: 'shown' | 'tray') => system[list].map(({ title }) => title),
    write: <Type extends keyof WriteData>(type: Type, data: WriteData[Type], id = vehicleId) =>
      phone.submit({ type, vehicleId: id, data } as never).then(review),
    read: (values: Partial<Reading>) =>
      phone.record(vehicleId, sampleReading(time, values)).then(review),
    pass: (ms: number) => system.deliverUntil((time += ms)),
    passForceStopped: (ms: number) => void (time += ms),
    relaunch: () =>
      phone
        .relaunch()
        .then((next) => (phone = next))
        .then(review),
  };
}

const dueNow = () => sampleDeadline({ dueDate: '2027-01-08' });

test('a due deadline is told once, whatever happens to its lead time, and again for a new date', async () => {
  const van = await phoneWithVan();
  const { id, ...fields } = dueNow();
  await van.write('reminder.create', { id, ...fields });
  for (const notifyDaysBefore of [10, 5]) {
    van.pass(HOUR_MS);
    await van.write('reminder.edit', { id, notifyDaysBefore });
  }
  await van.relaunch();
  van.pass(HOUR_MS);
  expect(van.system.shown).toMatchObject([
    { title: 'Van: Inspection', target: { deadlineId: id } },
  ]);

  await van.write('reminder.edit', { id, dueDate: '2027-01-07' });
  van.pass(HOUR_MS);
  expect([van.titles('shown').length, van.titles('tray').length]).toEqual([2, 1]);
});

test('what the first release told is not told again after an update', async () => {
  const [van, deadline] = [await phoneWithVan(), dueNow()];
  const [vehicleId] = van.phone.replica.state().vehicles.keys();
  await van.phone.submit({ type: 'reminder.create', vehicleId, data: deadline });
  const deadlines = { [`${vehicleId}/${deadline.id}/2027-01-08/7`]: Date.UTC(2027, 0, 1, 9) };
  await van.phone.replica.storage.write([['notified', { episodes: {}, deadlines }]]);
  await van.relaunch();
  expect(await van.system.scheduled()).toEqual([]);
});

test('a done deadline leaves the tray, and Undo does not tell it again', async () => {
  const [van, deadline] = [await phoneWithVan(), dueNow()];
  await van.write('reminder.create', deadline);
  van.pass(MINUTE_MS);
  await van.write('reminder.complete', deadline);
  expect(van.titles('tray')).toEqual([]);
  await van.write('reminder.reopen', deadline);
  van.pass(MINUTE_MS);
  expect(van.titles('shown')).toEqual(['Van: Inspection']);
});

test('a notification about several vehicles goes when one of them is lost', async () => {
  const van = await phoneWithVan();
  const otherId = await van.phone.addVehicle({ name: 'Bus' });
  for (const id of [undefined, undefined, otherId, otherId]) {
    await van.write('reminder.create', dueNow(), id);
  }
  van.pass(MINUTE_MS);
  expect(van.titles('tray')).toEqual(['4 deadlines are due']);
  await van.write('vehicle.delete', {}, otherId);
  expect(van.titles('tray')).toEqual([]);
  expect(JSON.stringify([...van.phone.storage.values])).not.toContain(otherId);
});

test('a withdrawn alert takes its notification with it, and one that recovered does not', async () => {
  const van = await phoneWithVan();
  await van.read({ alternator: 'low', voltageMv: 12_900, socPct: 45 });
  van.pass(10_000);
  await van.read({ alternator: 'ok', voltageMv: 14_200, socPct: 60 });
  expect(van.titles('tray')).toHaveLength(2);
  await van.write('alert.closeDip', { type: 'alternatorLow' });
  expect(van.titles('tray')).toEqual(['Van: Low battery charge']);
});

test('a battery that is read daily on its way to 50 % says Recharge soon once', async () => {
  const van = await phoneWithVan();
  for (let socPct = 80; socPct > 50; socPct -= 2) {
    await van.read({ socPct });
    van.pass(DAY_MS);
  }
  expect(van.titles('shown')).toEqual(['Van: Recharge soon']);
});

test('after a force-stop, all is scheduled anew and what was missed still comes', async () => {
  const van = await phoneWithVan();
  await van.write('reminder.create', sampleDeadline({ title: 'Missed', dueDate: '2027-01-13' }));
  await van.write('reminder.create', sampleDeadline({ title: 'Ahead' }));
  van.passForceStopped(5 * DAY_MS);
  const schedule = vi.spyOn(van.system, 'schedule');
  await van.relaunch();
  await van.review();
  expect(schedule.mock.calls.map(([{ title }]) => title)).toEqual(['Van: Missed', 'Van: Ahead']);
  van.pass(MINUTE_MS);
  expect(van.titles('shown')).toEqual(['Van: Missed']);
});

test('after a flight from Auckland to Los Angeles, a deadline keeps its date and its morning', async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const van = await phoneWithVan();
  await van.write('reminder.create', sampleDeadline({ dueDate: '2027-02-08' }));
  vi.stubEnv('TZ', 'America/Los_Angeles');
  await van.review();
  expect(await van.system.scheduled()).toMatchObject([
    { at: Date.parse('2027-02-01T09:00-08:00'), body: 'Due on 8 Feb 2027' },
  ]);
});

test('an idle sync is no work, and a further reading is work on one vehicle only', async () => {
  const van = await phoneWithVan();
  for (const name of ['A', 'B', 'C']) {
    await van.write('reminder.create', sampleDeadline(), await van.phone.addVehicle({ name }));
  }
  await van.read({});
  const work = [
    vi.spyOn(agenda, 'agendaOf'),
    vi.spyOn(planning, 'planNotifications'),
    vi.spyOn(van.system, 'schedule'),
  ];
  const counts = () => work.map(({ mock }) => mock.calls.length);
  van.pass(MINUTE_MS);
  await van.review();
  expect(counts()).toEqual([0, 0, 0]);
  await van.read({ socPct: 84 });
  expect(counts()).toEqual([1, 0, 0]);
});

test('only a choice in Settings changes a chosen language', async () => {
  const backend = createMemoryApi(Date.now);
  const chooser = await HeadlessPhone.signIn(backend);
  const other = await HeadlessPhone.signIn(backend, chooser.email, { locales: () => ['it-IT'] });
  async function languageAfterChoosing(language: 'de' | 'phone') {
    await chooser.client.preferences.change({ language });
    await chooser.account.phoneProfile.saveLanguageChoice();
    await chooser.sync();
    await other.account.refresh();
    // As an app that knows nothing of choices would.
    await other.submit({ type: 'profile.edit', data: { language: 'it' } });
    await other.sync();
    await chooser.sync();
    return chooser.replica.state().profile.language;
  }
  expect([await languageAfterChoosing('de'), await languageAfterChoosing('phone')]).toEqual([
    'de',
    'it',
  ]);
});
