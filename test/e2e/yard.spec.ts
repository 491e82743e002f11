import { depotFleet } from '../../dev/demo/depotFleet';
import { seedAccount } from '../../dev/demo/seed';
import { fakeSensor } from '../fakes/fakeSensorLink';
import { freshAddress } from '../support/headlessPhone';
import { freshSerial } from '../support/samples';
import { expect, test, withFreshSerials } from './support/fixtures';

test('a yard is read offline, can be cancelled, and retries only the rest', async ({
  phone,
  site,
}) => {
  const fleet = withFreshSerials(depotFleet(6, 2));
  const owner = await seedAccount(site, freshAddress(), fleet);
  await phone.hear([]);
  await phone.signIn(owner.email);
  await phone.tap('Read all nearby');
  await phone.setSystem({ online: false });
  await phone.tap('Cancel');
  await expect(phone.text(/^Not tried · /)).toHaveCount(6);

  await phone.hear(
    fleet.map(({ serial }, place) =>
      fakeSensor(serial, { socPct: 61 }, { fault: place < 2 ? 'busy' : 'none' }),
    ),
  );
  await phone.tap('Retry the rest');
  await expect(phone.app).toContainText('4Read2Busy0Out of range');
  await phone.hear(fleet.map(({ serial }) => fakeSensor(serial, { socPct: 62 })));
  await phone.tap('Retry the rest');
  await expect(phone.text('62 %')).toHaveCount(2);

  await phone.setSystem({ online: true });
  const charges = () =>
    owner
      .sync()
      .then(() =>
        [...owner.replica.state().vehicles.values()]
          .map(({ battery }) => battery.latest?.socPct)
          .sort(),
      );
  await expect.poll(charges).toEqual([61, 61, 61, 61, 62, 62]);
});

test('the results count a worn battery as work, and vehicles with no sensor', async ({
  phone,
  site,
}) => {
  const serials = Array.from({ length: 5 }, freshSerial);
  const owner = await site.phone();
  for (const expectedSerial of serials) await owner.addVehicle({ expectedSerial });
  await owner.addVehicle({ name: 'Trailer tug' });
  await owner.sync();
  await phone.signIn(owner.email);
  const findings = [{ healthPct: 30 }, { socPct: 35 }];
  await phone.hear(serials.map((serial, place) => fakeSensor(serial, findings[place])));
  await phone.tap('Read all nearby');
  await phone.sees('2 vehicles need work', /^Worn battery, 30.% health/);
  await expect(phone.app).toContainText('5Read0Busy0Out of range1No sensor');
});
