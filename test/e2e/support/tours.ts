import { MIXED_FLEET } from '../../../dev/demo/mixedFleet';
import { seedAccount } from '../../../dev/demo/seed';
import { fakeSensor } from '../../fakes/fakeSensorLink';
import { freshAddress } from '../../support/headlessPhone';
import { freshSerial } from '../../support/samples';
import type { BrowserPhone } from './browserPhone';
import { withFreshSerials, type TestSite } from './fixtures';

/** Waits for the text, and has the screen examined under that name. */
export type Stop = (name: string, text: string | RegExp) => Promise<void>;
type Tour = (phone: BrowserPhone, site: TestSite, stop: Stop) => Promise<void>;

const LONGEST_NAME = 'Refrigerated delivery van north depot 12';
const startOf = (text: string) => new RegExp(`^${text}`);

const firstRun: Tour = async (phone, site, stop) => {
  const { t } = phone;
  const email = freshAddress();
  const serial = freshSerial();
  await stop('welcome', t.welcome.promise);
  await phone.setSystem({ online: false });
  await stop('welcome-offline', t.welcome.offline);
  await phone.setSystem({ online: true, radio: 'denied' });
  await phone.fill(t.field.email, email);
  await phone.tap(t.welcome.signIn);
  await stop('code', t.welcome.codeTitle);
  await phone.fill(t.field.code, await site.codeFor(email));
  await stop('fleet-empty', t.fleet.empty);

  await phone.tap(t.fleet.add);
  await phone.tap(t.common.yes, 'radio');
  await phone.fill(t.field.year, '12');
  await phone.tap(t.common.save);
  await stop('vehicle-form-wrong', t.rule.name);
  await phone.fill(t.field.name, LONGEST_NAME);
  await phone.fill(t.field.year, '2012');
  await phone.tap(t.common.no, 'radio');
  await phone.tap(t.common.save);
  await stop('battery-no-sensor', t.verdict.next.noSensor);
  await phone.openTab(t.statistics.title);
  await stop('statistics-empty', t.statistics.empty);
  await phone.openTab(t.alerts.tab);
  await stop('alerts-empty', t.alerts.noneOpen);
  await phone.openTab(t.deadlines.tab);
  await stop('deadlines-empty', t.deadlines.empty);

  await phone.openTab(t.battery.tab);
  await phone.tap(t.sensor.pair);
  await stop('pair-denied', t.failure.denied);
  await phone.setSystem({ radio: 'ready' });
  await phone.hear([
    fakeSensor(serial, { voltageMv: 14_200 }),
    fakeSensor(freshSerial(), {}, { rssiDbm: -88 }),
  ]);
  await phone.tap(t.common.retry);
  await phone.tap(startOf(serial), 'radio');
  await stop('pair-chosen', t.sensor.kindLabel);
  await phone.tap(t.sensor.confirm);
  await phone.tap(t.battery.readNow);
  await stop('battery-live', t.battery.live);
  await phone.setSystem({ online: false });
  await phone.sees(t.sync.pending);
  await phone.hear([]);
  await stop('battery-out-of-range', t.failure.outOfRange);
  await phone.tap(t.vehicleForm.edit);
  await stop('vehicle-edit', t.field.systemVolts);
  await phone.tap(t.vehicleForm.delete);
  await stop('vehicle-delete', t.vehicleForm.deleteWarning);
  await phone.tap(t.common.cancel);
  await phone.tap(t.common.back);
  await phone.sees(t.battery.readNow);
  await phone.tap(t.common.back);
  await stop('fleet-one-offline', t.fleet.add);
};

async function signInToDemo(phone: BrowserPhone, site: TestSite) {
  const fleet = withFreshSerials(MIXED_FLEET);
  const owner = await seedAccount(site, freshAddress(), fleet);
  await phone.signIn(owner.email);
  return fleet;
}

