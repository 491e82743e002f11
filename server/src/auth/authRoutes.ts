import { CODE_DIGITS } from '../../../src/domain/account/signInCode';
import { serverWordingFor, type ServerWording } from '../../../src/i18n/serverWording';
import { ensureProfile } from '../accounts/accountRepository';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import type { Letter } from '../mail/mailer';
import { closeOtherSessions, closeSession } from './closeSessions';
import { mailCode, redeemCode } from './proveAddress';
import { openSession } from './sessions';

function signInLetter({ mail }: ServerWording, code: string): Letter {
  const paragraphs = [
    mail.codeBody(code),
    ...(code.length === CODE_DIGITS.long ? [mail.longCode] : []),
  ];
  return { subject: mail.codeSubject(code), text: paragraphs.join('\n\n') };
}

export function authRoutes(
  context: ServerContext,
): Handlers<'requestCode' | 'verifyCode' | 'signOut' | 'signOutByHash' | 'signOutOthers'> {
  const { pool, now } = context;
  const signOut = (tokenHash: Buffer): Promise<typeof DONE> =>
    inTransaction(pool, (db) => closeSession(db, tokenHash)).then(() => DONE);

  return {
    async requestCode({ body: { email, language = 'en' }, ip }) {
      const { longCode } = await mailCode(context, { email, ip }, (code) =>
        signInLetter(serverWordingFor(language), code),
      );
      return longCode ? { ...DONE, longCode } : DONE;
    },

    verifyCode: ({ body, ip }) =>
      redeemCode(context, { ...body, ip }, async (db) => {
        const profile = await ensureProfile(db, body.email, now());
        return { token: await openSession(db, profile.id, now()), profile };
      }),

    signOut: ({ tokenHash }) => signOut(tokenHash),
    signOutByHash: ({ body }) => signOut(Buffer.from(body.tokenHash, 'hex')),
    signOutOthers: (session) =>
      inTransaction(pool, (db) => closeOtherSessions(db, session)).then(() => DONE),
  };
}
