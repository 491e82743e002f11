import { LONGEST_NAME, signInToDemo, type Tour } from './tour';

export const fleetTours: Record<string, Tour> = {
  async 'the first vehicle'(phone, _site, stop) {
    const { t } = phone;

    await phone.signIn();
    await phone.tap(t.fleet.add);
    await phone.tap(t.common.yes, 'radio');
    await phone.fill(t.field.year, '12');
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
    await stop('fleet-one-offline', t.fleet.add);
  },

  async statistics(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await phone.openTab(t.statistics.title);
    await stop('statistics-7', t.statistics.average);
    await phone.tap(t.statistics.days(90), 'radio');
    await stop('statistics-90', t.statistics.showMore);
  },

  async 'the fleet list'(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await stop('fleet', 'Holiday camper');
    await phone.fill(t.fleet.search, 'zzz');
    await stop('fleet-no-match', t.fleet.noMatch);
    await phone.tap(t.fleet.showAll);
    await phone.tap(t.fleet.more);
    await stop('fleet-menu', t.fleet.export);
    await phone.tap(t.fleet.select);
    await phone.tap(/^Old pickup/, 'checkbox');
    await stop('fleet-selecting', t.fleet.selected(1));
  },
};
