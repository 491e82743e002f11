import { isOpenDeadline } from '../../src/domain/records/deadline';
import { sampleDeadline } from '../support/samples';
import { openDeadlines, syncSoon } from './deadlineScenes';
import { expect, inDays, test } from './support/fixtures';

test('Custom repeat: every 6 weeks from the due date, then 2 years from the day it is done', async ({
  phone,
  site,
}) => {
  await openDeadlines(phone, site, []);
  await phone.tap('Add deadline');
  await phone.tap('Inspection');
  await phone.pickDate('2090-01-31');
  await phone.tap('Custom', 'radio');
  await phone.fill('Repeat every', '0');
  await phone.tap('Save');
  await phone.sees('Enter a whole number from 1 to 99');
  await phone.fill('Repeat every', '6');
  await phone.tap('Weeks', 'radio');
  await phone.tap('Save');
  const cards = phone.role('group', 'Inspection');
  await phone.tap('Mark done: Inspection');
  await expect(cards).toHaveText([/14 Mar 2090.*Every 6 weeks/, /31 Jan 2090.*Done/]);
  await phone.tap('Undo');
  await expect(cards).toHaveText([/31 Jan 2090.*Pending/]);

  await phone.tap('Edit: Inspection');
  await phone.fill('Repeat every', '2');
  await phone.tap('Years', 'radio');
  await phone.tap('Day it is done', 'radio');
  await phone.tap('Save');
  await phone.tap('Mark done: Inspection');
  await expect(cards.first()).toHaveText(/in 73[01] days.*2 years after done/);
});

test('a double tap marks one deadline done', async ({ phone, site }) => {
  await openDeadlines(phone, site, [{ repeat: 'monthly' }]);
  await phone.role('button', 'Mark done: Inspection').dblclick({ delay: 60 });
  await phone.tap('Done');
  await expect(phone.role('group', 'Inspection')).toHaveText([/28 Feb.*Pending/, /31 Jan.*Done/]);
});

test('done deadlines are folded away, and an archived one can be reopened', async ({
  phone,
  site,
}) => {
  const jobs = [1, 2, 3, 4].map((day) => ({ title: `Job ${day}`, dueDate: inDays(20 + day) }));
  const { onOtherPhone } = await openDeadlines(phone, site, jobs);
  await onOtherPhone('complete');
  await phone.relaunch();
  await phone.openVehicle('Van');
  await phone.openTab('Deadlines');
  const cards = phone.role('group', /^Job/);
  await expect(cards).toHaveCount(0);
  await phone.tap('Done');
  await expect(cards).toHaveText([/^Job 4/, /^Job 3/]);
  await phone.tap('Show older ones');
  await phone.tap('Reopen: Job 1');
  await expect(cards).toHaveText([/^Job 1.*Pending/, /^Job 4/, /^Job 3/, /^Job 2/]);

  await phone.tap('Edit: Job 4');
  await phone.pickDate(inDays(2));
  await phone.tap('Save');
  await expect(cards.first()).toHaveText(/^Job 4.*Due/);
});

test('an open sheet says why its deadline went', async ({ phone, site }) => {
  const { deadlines, onOtherPhone } = await openDeadlines(phone, site, [
    { repeat: 'yearly' },
    { title: 'Wipers' },
  ]);
  await phone.tap('Edit: Inspection');
  await phone.fill('Notes', 'Gate 4');
  await onOtherPhone('complete', deadlines.slice(0, 1));
  await syncSoon(phone);
  await phone.sees('“Inspection” was marked done on another phone.');
  await phone.tap('Save');
  await expect(phone.role('group', 'Inspection').first()).toHaveText(/31 Jan 2091.*Gate 4/);

  await phone.tap('Edit: Wipers');
  await onOtherPhone('delete', deadlines.slice(1));
  await syncSoon(phone);
  await phone.sees('“Wipers” was deleted on another phone.');
});

test("a fleet's deadlines are found by plate or title, and moved, done and deleted together", async ({
  phone,
  site,
}) => {
  const owner = await site.phone();
  for (const plate of ['AB 1', 'AB 2', 'XY 3']) {
    const vehicleId = await owner.addVehicle({ name: 'Sprinter', plate });
    for (const title of ['Inspection', 'Tyres']) {
      await owner.submit({ type: 'reminder.create', vehicleId, data: sampleDeadline({ title }) });
    }
  }
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.openTab('Deadlines');
  async function select(search: string, count: number) {
    await phone.fill('Search', search);
    await phone.tap('Select');
    await phone.tap(`Select all ${count}`);
  }

  await select('tyres', 3);
  await phone.tap('Move');
  await phone.pickDate('2090-06-01');
  await phone.tap('Move');
  await phone.sees('3 deadlines moved to 1 Jun 2090');
  await select('xy', 2);
  await phone.tap('Delete');
  await phone.sees('Delete 2 deadlines?');
  await phone.tap('Delete');
  await select('inspection', 2);
  await phone.tap('Mark done');
  await phone.sees('2 deadlines marked done');

  const open = () =>
    [...owner.replica.state().vehicles.values()].flatMap(({ plate, reminders }) =>
      reminders.filter(isOpenDeadline).map(({ title, dueDate }) => `${plate} ${title} ${dueDate}`),
    );
  await expect
    .poll(() => owner.sync().then(() => open().sort()))
    .toEqual(['AB 1 Tyres 2090-06-01', 'AB 2 Tyres 2090-06-01']);
});
