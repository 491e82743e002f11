import { sampleReading } from '../../support/samples';
import { daysAgo, openPairedVehicle } from '../support/fixtures';
import { usagePatterns } from '../support/usagePatterns';
import type { Tour } from './tour';

export const statisticsTours: Record<string, Tour> = {
  async statistics(phone, site, stop) {
    const { statistics, common } = phone.t;
    const owner = await site.phone();
    const patterns = usagePatterns();
    for (const [name, readings] of Object.entries(patterns)) {
      await owner.addReadings(await owner.addVehicle({ name }), readings);
    }
    await owner.sync();
    await phone.signIn(owner.email);

    for (const name of Object.keys(patterns)) {
      await phone.openVehicle(name);
      await phone.openTab(statistics.title);
      await stop(`statistics-${name.toLowerCase().replace(' ', '-')}`, statistics.average);
      if (name === 'Daily van') {
        await phone.tap(statistics.days(90), 'radio');
        await phone.tap(statistics.earlier);
        await stop('statistics-90', statistics.average);
        await phone.text(statistics.showMore).scrollIntoViewIfNeeded();
        await stop('statistics-cranks', statistics.showMore);
        await phone.tap(statistics.all, 'radio');
        await stop('statistics-all', statistics.topic.health);
      }
      await phone.tap(common.back);
    }
  },

  async 'missing history, and a crash'(phone, site, stop) {
    const { t, page } = phone;
    await page.route(`${site.url}/vehicles/**`, (route) => route.abort());
    await page.route(`${site.url}/sync`, (route) =>
      route.request().postDataJSON()?.history.length ? route.abort() : route.continue(),
    );
    await openPairedVehicle(phone, site, [sampleReading(daysAgo(20))]);
    await phone.openTab(t.statistics.title);
    await stop('statistics-not-downloaded', t.statistics.notDownloaded);
    await phone.tap(t.statistics.all, 'radio');
    await stop('statistics-all-offline', t.common.retry);

    await page.unrouteAll();
    await phone.setSystem({ online: false });
    await phone.setSystem({ online: true });
    await phone.tap(t.statistics.days(7), 'radio');
    await stop('statistics-empty-period', t.statistics.emptyPeriod);

    // The chart's dates can then not be written, which takes its screen down.
    await page.evaluate(`delete Intl.DateTimeFormat.prototype.format`);
    await phone.tap(t.statistics.days(30), 'radio');
    await stop('crash', t.trouble.crashed);
  },
};
