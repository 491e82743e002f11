import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { describe, expect, test } from 'vitest';
import { HeadlessPhone } from '../../../test/support/headlessPhone';
import { freshSerial } from '../../../test/support/samples';
import { folderForSuite } from '../../../test/support/scratchFolder';
import { runServerCommand, spawnServer } from '../../../test/support/serverProcess';
import { backendForSuite, rawCall } from '../../../test/support/serverSuite';
import { readCatalogFile } from '../catalog/catalogFile';

const backend = await backendForSuite();
const admin = (...args: string[]) => runServerCommand('admin', args, backend.environment);
const folder = folderForSuite();

describe('the server', () => {
  test.each([
    [
      { AUTH_SECRET: 'short', MAIL_FROM: '' },
      /^Set MAIL_FROM to the address .* Set AUTH_SECRET to a random secret .*\n$/,
    ],
    [{ DATABASE_URL: '' }, /^Set DATABASE_URL to PostgreSQL's address.*\n$/],
    [{ PORT: 'http' }, /^Set PORT to a port from 0 to 65535\.\n$/],
  ])('with %o says in one line what to set', (wrong, line) => {
    expect(runServerCommand('server', [], { ...backend.environment, ...wrong })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(line),
    });
  });

  test('without its database says so in one line, and keeps the password to itself', async () => {
    const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${await getPort()}/`;
    const { stderr } = runServerCommand('server', [], { ...backend.environment, DATABASE_URL });
    expect(stderr).toMatch(/^Cannot use PostgreSQL at 127.0.0.1:\d+ .* set DATABASE_URL\.\n$/);
    expect(stderr).not.toContain('hunter2');
  });

  test('logs no code, token or address, even when a mail fails', async () => {
    const server = await spawnServer(backend.environment);
    const phone = await HeadlessPhone.signIn({ ...server, codeFor: backend.codeFor });
    await phone.sync();
    await rawCall(server, `GET /nowhere?${phone.email}`);
    backend.mailbox.refusal = { responseCode: 550, message: `<${phone.email}> is unknown` };
    await expect(phone.api('requestCode', { body: { email: phone.email } })).rejects.toMatchObject({
      reason: 'mailUnavailable',
    });
    await server.stop();

    const log = server.log.join('\n');
    expect(log).toContain('<[address]> is unknown');
    expect(log).not.toMatch(
      new RegExp(
        `${phone.email}|${phone.session.token}|\\b${await backend.codeFor(phone.email)}\\b`,
      ),
    );
  });
});

describe('load-catalog', () => {
  const SAMPLE = 'dev/demo/sampleCatalog.csv';
  const sample = readFileSync(SAMPLE, 'utf8');

  test('loads all or nothing, and names each bad row', async () => {
    expect(admin('load-catalog', SAMPLE)).toMatchObject({
      status: 0,
      stdout: 'The catalog now has 107 entries.\n',
    });
    const file = join(folder, 'bad.csv');
    writeFileSync(
      file,
      [
        'make,model,from,to,battery,kit',
        'Fiat,Uno,1983,1995,L1,yes',
        'Fiat,,198x,1995,L1,yes',
        'Fiat,Tipo,1995,1988,L1,no',
      ].join('\n'),
    );
    expect(admin('load-catalog', file)).toMatchObject({
      status: 1,
      stderr:
        'Row 3: modelPattern is empty; yearFrom "198x" is not a year.\nRow 4: yearTo is before yearFrom.\nNothing was loaded. Problems: 2.\n',
    });
    writeFileSync(file, sample, 'latin1');
    expect(admin('load-catalog', file).stderr).toContain('not UTF-8');
    expect(await backend.rows('select from catalog_entries')).toHaveLength(107);
  });

  test('reads the file alike as a spreadsheet saves it', () => {
    const saved = `\ufeff${sample}\n,,,,,\n`
      .replaceAll(',', ';')
      .replaceAll(';yes', ';TRUE')
      .replace('modelPattern', 'Model pattern')
      .replaceAll('\n', '\r\n');
    expect(readCatalogFile(Buffer.from(saved))).toEqual(readCatalogFile(Buffer.from(sample)));
  });
});

test("release-sensor frees a serial, and the old owner's phone hears of it", async () => {
  const [phone, serial] = [await backend.phone(), freshSerial()];
  const vehicleId = await phone.addVehicle();
  await phone.sync();
  await phone.api('pairSensor', { body: { vehicleId, serial, kind: 'kit' } });
  await phone.sync();

  expect(admin('release-sensor', serial.toLowerCase()).status).toBe(0);
  expect(admin('release-sensor', serial).stderr).toBe(`No vehicle has the sensor ${serial}.\n`);
  await phone.sync();
  expect(phone.replica.vehicle(vehicleId).sensor).toBeNull();
});

test('mark-restored makes every cursor start over', async () => {
  const phone = await backend.phone();
  await phone.addVehicle();
  await phone.sync();
  const { cursor } = await phone.replica.nextUpload(0);
  admin('mark-restored');
  expect(
    (await rawCall(backend, 'POST /sync', { token: phone.session.token, body: { cursor } })).body
      .vehicles,
  ).toHaveLength(1);
});
