import { depotFleet } from '../../dev/demo/depotFleet';
import { seedAccount } from '../../dev/demo/seed';
import { freshAddress } from '../support/headlessPhone';
import { sampleDeadline } from '../support/samples';
import { expect, inDays, test, withFreshSerials } from './support/fixtures';

test('an export imports back unchanged, and a member is removed from many vehicles', async ({
  phone,
  site,
}) => {
  const owner = await seedAccount(site, freshAddress(), withFreshSerials(depotFleet(5, 3)));
  await owner.addVehicle({ name: '=1+1' });
  await owner.sync();
  const email = freshAddress();
  await owner.api('inviteToMany', {
    body: { email, vehicleIds: [...owner.replica.state().vehicles.keys()] },
  });
  await phone.signIn(owner.email);

  await phone.tap('More');
  const csv = await phone.download('Export fleet status');
  expect(csv).toContain(`"'=1+1"`);
  await phone.tap('More');
  await phone.tap('Import vehicles');
  await phone.chooseFile('Choose a file', 'fleet.csv', csv);
  await expect(phone.role('checkbox')).toHaveText(['6Unchanged']);
  await phone.tap('Back');

  await phone.tap('More');
  await phone.tap('Select vehicles');
  await phone.tap('Select all 6');
  await phone.tap('Remove member');
  await phone.tap(`${email} 6 vehicles`);
  await phone.tap('Remove');
  await phone.sees(`${email} was removed`);
  expect(await site.rows('select from invites where email = $1', [email])).toEqual([]);
});

const BODIES = [
  ['Panel van', 'Ford', 'car'],
  ['Tipper', 'DAF', 'truck'],
  ['Minibus', 'Iveco', 'bus'],
  ['Gritter', 'MAN', 'truck'],
];

const OWN_FLEET = Array.from({ length: 50 }, (_, place) => {
  const [body, make, type] = BODIES[place % BODIES.length];
  const [name, plate, year] = [`Rover ${place + 1}`, `XK${10 + place} ABC`, 2010 + (place % 12)];
  const [group, dueDate] = [place < 30 ? 'Harbour' : 'Hillside', inDays(30 + place)];
  const cells = [
    name,
    plate,
    make,
    body,
    year,
    group,
    1000 * place + 17,
    dueDate.split('-').reverse().join('/'),
  ];
  return {
    cells,
    vehicle: {
      name,
      plate,
      make,
      type,
      year,
      group,
      reminders: [{ title: 'Roadworthy', dueDate }],
    },
  };
});

const ownList = (fleet: typeof OWN_FLEET) =>
  [
    'Works department',
    '',
    'Known as;Mark;Builder;Sort;New in;Kept at;Clock;Roadworthy',
    ...fleet.map(({ cells }) => cells.join(';')),
    `Total: ${fleet.length}`,
  ].join('\r\n');

test('Own list: a file with unknown headings gives 50 right vehicles in at most ten taps', async ({
  phone,
  site,
}) => {
  const second = await site.phone(await phone.signIn());
  phone.taps = 0;

  await phone.tap('Import vehicles');
  await phone.chooseFile('Choose a file', 'ours.csv', ownList(OWN_FLEET));
  await phone.sees('What is “Gritter”?', 'Import 38 vehicles');
  await phone.tap('Truck', 'radio');
  await phone.tap(/^Known as/);
  await phone.tap('Name', 'radio');
  await phone.tap('Kept at Harbour · Hillside Not imported');
  await phone.tap('Group', 'radio');
  await phone.tap('Import 50 vehicles');
  await phone.sees('50 vehicles imported, 1 row passed over');
  expect(phone.taps).toBeLessThanOrEqual(10);

  const synced = async () => {
    await second.sync();
    return [...second.replica.state().vehicles.values()].sort((a, b) =>
      a.plate.localeCompare(b.plate),
    );
  };
  await expect.poll(synced).toMatchObject(OWN_FLEET.map(({ vehicle }) => vehicle));

  await phone.relaunch();
  await phone.tap('More');
  await phone.tap('Import vehicles');
  await phone.chooseFile(
    'Choose a file',
    'ours.csv',
    ownList(OWN_FLEET).replace('Harbour', 'Hillside'),
  );
  await phone.sees('Group: Harbour → Hillside');
  await expect(phone.role('checkbox')).toHaveText(['1Changed', '49Unchanged', '1Left out']);
});

test('offline, a corrected file starts unfiltered, and an unclear row is asked about', async ({
  phone,
  site,
  context,
}) => {
  const owner = await site.phone();
  await owner.addVehicle({ name: 'Sprinter', plate: 'S 8' });
  await owner.sync();
  await phone.signIn(owner.email);
  await phone.sees(/^Sprinter/);
  await context.setOffline(true);

  await phone.tap('More');
  await phone.tap('Import vehicles');
  await phone.chooseFile('Choose a file', 'a.csv', 'Name,Plate,Year\nSprinter,S 3,1815\nBus,,2015');
  await phone.tap('1 Wrong', 'checkbox');
  await phone.chooseFile('Other file', 'a.csv', 'Name,Plate,Year\nSprinter,S 3,2015\nBus,,1815');
  await expect(phone.role('checkbox', '1 Wrong')).not.toBeChecked();
  await phone.tap('Decide each');
  await phone.tap('Which vehicle is it?');
  await phone.tap('Sprinter S 8', 'radio');
  await phone.sees('Plate: S 8 → S 3');
  await phone.tap('Import 1 vehicle');
  await phone.sees('1 vehicle imported, 1 row passed over');
});

test('reading a file can be cancelled', async ({ phone, site }) => {
  await phone.signIn();
  await phone.tap('Import vehicles');
  await phone.page.route(`${site.url}/sync`, () => undefined);
  await phone.chooseFile('Choose a file', 'a.csv', 'Name\nVan');
  await phone.sees('Reading the file');
  await phone.tap('Cancel');
  await expect(phone.role('button', 'Choose a file')).toHaveAttribute('aria-busy', 'false');
});

test('an old file does not bring back a deadline that was done long ago', async ({
  phone,
  site,
}) => {
  const owner = await site.phone();
  const vehicleId = await owner.addVehicle();
  for (const title of ['Inspection', 'Tyres', 'Wipers']) {
    const data = sampleDeadline({ title, dueDate: inDays(-100), repeat: 'none' });
    await owner.submit(
      { type: 'reminder.create', vehicleId, data },
      { type: 'reminder.complete', vehicleId, data: { id: data.id } },
    );
    await owner.sync();
  }
  await phone.signIn(owner.email);
  await phone.tap('More');
  await phone.tap('Import vehicles');
  await phone.chooseFile('Choose a file', 'old.csv', `Name,Inspection due\nVan,${inDays(-100)}`);
  await expect(phone.role('checkbox')).toHaveText(['1Unchanged']);
  await phone.chooseFile('Other file', 'new.csv', `Name,Inspection due\nVan,${inDays(-1)}`);
  await expect(phone.role('checkbox')).toHaveText(['1Changed']);
});
