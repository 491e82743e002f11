import { fakeSensor } from '../../fakes/fakeSensorLink';
import { freshSerial } from '../../support/samples';
import { openNewVehicle, signInToDemo, startOf, type Tour } from './tour';

export const batteryTours: Record<string, Tour> = {
  async 'a new vehicle'(phone, site, stop) {
    const { t } = phone;
    const serial = freshSerial();
    await phone.setSystem({ radio: 'denied' });
    await openNewVehicle(phone, site);
    await stop('battery-no-sensor', t.verdict.next.noSensor);
    await phone.openTab(t.alerts.tab);
    await stop('alerts-empty', t.alerts.noneOpen);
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
    await stop('battery-flat', t.verdict.next.deepDischarge);
    await phone.openTab(t.alerts.tab);
    await phone.tap(t.alerts.all, 'radio');
    await phone.role('button', t.alerts.acknowledge).nth(1).click();
    await stop('alerts', startOf(t.alerts.acknowledgedByYou));
    await phone.tap(t.common.back);
    await phone.openTab(t.alerts.tab);
    await stop('fleet-alerts', t.alerts.acknowledge);
  },
};