const vehicle: Tour = async (phone, site, stop) => {
  const { t } = phone;
  await signInToDemo(phone, site);
  await phone.openVehicle('Holiday camper');
  await stop('battery-draining', t.forecast.highDrain);
  await phone.tap(t.common.about(t.forecast.title));
  await stop('forecast-info', t.forecast.explanation);
  await phone.tap(t.common.close);
  await phone.role('button', t.sensor.unpair).scrollIntoViewIfNeeded();
  await stop('battery-lower-half', t.sensor.unpair);

  await phone.tap(t.sharing.title);
  await phone.tap(t.sharing.inviteTitle);
  await phone.fill(t.field.email, 'driver@example.com');
  await stop('invite', t.sharing.send);
  await phone.tap(t.sharing.send);
  await stop('sharing', t.sharing.pending);
  await phone.tap(t.common.back);
  await phone.tap(t.compatibility.title);
  await phone.tap(t.compatibility.check);
  await stop('compatibility', t.compatibility.kitFits);
  await phone.tap(t.common.back);

  await phone.openTab(t.statistics.title);
  await stop('statistics-7', t.statistics.average);
  await phone.tap(t.statistics.days(90), 'radio');
  await stop('statistics-90', t.statistics.showMore);
  await phone.tap(t.common.back);

  await phone.openVehicle('Old pickup');
  await stop('battery-flat', t.verdict.next.deepDischarge);
  await phone.openTab(t.alerts.tab);
  await phone.tap(t.alerts.all, 'radio');
  await phone.role('button', t.alerts.acknowledge).nth(1).click();
  await stop('alerts', startOf(t.alerts.acknowledgedByYou));
  await phone.openTab(t.deadlines.tab);
  await stop('deadlines', t.deadlines.state.overdue);
  await phone.tap(t.deadlines.editOne('Oil change'));
  await stop('deadline-form', t.field.notifyDaysBefore);
};

const fleetTools: Tour = async (phone, site, stop) => {
  const { t } = phone;
  const fleet = await signInToDemo(phone, site);
  await stop('fleet', 'Holiday camper');
  await phone.fill(t.fleet.search, 'zzz');
  await stop('fleet-no-match', t.fleet.noMatch);
  await phone.tap(t.fleet.showAll);
  await phone.tap(t.fleet.more);
  await stop('fleet-menu', t.fleet.export);
  await phone.tap(t.fleet.select);
  await phone.tap(/^Old pickup/, 'checkbox');
  await stop('fleet-selecting', t.fleet.selected(1));
  await phone.tap(t.common.done);

  await phone.tap(t.fleet.more);
  await phone.tap(t.fleetImport.title);
  await phone.chooseFile(
    t.fleetImport.choose,
    'old.csv',
    Buffer.from('Name,Type\nBüs,bus', 'latin1'),
  );
  await stop('import-unreadable', t.fileFault.encoding);
  const rows = [
    'Name,Type,Year,Start-stop,Inspection',
    'Van 8,car,2019,no,2030-05-01',
    'Family car,,2015,,',
    'Hybrid,car,,yes,03/04/2030',
  ];
  await phone.chooseFile(t.fleetImport.choose, 'fleet.csv', rows.join('\n'));
  await stop('import-preview', t.fleetImport.confirm(2));
  await phone.tap(t.common.back);

  await phone.openTab(t.alerts.tab);
  await stop('fleet-alerts', t.alerts.acknowledge);
  await phone.openTab(t.deadlines.tab);
  await stop('fleet-deadlines', t.deadlines.state.overdue);

  await phone.openTab(t.fleet.title);
  await phone.hear(
    fleet.map(({ serial }, place) =>
      fakeSensor(serial, { socPct: 15 * place }, { fault: place === 0 ? 'busy' : 'none' }),
    ),
  );
  await phone.tap(t.yard.title);
  await stop('yard-results', t.yard.retryRest);
};

const settings: Tour = async (phone, _site, stop) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab(t.settings.title);
  const shownIn = {
    profile: t.settings.nameHint,
    alerts: t.settings.togglesHint,
    warnings: t.settings.warning.alertMail,
    display: t.settings.units,
    language: t.settings.phoneLanguage,
    account: t.settings.signOutOthers,
  };
  for (const [card, text] of Object.entries(shownIn)) {
    await phone.tap(startOf(t.settings[card as keyof typeof shownIn]));
    await stop(`settings-${card}`, text);
  }
  await phone.tap(t.settings.deleteAccount);
  await stop('delete-account', t.settings.deleteEffect(0));
};

/** Between them, these pass every screen. */
export const TOURS = {
  'the first run': firstRun,
  'a vehicle': vehicle,
  'the fleet tools': fleetTools,
  settings,
};
