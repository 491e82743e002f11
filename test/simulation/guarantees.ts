import { expect } from 'vitest';
import { loadDoneDeadlines } from '../../server/src/vehicles/children/deadlineTable';
import { loadVehicles } from '../../server/src/vehicles/loadVehicles';
import type { Deadline } from '../../src/domain/records/deadline';
import type { Reading } from '../../src/domain/records/reading';
import { unpackReadings } from '../../src/domain/records/readingColumns';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { vehicleIdsIn } from '../../src/protocol/write';
import { WARRANTY_TITLE } from '../cases/batteryCases';
import { RELEASED_REPLIES } from '../formats/releasedApi';
import { rawCall } from '../support/serverSuite';
import { wasRefused, type Logbook, type SavedReading } from './logbook';
import type { SimPhone } from './simPhone';
import type { World } from './world';

export async function checkGuarantees({ backend, logbook, phones }: World): Promise<void> {
  const everyId = vehicleIdsIn(logbook.writes.map(({ change }) => change));
  const onServer = await loadVehicles(backend.context.pool, everyId);
  expect(onServer.map(({ id }) => id).sort(), 'saved vehicles exist, deleted ones do not').toEqual(
    logbook.livingIds().sort(),
  );

  refusalsHaveACause(logbook);
  for (const vehicle of onServer) {
    const edits = (['vehicle.create', 'vehicle.edit'] as const).flatMap((type) =>
      logbook.accepted(type, vehicle.id),
    );
    expect(vehicle, 'each field has its last edit').toMatchObject(
      Object.assign({}, ...edits.map(({ data }) => data)),
    );
    const done = await loadDoneDeadlines(backend.context.pool, vehicle.id, 0, 1000);
    deadlinesAddUp(logbook, vehicle.id, [
      ...vehicle.reminders.filter(({ doneAt }) => doneAt === null),
      ...done,
    ]);
  }
  for (const phone of phones) {
    holdsOnlyWhatItMaySee(logbook, phone, everyId);
    await agreesWithServer(logbook, phone, onServer);
  }

  const { token } = await backend.session(phones.at(-2)!.email);
  const { body } = await rawCall(backend, 'POST /sync', { token, body: {} });
  expect(
    RELEASED_REPLIES.get('POST /sync')!.safeParse(body).error,
    'the app of 1.0.0 can read it all',
  ).toBeUndefined();
}

function refusalsHaveACause(logbook: Logbook) {
  for (const saved of [...logbook.writes, ...logbook.readings].filter(wasRefused)) {
    const { vehicleId = '', type } =
      'change' in saved ? saved.change : { ...saved, type: 'readings.add' };
    const title = 'change' in saved && type.startsWith('reminder.') && saved.deadline?.title;
    const hasCause =
      logbook.accepted('vehicle.delete', vehicleId).length > 0 ||
      logbook.everLost(vehicleId, saved.phone.email) ||
      // The alert of a note may have come from such a reading.
      (['readings.add', 'alert.note'].includes(type) && logbook.everUnpaired.has(vehicleId)) ||
      // A warranty's deadline leaves with its battery.
      (title === WARRANTY_TITLE && logbook.accepted('battery.replace', vehicleId).length > 0) ||
      takingsBack(logbook, vehicleId).some(({ deadline }) => deadline.title === title);
    expect(hasCause, `${type} is refused only if its target or the access to it is gone`).toBe(
      true,
    );
  }
}

/** Either can take a successor with it. */
const takingsBack = (logbook: Logbook, vehicleId: string) =>
  (['reminder.delete', 'reminder.reopen'] as const).flatMap((type) =>
    logbook.accepted(type, vehicleId),
  );

