import { depotFleet } from '../../../dev/demo/depotFleet';
import { MIXED_FLEET } from '../../../dev/demo/mixedFleet';
import { seedAccount } from '../../../dev/demo/seed';
import { freshAddress } from '../../support/headlessPhone';
import { withFreshSerials } from '../support/fixtures';
import { statisticsTours } from './statisticsTours';
import { LONGEST_NAME, signInToDemo, type Tour } from './tour';

export const fleetTours: Record<string, Tour> = {
  ...statisticsTours,

  async 'the first vehicle'(phone, _site, stop) {
    const { t } = phone;

    await phone.signIn();
    await phone.tap(t.fleet.add);
    await stop('vehicle-form', t.vehicleForm.startStopHint);
    await phone.tap(t.common.yes, 'radio');
    await phone.fill(t.field.year, '12');
    await phone.tap(t.common.back);
    await phone.tap(t.fleet.add);
    await phone.tap(t.common.save);
    await stop('vehicle-form-wrong', t.rule.name);
    await phone.fill(t.field.name, LONGEST_NAME);
    await phone.fill(t.field.year, '2012');
    await phone.tap(t.common.no, 'radio');
    await phone.tap(t.common.save);
    await phone.openTab(t.statistics.title);
    await stop('statistics-empty', t.statistics.empty);
    await phone.tap(t.vehicleForm.edit);
    await stop('vehicle-edit', t.field.systemVolts);
    await phone.tap(t.vehicleForm.delete);
    await stop('vehicle-delete', t.vehicleForm.deleteWarning);
    await phone.tap(t.common.cancel);
    await phone.tap(t.common.back);
    await phone.sees(t.statistics.empty);
    await phone.tap(t.common.back);
    await stop('home-unpaired', t.sensor.pair);
  },

  async 'a home of one to three'(phone, site, stop) {
    const email = freshAddress();
    for (const [place, name] of ['Family car', 'Holiday camper', 'Old pickup'].entries()) {
      await seedAccount(
        site,
        email,
        withFreshSerials(MIXED_FLEET.filter(({ fields }) => fields.name === name)),
      );
      await (place === 0 ? phone.signIn(email) : phone.tap(phone.t.sync.now));
      await stop(`home-${place + 1}`, name);
    }
  },

  async 'the fleet list'(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await stop('fleet', 'Old pickup');
    await phone.fill(t.fleet.search, 'zzz');
    await stop('fleet-no-match', t.fleet.noMatch);
    await phone.tap(t.fleet.showAll);
    await phone.tap(t.fleet.more);
    await stop('fleet-menu', t.fleet.export);
    await phone.tap(t.fleet.select);
    await phone.tap(/^Old pickup/, 'checkbox');
    await stop('fleet-selecting', t.fleet.selected(1));
    await phone.tap(t.groups.set);
    await phone.fill(t.field.group, 'North depot');
    await stop('fleet-group', t.field.group);
    await phone.tap(t.common.save);
    await phone.tap(t.common.done);
    await phone.tap(t.fleet.sortAndFilter);
    await phone.tap('North depot', 'radio');
    await phone.tap(t.fleet.order.life, 'radio');
    await stop('fleet-sort', t.fleet.sortBy);
    await phone.tap(t.fleet.show(1));
    await stop('fleet-filtered', 'Old pickup');
  },

  async 'a depot, and its worn batteries'(phone, site, stop) {
    const { t } = phone;
    const fleet = withFreshSerials(depotFleet(40, 3)).map((vehicle, place) =>
      place < 7 ? { ...vehicle, story: { ...vehicle.story, healthPct: 36 + 2 * place } } : vehicle,
    );
    await phone.signIn((await seedAccount(site, freshAddress(), fleet)).email);
    await stop('depot', t.yard.title);
    await phone.openTab(t.alerts.tab);
    await stop('depot-alerts', t.alerts.title.weakBattery);
    await phone.openTab(t.fleet.title);
    await phone.tap(t.fleet.more);
    await phone.tap(t.battery.replaceSoon);
    await phone.tap(t.replacements.months(12), 'radio');
    await stop('replace-soon', t.replacements.share);
  },
};
