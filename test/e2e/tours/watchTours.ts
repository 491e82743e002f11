import { fakeSensor } from '../../fakes/fakeSensorLink';
import { signInToDemo, startOf, type Tour } from './tour';

const FAULTS = ['busy', 'badChecksum'] as const;

export const watchTours: Record<string, Tour> = {
  async 'the yard'(phone, site, stop) {
    const { t } = phone;
    const fleet = await signInToDemo(phone, site);
    const sensors = fleet.map(({ serial }, place) =>
      fakeSensor(
        serial,
        { socPct: 15 * place, healthPct: place === 5 ? 30 : 90 },
        { fault: FAULTS[place] ?? 'none' },
      ),
    );
    await phone.hear([]);
    await phone.tap(t.yard.title);
    await stop('yard-scanning', t.yard.heard(0));
    await phone.tap(t.common.back);

    // A charging fault holds the round at its sensor.
    await phone.hear([
      fakeSensor(fleet[0]!.serial, { voltageMv: 12_100, alternator: 2 }, { rssiDbm: -30 }),
      ...sensors.slice(1),
    ]);
    await phone.tap(t.yard.title);
    await stop('yard-reading', t.yard.progress(1, fleet.length));
    await phone.tap(t.common.back);

    await phone.hear(sensors);
    await phone.tap(t.yard.title);
    await stop('yard-results', t.yard.retryRest);
  },

  async 'keeping watch'(phone, site, stop) {
    const { t } = phone;
    const fleet = await signInToDemo(phone, site);
    await phone.openTab(t.settings.title);
    await phone.tap(startOf(t.watch.background));
    await stop('settings-background', t.watch.backgroundHint);

    await phone.hear(
      fleet.map(({ serial }, place) => fakeSensor(serial, { socPct: 15 + 14 * place })),
    );
    await phone.openTab(t.fleet.title);
    await phone.tap(t.fleet.more);
    await phone.tap(t.depot.title);
    await stop('depot-setup', t.depot.pitch);
    await phone.setSystem({ radio: 'off', online: false });
    await phone.tap(t.depot.start);
    await stop('depot-trouble', t.depot.noLink);
    await phone.tap(t.depot.stop);

    await phone.setSystem({ radio: 'ready', online: true });
    await phone.tap(t.fleet.more);
    await phone.tap(t.depot.title);
    await phone.tap(t.depot.start);
    await stop('depot-watch', startOf(t.depot.readOf(fleet.length, fleet.length)));
  },
};