function deadlinesAddUp(logbook: Logbook, vehicleId: string, stored: Deadline[]) {
  for (const { data: first } of logbook.accepted('reminder.create', vehicleId)) {
    const ofSeries = ({ deadline }: { deadline: Deadline }) => deadline.title === first.title;
    const series = stored.filter(({ title }) => title === first.title);
    const takenBack = takingsBack(logbook, vehicleId).filter(ofSeries);
    const wasDeleted = takenBack.some(
      ({ type, data }) => type === 'reminder.delete' && data.id === first.id,
    );
    expect(
      series.some(({ id }) => id === first.id),
      'a deadline stays until it is deleted',
    ).toBe(!wasDeleted);
    expect(
      series.filter(({ doneAt, repeat }) => doneAt === null && repeat !== 'none').length,
      'a repeat never forks',
    ).toBeLessThan(2);
    if (takenBack.length > 0) continue;

    const doneYears = logbook
      .accepted('reminder.complete', vehicleId)
      .filter(ofSeries)
      .map(({ deadline }) => parseInt(deadline.dueDate));
    const years = new Set([
      parseInt(first.dueDate),
      ...(first.repeat === 'yearly' ? doneYears.map((year) => year + 1) : []),
    ]);
    expect(
      series.map(({ dueDate, doneAt }) => [parseInt(dueDate), doneAt !== null]).sort(),
      'deadlines and their successors exist once',
    ).toEqual([...years].map((year) => [year, doneYears.includes(year)]).sort());
    const lastEdit = logbook.accepted('reminder.edit', vehicleId).findLast(ofSeries);
    expect(
      series.map(({ notes }) => notes),
      'the last edit of a deadline stands',
    ).toContain(lastEdit?.data.notes ?? '');
  }
}

function readingsAddUp(logbook: Logbook, { id, battery, alerts }: Vehicle, history: Reading[]) {
  const saved = logbook.readings.filter(({ vehicleId }) => vehicleId === id);
  // A refused batch may have been sent before, when it was shorter.
  const isInDoubt = (one: SavedReading) => one.inDoubt || wasRefused(one);
  const kept = saved.filter(
    (one) =>
      !isInDoubt(one) || history.some(({ voltageMv }) => voltageMv === one.reading.voltageMv),
  );
  expect(history, 'each saved reading is in history once, at its true time').toEqual(
    kept.map(({ reading }) => reading),
  );
  if (saved.some(isInDoubt)) return;

  expect(battery.latest?.voltageMv, 'the newest reading shows').toBe(history.at(-1)?.voltageMv);
  for (const [type, limit] of [
    ['lowCharge', 50],
    ['deepDischarge', 20],
  ] as const) {
    const open = alerts.filter((alert) => alert.type === type && alert.state === 'open').length;
    const faults = Number(history.some(({ socPct }) => socPct < limit));
    const closed =
      logbook.accepted('battery.replace', id).length > 0 ||
      logbook.accepted('alert.acknowledge', id).some(({ data }) => data.type === type);
    expect(
      closed ? [0, faults] : [faults],
      'a fault is one open alert, until it is closed',
    ).toContain(open);
  }
}

function holdsOnlyWhatItMaySee(logbook: Logbook, phone: SimPhone, everyId: string[]) {
  const stored = JSON.stringify([...phone.storage.values]);
  expect(
    everyId.filter((id) => stored.includes(id)).sort(),
    'a phone stores the vehicles that it may see, and no trace of others',
  ).toEqual(logbook.visibleTo(phone.email).sort());
}

async function agreesWithServer(logbook: Logbook, phone: SimPhone, onServer: Vehicle[]) {
  await phone.launch();
  const { replica } = phone;
  expect(
    [replica.state().unsent, phone.realServerErrors],
    'the queue drains, and the server never fails',
  ).toEqual([[], 0]);

  for (const id of logbook.visibleTo(phone.email)) {
    const { members, invites, ...shared } = onServer.find((vehicle) => vehicle.id === id)!;
    const shown = replica.vehicle(id);
    const isMember = members.some(({ email }) => email === phone.email);
    if (!isMember) shared.reminders = [];
    expect(shown, 'a phone agrees with the server').toMatchObject({
      ...shared,
      members: members
        .slice(0, isMember ? undefined : 1)
        .map(({ userId, displayName }) => ({ userId, displayName })),
    });
    if (
      logbook.ownerOf(id) !== phone.email &&
      !logbook.manages(phone.email, logbook.ownerOf(id)!)
    ) {
      expect(
        JSON.stringify(shown).replaceAll(phone.email, ''),
        "a viewer holds nobody's address",
      ).not.toContain('@example.com');
    }
    await replica.watchHistory(id);
    if (!isMember) await phone.sync();
    const history = unpackReadings(replica.state().histories.get(id)!.columns);
    readingsAddUp(logbook, shown, history);
  }
}
