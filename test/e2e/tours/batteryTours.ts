import { fakeSensor } from '../../fakes/fakeSensorLink';
import { freshSerial } from '../../support/samples';
import { openNewVehicle, signInToDemo, startOf, type Tour } from './tour';

export const batteryTours: Record<string, Tour> = {
  async 'a new vehicle'(phone, site, stop) {
    const { t } = phone;
    const serial = freshSerial();
    await phone.setSystem({ radio: 'denied' });
    await openNewVehicle(phone, site);
    await stop('battery-no-sensor', t.verdict.next.pair);
    await phone.openTab(t.alerts.tab);
    await stop('alerts-empty', t.alerts.noneOpen);
    await phone.openTab(t.battery.tab);
    await phone.tap(t.sensor.pair);
    await stop('pair-denied', t.failure.denied);
    await phone.setSystem({ radio: 'ready' });
    await phone.hear([
      fakeSensor(serial, { voltageMv: 13_100 }),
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
  },

  async 'batteries in use'(phone, site, stop) {
    const { t } = phone;
    await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await stop('battery-draining', t.forecast.highDrain);
    await phone.tap(t.common.about(t.forecast.title));
    await stop('forecast-info', t.forecast.explanation);
    await phone.tap(t.common.close);
    await phone.role('button', t.sensor.unpair).scrollIntoViewIfNeeded();
    await stop('battery-lower-half', t.sensor.unpair);

    await phone.tap(t.common.back);
    await phone.openVehicle('Old pickup');
    await stop('battery-flat', startOf(t.verdict.next.chargeNow));
    await phone.openTab(t.alerts.tab);
    await phone.tap(t.alerts.all, 'radio');
    await phone.role('button', t.alerts.acknowledge).nth(1).click();
    await phone.tap(t.alertNote.add);
    await stop('alert-note', t.alertNote.hint);
    await phone.tap(t.common.cancel);
    await phone.tap(startOf(t.alerts.title.deepDischarge));
    await stop('alerts', startOf(t.alerts.acknowledgedByRole.you));
    await phone.tap(t.common.back);
    await phone.openTab(t.alerts.tab);
    await stop('fleet-alerts', t.alerts.title.weakBattery);
  },

  async 'care of a battery'(phone, site, stop) {
    const { t } = phone;
    const fleet = await signInToDemo(phone, site);
    await phone.openVehicle('Holiday camper');
    await phone.tap(t.parking.change);
    await stop('park-until', t.parking.beforeLeaving);
    await phone.tap(t.common.cancel);
    await stop('parked', t.parking.endsWithDrive);
    await phone.tap(t.common.back);

    await phone.openVehicle('Weekend roadster');
    await phone.role('group', t.battery.alternator).scrollIntoViewIfNeeded();
    await stop('on-a-charger', t.charging.title);
    await phone.tap(t.battery.replaced);
    await stop('battery-replaced', t.battery.replacedEffect);
    await phone.tap(t.common.cancel);

    await phone.tap(t.sensor.unpair);
    await phone.tap(t.sensor.unpair);
    await phone.hearOne(fleet[0].serial);
    await phone.tap(t.sensor.pair);
    await phone.tap(t.sensor.confirm);
    await stop('pair-move', t.sensor.moveQuestion('Family car'));
  },

  async 'a guided check'(phone, site, stop) {
    const { t } = phone;
    const fleet = await signInToDemo(phone, site);
    const { serial } = fleet.find(({ fields }) => fields.name === 'Delivery van')!;
    await phone.openVehicle('Delivery van');
    await stop('battery-charging-fault', t.batteryReport.forWorkshop);
    await phone.tap(startOf(t.check.title));
    await stop('check-last', t.check.conclusion.undercharges);
    await phone.hearOne(serial);
    await phone.tap(t.check.begin);
    await phone.sees(t.check.order.rest);
    await phone.hearOne(serial, { voltageMv: 12_100, crankMinMv: 7100 });
    await stop('check-start', t.check.order.start);
    await phone.tap(t.check.willNotStart);
    await stop('check-result', t.check.conclusion.tooWeak);
  },
};
