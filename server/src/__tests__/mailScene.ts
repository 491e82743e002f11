import { expect } from 'vitest';
import type { Reading } from '../../../src/domain/records/reading';
import type { HeadlessPhone } from '../../../test/support/headlessPhone';
import { sampleReading } from '../../../test/support/samples';
import { backendForSuite } from '../../../test/support/serverSuite';
import { deliverDueMail } from '../mail/deliverMail';

export const PUBLIC_URL = 'https://api.cranklight.test';

/** A server for one test file, with ways to cause mail and to see it. */
export async function mailScene() {
  const backend = await backendForSuite({ settings: { LOG_LEVEL: 'silent', PUBLIC_URL } });

  /** Lets the time pass, and has three more workers share the outbox with the server's own. */
  async function after(ms: number) {
    backend.travel(ms);
    await Promise.all(
      [1, 2, 3].map(() => deliverDueMail(backend.context, { warn: () => undefined })),
    );
    const claims = `select from outbox where claimed_until is not null union all
    select from pg_locks join pg_database on oid = database where locktype = 'advisory' and datname = current_database()`;
    await expect.poll(() => backend.rows(claims)).toEqual([]);
  }

  const mailsTo = ({ email }: HeadlessPhone) =>
    backend.mailbox.mails.filter(
      ({ to, subject }) => to === email && !subject.includes('with you on Cranklight'),
    );
  const countsFor = (...phones: HeadlessPhone[]) => phones.map((phone) => mailsTo(phone).length);

  async function depot(...names: string[]) {
    const [manager, driver] = [await backend.phone(), await backend.phone()];
    const ids = await Promise.all(names.map((name) => manager.addVehicle({ name })));
    await manager.sync();
    await manager.api('inviteToMany', { body: { email: driver.email, vehicleIds: ids } });
    await driver.sync();
    const finds = async (values: Partial<Reading>, id = ids[0]) => {
      await driver.record(id, sampleReading(backend.now(), values));
      await driver.sync();
    };
    return { manager, driver, ids, finds };
  }

  return { backend, after, mailsTo, countsFor, depot };
}
