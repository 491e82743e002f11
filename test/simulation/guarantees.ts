import { expect } from 'vitest';
import { loadVehicles } from '../../server/src/vehicles/loadVehicles';
import type { Deadline } from '../../src/domain/records/deadline';
import { unpackReadings } from '../../src/domain/records/readingColumns';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { wasRefused, type Logbook } from './logbook';
import type { SimPhone } from './simPhone';
import type { World } from './world';

export async function checkGuarantees({ backend, logbook, phones }: World): Promise<void> {
  const everyId = [...new Set(logbook.writes.map(({ change }) => change.vehicleId))];
  const onServer = await loadVehicles(backend.context.pool, everyId);
  expect(onServer.map(({ id }) => id).sort(), 'saved vehicles exist, deleted ones do not').toEqual(
    logbook
      .livingVehicles()
      .map(({ vehicleId }) => vehicleId)
      .sort(),
  );

  refusalsHaveACause(logbook);
  for (const vehicle of onServer) {
    theLastEditWins(logbook, vehicle);
    eachRepeatHasOneSuccessor(logbook, vehicle);
    alertsFollowTheReadings(logbook, vehicle);
  }
  for (const phone of phones) {
    holdsOnlyWhatItMaySee(logbook, phone, everyId);
    await agreesWithServer(logbook, phone, onServer);
  }
}

const readingsOf = (logbook: Logbook, id: string) =>
  logbook.readings
    .filter((saved) => saved.vehicleId === id && !wasRefused(saved))
    .map(({ reading }) => reading);

function refusalsHaveACause(logbook: Logbook) {
  for (const saved of [...logbook.writes, ...logbook.readings].filter(wasRefused)) {
    const { vehicleId } = 'change' in saved ? saved.change : saved;
    const target =
      'change' in saved && /reminder.(edit|complete)/.test(saved.change.type) && saved.deadline;
    const hasCause =
      logbook.accepted('vehicle.delete', vehicleId).length > 0 ||
      logbook.everRemoved.has(`${vehicleId} ${saved.phone.email}`) ||
      logbook
        .accepted('reminder.delete', vehicleId)

        // Deleting a repeat before it was completed means that its successors never existed.
        .some(
          ({ deadline }) =>
            target && deadline.title === target.title && deadline.dueDate <= target.dueDate,
        );
    expect(hasCause, 'a write is refused only if its target or the access to it is gone').toBe(
      true,
    );
  }
}

function theLastEditWins(logbook: Logbook, vehicle: Vehicle) {
  const edits = [
    ...logbook.accepted('vehicle.create', vehicle.id),
    ...logbook.accepted('vehicle.edit', vehicle.id),
  ];
  expect(vehicle, 'each field has its last edit').toMatchObject(
    Object.assign({}, ...edits.map(({ data }) => data)),
  );
  for (const { id, notes } of vehicle.reminders) {
    const last = logbook
      .accepted('reminder.edit', vehicle.id)
      .findLast(({ data }) => data.id === id);
    if (last) expect(notes, 'each deadline has its last edit').toBe(last.data.notes);
  }
}

function eachRepeatHasOneSuccessor(logbook: Logbook, vehicle: Vehicle) {
  const nameOf = ({ title, dueDate }: Pick<Deadline, 'title' | 'dueDate'>, yearsOn = 0) =>
    `${title} ${parseInt(dueDate) + yearsOn}`;
  const completed = logbook
    .accepted('reminder.complete', vehicle.id)
    .map(({ deadline }) => deadline);
  const expected = new Set([
    ...logbook.accepted('reminder.create', vehicle.id).map(({ data }) => nameOf(data)),
    ...completed.filter(({ repeat }) => repeat === 'yearly').map((done) => nameOf(done, 1)),
  ]);
  for (const { deadline } of logbook.accepted('reminder.delete', vehicle.id)) {
    expected.delete(nameOf(deadline));
  }

  expect(
    vehicle.reminders.map((reminder) => `${nameOf(reminder)} ${reminder.doneAt !== null}`).sort(),
    'deadlines and their successors exist once',
  ).toEqual(
    [...expected]
      .map((name) => `${name} ${completed.some((done) => nameOf(done) === name)}`)
      .sort(),
  );
}

function alertsFollowTheReadings(logbook: Logbook, vehicle: Vehicle) {
  const readings = readingsOf(logbook, vehicle.id);
  expect(vehicle.battery.latest ?? undefined, 'the newest reading shows').toEqual(readings.at(-1));
  for (const [type, limit] of [
    ['lowCharge', 50],
    ['deepDischarge', 20],
  ] as const) {
    const open = vehicle.alerts.filter(
      (alert) => alert.type === type && alert.state === 'open',
    ).length;
    const faults = Number(readings.some(({ socPct }) => socPct < limit));
    const acknowledged = logbook
      .accepted('alert.acknowledge', vehicle.id)
      .some(({ data }) => data.type === type);
    expect(
      acknowledged ? [0, faults] : [faults],
      'a fault is one open alert, until it is acknowledged',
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
    if (!members.some(({ email }) => email === phone.email)) shared.reminders = [];
    expect(shown, 'a phone agrees with the server').toMatchObject({
      ...shared,
      members: members.map(({ userId }) => ({ userId })),
    });
    if (shown.ownerId !== replica.state().profile.id) {
      expect(
        JSON.stringify(shown).replaceAll(phone.email, ''),
        "a viewer holds nobody's address",
      ).not.toContain('@example.com');
    }
    await replica.watchHistory(id);
    const history = unpackReadings(replica.state().histories.get(id)!.columns);
    expect(history, 'each saved reading is in history once, at its true time').toEqual(
      readingsOf(logbook, id),
    );
  }
}
