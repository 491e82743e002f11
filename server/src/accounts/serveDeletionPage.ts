import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { typedCodeSchema } from '../../../src/domain/account/signInCode';
import { emailSchema } from '../../../src/domain/common/fields';
import { statusOfRefusal, type Refusal } from '../../../src/domain/common/refusal';
import { refusalText } from '../../../src/i18n/refusalText';
import { wordingForPhone, type Wording } from '../../../src/i18n/wording';
import { mailCode, redeemCode } from '../auth/proveAddress';
import type { ServerContext } from '../context';
import { callerNetworkOf } from '../http/callerNetwork';
import { refusalFor } from '../http/errors';
import { sendPage, servePages, type Page } from '../http/pages';
import { findProfile } from './accountRepository';
import { deleteAccount } from './deleteAccount';

const PATH = '/delete-account';
const formSchema = z.object({ email: emailSchema, code: z.string().optional() });

function wordingOf({ headers }: FastifyRequest): Wording {
  const tags = headers['accept-language']?.split(',') ?? [];
  return wordingForPhone(
    null,
    tags.map((tag) => tag.trim().slice(0, 2)),
  );
}

const addressPage = (t: Wording): Page => ({
  language: t.language,
  title: t.settings.deleteAccount,
  paragraphs: [t.settings.deleteEffect(null), t.deletion.intro],
  form: {
    fields: [
      {
        label: t.field.email,
        name: 'email',
        type: 'email',
        autocomplete: 'email',
        placeholder: 'name@example.com',
      },
    ],
    button: t.deletion.mailCode,
  },
});

const codePage = (t: Wording, email: string): Page => ({
  ...addressPage(t),
  paragraphs: [t.settings.deleteEffect(null), t.welcome.codeExpected(email)],
  form: {
    fields: [
      { name: 'email', value: email },
      {
        label: t.deletion.code,
        name: 'code',
        inputmode: 'numeric',
        autocomplete: 'one-time-code',
        placeholder: '123456',
      },
    ],
    button: t.settings.deleteAccount,
  },
  startOver: t.welcome.resend,
});

/** The stores require that an account can be deleted without the app. */
export function serveDeletionPage(app: FastifyInstance, context: ServerContext): void {
  async function nextPage(
    t: Wording,
    { email, code }: z.infer<typeof formSchema>,
    ip: string,
  ): Promise<Page> {
    if (code === undefined) {
      await mailCode(context, { email, ip }, (mailed) => ({
        subject: t.deletion.mailSubject(mailed),
        text: t.deletion.mailBody(mailed),
      }));
      return codePage(t, email);
    }
    const digits = typedCodeSchema.safeParse(code).data;
    if (!digits) return { ...codePage(t, email), problem: t.rule.code };

    return redeemCode(context, { email, code: digits, ip }, async (db) => {
      const profile = await findProfile(db, email);
      if (profile) await deleteAccount(db, context.secret, profile);
      const { title, text } = t.deletion[profile ? 'done' : 'noAccount'];
      return { language: t.language, title, paragraphs: [text] };
    });
  }

  servePages(app, (pages) => {
    pages.get(PATH, (request, reply) => sendPage(reply, addressPage(wordingOf(request))));
    pages.post(PATH, async (request, reply) => {
      const t = wordingOf(request);
      const form = formSchema.safeParse(request.body).data;
      if (!form) return sendPage(reply.status(400), { ...addressPage(t), problem: t.rule.email });
      try {
        return sendPage(reply, await nextPage(t, form, callerNetworkOf(request)));
      } catch (error) {
        const refusal = refusalFor(error as Refusal, request);
        // Past a limit, too, the inbox may hold a code that works.
        const needsNewCode = refusal.reason === 'mailUnavailable' || refusal.particulars.codeUsedUp;
        const page = needsNewCode ? addressPage(t) : codePage(t, form.email);
        return sendPage(reply.status(statusOfRefusal(refusal.reason)), {
          ...page,
          problem: refusalText(t, refusal),
        });
      }
    });
  });
}
