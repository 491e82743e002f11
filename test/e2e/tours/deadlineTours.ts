import { openDeadlines, syncSoon } from '../deadlineScenes';
import { inDays } from '../support/fixtures';
import { openNewVehicle, signInToDemo, type Tour } from './tour';
import { watchTours } from './watchTours';

export const deadlineTours: Record<string, Tour> = {
  async deadlines(phone, site, stop) {
    const { t } = phone;
    await phone.setSystem({ permission: 'granted' });
    await signInToDemo(phone, site);
    await phone.openTab(t.deadlines.tab);
    await stop('fleet-deadlines', t.deadlines.group.overdue);
    await phone.tap(t.deadlines.select);
    await phone.role('checkbox').first().click();
    await stop('fleet-deadlines-selected', t.deadlines.markManyDone);
    await phone.tap(t.deadlines.move);
    await stop('fleet-deadlines-move', t.deadlines.moveMany(1));
    await phone.tap(t.common.cancel);
    await phone.openTab(t.fleet.title);
    await phone.openVehicle('Old pickup');
    await phone.openTab(t.deadlines.tab);
    await stop('deadlines', t.deadlines.state.overdue);
    await phone.tap(t.deadlines.editOne('Oil change'));
    await stop('deadline-form', t.field.notifyDaysBefore);
  },

  async 'no deadlines'(phone, site, stop) {
    const { t } = phone;
    await openNewVehicle(phone, site);
    await phone.openTab(t.deadlines.tab);
    await stop('deadlines-empty', t.deadlines.empty);
    await phone.tap(t.deadlines.add);
    await stop('deadline-new', t.field.insurance);
  },

  async 'done deadlines'(phone, site, stop) {
    const { t } = phone;
    await phone.setSystem({ permission: 'denied' });
    const customRepeat = { every: 18, unit: 'months', from: 'done' } as const;
    const { deadlines, onOtherPhone } = await openDeadlines(phone, site, [
      { title: 'Tyres', dueDate: inDays(-90) },
      { title: 'Wipers', dueDate: inDays(-30), notes: 'Both blades, 650 mm' },
      { title: 'Tachograph calibration', dueDate: inDays(3), customRepeat },
      { title: 'Road tax' },
    ]);
    await stop('deadlines-denied', t.notifications.mailedInstead);
    await phone.tap(t.deadlines.editOne('Tachograph calibration'));
    await phone.text(t.deadlines.countedFrom.done).scrollIntoViewIfNeeded();
    await stop('deadline-custom', t.field.repeatFrom);
    await onOtherPhone('complete', deadlines.slice(0, 3));
    await syncSoon(phone);
    await stop('deadline-done-elsewhere', t.deadlines.gone.done('Tachograph calibration'));
    await phone.tap(t.common.cancel);
    await phone.tap(t.deadlines.editOne('Road tax'));
    await onOtherPhone('delete', deadlines.slice(3));
    await phone.setSystem({ permission: 'granted' });
    await syncSoon(phone);
    await stop('deadline-deleted-elsewhere', t.deadlines.gone.deleted('Road tax'));
    await phone.tap(t.common.close);
    await phone.tap(t.deadlines.group.done);
    await stop('deadlines-done', t.deadlines.older);
  },

  ...watchTours,
};
