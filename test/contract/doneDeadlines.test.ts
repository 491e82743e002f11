import { expect, test } from 'vitest';
import { DONE_PAGE_SIZE, RECENT_DONE } from '../../src/domain/deadlines/archiveDeadlines';
import { isOpenDeadline } from '../../src/domain/records/deadline';
import { createMemoryApi } from '../fakes/memoryApi';
import { HeadlessPhone } from '../support/headlessPhone';
import { sampleDeadline } from '../support/samples';
import { backendForSuite } from '../support/serverSuite';

const backends = { real: await backendForSuite(), 'in-memory': createMemoryApi(Date.now) };

test.each(Object.entries(backends))(
  'the %s server sends the last done deadlines, pages the rest, and still applies writes to them',
  async (_, backend) => {
    const phone = await HeadlessPhone.signIn(backend);
    const vehicleId = await phone.addVehicle();
    const first = sampleDeadline({ dueDate: '2027-01-31', repeat: 'monthly' });
    await phone.submit({ type: 'reminder.create', vehicleId, data: first });
    await phone.sync();
    const offline = await phone.relaunch();
    const open = () => phone.replica.vehicle(vehicleId).reminders.filter(isOpenDeadline);
    for (let month = 0; month < 40; month++) {
      await phone.submit({ type: 'reminder.complete', vehicleId, data: { id: open()[0].id } });
    }
    await phone.sync();
    expect(phone.replica.vehicle(vehicleId).reminders).toHaveLength(1 + RECENT_DONE);

    const page = (skip: number) =>
      phone.api('doneDeadlines', { params: { id: vehicleId }, querystring: { skip } });
    const [latest, rest] = [await page(0), await page(DONE_PAGE_SIZE)];
    expect([latest.more, latest.reminders[0].dueDate]).toEqual([true, '2030-04-30']);
    expect([rest.more, rest.reminders.length, rest.reminders.at(-1)]).toMatchObject([
      false,
      10,
      first,
    ]);

    const { id } = first;
    await offline.submit({
      type: 'reminder.edit',
      vehicleId,
      data: { id, seenOpen: true, notes: 'Gate 4' },
    });
    await offline.sync();
    await phone.submit({ type: 'reminder.reopen', vehicleId, data: { id } });
    await phone.sync();
    expect(
      open()
        .map(({ dueDate, repeat, notes }) => `${dueDate} ${repeat} ${notes}`)
        .sort(),
    ).toEqual(['2027-01-31 none ', '2030-05-31 monthly Gate 4']);
  },
);

test.each(Object.entries(backends))(
  'the %s server reminds of an extended warranty, however long ago its deadline was done',
  async (_, backend) => {
    const phone = await HeadlessPhone.signIn(backend);
    const vehicleId = await phone.addVehicle();
    const open = () => phone.replica.vehicle(vehicleId).reminders.filter(isOpenDeadline);
    const save = (type, data) => phone.submit({ type, vehicleId, data }).then(() => phone.sync());
    const warranty = (warrantyUntil) => ({ warrantyUntil, warrantyTitle: 'Warranty' });

    await save('battery.edit', warranty('2090-03-01'));
    await save('reminder.complete', { id: open()[0].id });
    for (let later = 0; later < RECENT_DONE; later++) {
      await save('reminder.create', sampleDeadline({ repeat: 'none' }));
      await save('reminder.complete', { id: open()[0].id });
    }
    await save('battery.edit', warranty('2092-03-01'));
    expect(open()).toMatchObject([{ title: 'Warranty', dueDate: '2092-03-01' }]);
  },
);
