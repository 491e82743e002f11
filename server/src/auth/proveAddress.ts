import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_DIGITS } from '../../../src/domain/account/signInCode';
import { Refusal } from '../../../src/domain/common/refusal';
import { SECOND_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../context';
import { inTransaction, type Queryable } from '../database/pool';
import type { Letter } from '../mail/mailer';
import { keyedHash } from './keyedHash';
import { forgetAllowances, refundAllowances, spendAllowances, type Allowance } from './rateLimits';
import { issueCode, tryCode, withdrawCode } from './signInCodes';

/** Within the phone's 15 s. A mail that takes longer may still arrive, and its code then works. */
const MAIL_WAIT_MS = 12 * SECOND_MS;

interface Claim {
  email: string;
  ip: string;
}

/** It never looks at accounts, so neither its result nor its timing tells whether one exists. */
export async function mailCode(
  context: ServerContext,
  { email, ip }: Claim,
  letterWith: (code: string) => Letter,
): Promise<{ longCode: boolean }> {
  const { pool, mailer } = context;
  const allowances: Allowance[] = [
    ['codesFromIp', ip],
    ['signInCodesFromIp', email, ip],
  ];
  const code = await inTransaction(pool, async (db) => {
    await spendAllowances(db, context, allowances);
    return issueCode(db, context, email);
  });

  const sent = mailer.send(email, letterWith(code)).catch(async (error: unknown) => {
    // A mail that never left must not count against someone who keeps trying through an outage.
    await withdrawCode(context, email, code);
    await refundAllowances(pool, context, allowances);
    throw error;
  });
  const tooSlow = sleep(MAIL_WAIT_MS, undefined, { ref: false }).then(() => {
    throw new Error('The mail server is slow to answer');
  });
  await Promise.race([sent, tooSlow]).catch((cause: unknown) => {
    throw new Refusal('mailUnavailable', 'The code could not be mailed; try again soon', { cause });
  });
  return { longCode: code.length === CODE_DIGITS.long };
}

/** Runs `work` in the transaction that spends the code, if that is the right one. */
export async function redeemCode<Result>(
  context: ServerContext,
  { email, ip, code }: Claim & { code: string },
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  const wrongTry: Allowance = ['wrongTriesFromIp', ip];
  const result = await inTransaction(context.pool, async (db) => {
    await spendAllowances(db, context, [['triesFromIp', ip], wrongTry]);
    const { outcome, usedUp } = await tryCode(db, context, email, code);
    if (outcome !== 'wrong') await refundAllowances(db, context, [wrongTry]);
    // Returned, since a throw would roll back the count of wrong tries.
    if (outcome !== 'right') return wrongCode(usedUp);
    await forgetAllowances(db, keyedHash(context.secret, email), 'signIn');
    return work(db);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

function wrongCode(usedUp: boolean): Refusal {
  return usedUp
    ? new Refusal('wrongCode', 'Wrong tries have used the code up', { codeUsedUp: true })
    : new Refusal('wrongCode', 'The code is wrong or has expired');
}
