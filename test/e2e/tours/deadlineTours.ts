import { fakeSensor } from '../../fakes/fakeSensorLink';
import { openNewVehicle, signInToDemo, type Tour } from './tour';

export const deadlineTours: Record<string, Tour> = {
  async deadlines(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openTab(t.deadlines.tab);
    await stop('fleet-deadlines', t.deadlines.state.overdue);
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
  },

  async 'the yard'(phone, site, stop) {
    const { t } = phone;
    const fleet = await signInToDemo(phone, site);
    await phone.hear(
      fleet.map(({ serial }, place) =>
        fakeSensor(serial, { socPct: 15 * place }, { fault: place === 0 ? 'busy' : 'none' }),
      ),
    );
    await phone.tap(t.yard.title);
    await stop('yard-results', t.yard.retryRest);
  },
};
