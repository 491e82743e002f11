import { Refusal } from '../../../src/domain/common/refusal';
import { ensureProfile } from '../accounts/accountRepository';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { signInLetter } from '../mail/letters';
import { keyedHash } from './keyedHash';
import { forgetAllowances, spendAllowances } from './rateLimits';
import { closeOtherSessions, closeSession, openSession } from './sessions';
import { issueCode, redeemCode } from './signInCodes';

export function authRoutes(
  context: ServerContext,
): Handlers<'requestCode' | 'verifyCode' | 'signOut' | 'signOutOthers'> {
  const { pool, mailer, secret, now } = context;
  return {
    // It never looks at accounts, so neither its reply nor its timing tells whether one exists.
    async requestCode({ body: { email, language = 'en' }, ip }) {
      await inTransaction(pool, (db) => spendAllowances(db, context, [['codesFromIp', ip]]));
      const code = await inTransaction(pool, async (db) => {
        await spendAllowances(db, context, [
          ['signInCodes', email],
          ['signInCodesFromIp', email, ip],
        ]);
        return issueCode(db, context, email);
      });
      try {
        await mailer.send(email, signInLetter(language, code));
      } catch (cause) {
        // A mail that never left must not count against someone who keeps trying through an outage.
        await forgetAllowances(pool, keyedHash(secret, email), 'signInCodes');
        throw new Refusal('mailUnavailable', 'The code could not be mailed; try again soon', {
          cause,
        });
      }
      return DONE;
    },

    async verifyCode({ body: { email, code }, ip }) {
      const signedIn = await inTransaction(pool, async (db) => {
        await spendAllowances(db, context, [
          ['triesFromIp', ip],
          ['signInTries', email],
          ['signInTriesFromIp', email, ip],
        ]);
        // Returns, since a throw would roll back the count of wrong tries.
        if (!(await redeemCode(db, context, email, code))) return null;
        const profile = await ensureProfile(db, email, now());
        return { token: await openSession(db, profile.id, now()), profile };
      });
      if (!signedIn) throw new Refusal('wrongCode', 'The code is wrong or has expired');
      await forgetAllowances(pool, keyedHash(secret, email), 'signIn');
      return signedIn;
    },

    signOut: (session) => closeSession(pool, session).then(() => DONE),
    signOutOthers: (session) => closeOtherSessions(pool, session).then(() => DONE),
  };
}
