import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleDeadline, sampleReading } from '../../../test/support/samples';
import { timeOf, yardScene } from '../../../test/support/yardScene';
import { createClient } from '../client';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A new process of the app, of which nothing is open. */
async function closedApp(count: number) {
  const scene = await yardScene(count);
  const { services } = scene.phone.client;
  const client = createClient(services);
  const wake = (expired = new AbortController().signal) => client.background.run(expired);
  const lastRun = () => client.stores.watch.getState().lastBackgroundRun;
  return { ...scene, client, services, wake, lastRun };
}

test('a run tells what it reads and what another phone found, and renews the schedule', async () => {
  const { backend, phone, ids, sensors, services, wake, lastRun } = await closedApp(2);
  sensors[0].values.socPct = 45;
  sensors[1].fault = 'outOfRange';
  const other = await HeadlessPhone.signIn(backend, phone.email);
  await other.sync();
  await other.record(ids[1], sampleReading(Date.now(), { socPct: 10 }));
  await other.submit({ type: 'reminder.create', vehicleId: ids[1], data: sampleDeadline() });
  await other.sync();

  await timeOf(wake());
  const titles = (list: { title: string }[]) => list.map(({ title }) => title);
  expect(titles(services.notifications.shown)).toEqual([
    'YARD-1: Deep discharge',
    'YARD-0: Low battery charge',
  ]);
  expect(titles(await services.notifications.scheduled())).toContain('YARD-1: Inspection');
  expect(lastRun()).toMatchObject({ synced: true, sensorsRead: 1 });
  await other.sync();
  expect(other.replica.vehicle(ids[0]).battery.latest?.socPct).toBe(45);
});

test('with a server that hangs and sensors that hold it, a run ends within 25 s, connected to none', async () => {
  const { sensors, server, sensorLink, services, wake, lastRun } = await closedApp(20);
  for (const { values } of sensors) {
    Object.assign(values, { socPct: 10, voltageMv: 12_900, alternator: 2 });
  }
  server.state = 'hanging';
  const connected = wake().then(() => sensorLink.connectedSerial);
  expect(await timeOf(connected)).toBeLessThan(25_000);
  expect([await connected, lastRun()?.synced]).toEqual([null, false]);
  expect(services.notifications.tray.map(({ title }) => title)).toContain('YARD-0: Deep discharge');
});

test('a run ends at once when the system takes its time back', async () => {
  const { server, wake } = await closedApp(1);
  server.state = 'hanging';
  const expiry = new AbortController();
  setTimeout(() => expiry.abort(), 3000);
  expect(await timeOf(wake(expiry.signal))).toBe(3000);
});

test('a run asks for neither Bluetooth nor notifications', async () => {
  const { phone, ids, air, services, wake, lastRun } = await closedApp(2);
  await phone.record(ids[0], sampleReading(Date.now(), { socPct: 10 }));
  air.radio = 'notAsked';
  services.notifications.granted = 'undecided';
  const prompt = vi.spyOn(services.notifications, 'requestPermission');
  await timeOf(wake());
  expect([air.radio, prompt.mock.calls, lastRun()?.synced]).toEqual(['notAsked', [], true]);
});

test('an app that opens during a run takes the sensor, keeps it, and is told nothing twice', async () => {
  const { client, ids, sensors, sensorLink, services, wake } = await closedApp(2);
  sensors[0].values.socPct = 45;
  sensors[1].fault = 'outOfRange';
  const run = wake();
  await vi.advanceTimersByTimeAsync(1000);
  void client.enterForeground();
  void client.session.requireAccount().live.start(ids[0]);
  await timeOf(run);
  expect([sensorLink.connectedSerial, services.notifications.shown.length]).toEqual(['YARD-0', 1]);
});

test('the task is scheduled while someone is signed in and the switch is on', async () => {
  const { client, services, wake } = await closedApp(1);
  const scheduledAfter = (work: Promise<unknown>) =>
    timeOf(work).then(() => services.scheduler.scheduled);
  vi.spyOn(services.tokenStore, 'read').mockRejectedValueOnce(new Error('Locked'));
  expect(await scheduledAfter(wake()), 'a locked keychain changes nothing').toBe(true);
  await client.open();
  for (const checksInBackground of [false, true]) {
    expect(await scheduledAfter(client.preferences.change({ checksInBackground }))).toBe(
      checksInBackground,
    );
  }
  expect(await scheduledAfter(client.session.signOut())).toBe(false);
});
