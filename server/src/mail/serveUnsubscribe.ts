import type { FastifyInstance } from 'fastify';
import { editProfile } from '../../../src/domain/account/changeProfile';
import { languageCodeSchema } from '../../../src/domain/records/profile';
import { serverWordingFor } from '../../../src/i18n/serverWording';
import { changeProfile } from '../accounts/accountRepository';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { sendPage, servePages } from '../http/pages';
import { pathToToggle } from './letters';
import { readUnsubscribeLink, UNSUBSCRIBE_PATH } from './unsubscribeLink';

/** Opening the link only asks, since mail scanners open links too. Posting to it unsubscribes. */
export function serveUnsubscribe(app: FastifyInstance, { pool, secret, now }: ServerContext): void {
  servePages(app, (pages) => {
    // A mail program's one click may come as this, and its body says nothing that we need.
    pages.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => ({}));
    pages.route<{ Querystring: { language?: unknown } }>({
      method: ['GET', 'POST'],
      url: UNSUBSCRIBE_PATH,
      async handler({ method, query }, reply) {
        const language = languageCodeSchema.catch('en').parse(query.language);
        const { unsubscribe: t, settings } = serverWordingFor(language);
        const page = { language, title: t.title };
        const link = readUnsubscribeLink(secret, query);
        if (!link) return sendPage(reply.code(400), { ...page, paragraphs: [t.badLink] });

        const { account, topic } = link;
        if (method !== 'POST') {
          const paragraphs = [t.question(settings.warning[topic])];
          return sendPage(reply, { ...page, paragraphs, form: { button: t.title } });
        }
        const turnOff = { notifyPrefs: { [topic]: false } };
        await inTransaction(pool, (db) =>
          changeProfile(db, account, (profile) => editProfile(profile, turnOff, now())),
        );
        const paragraphs = [t.turnOnAgain(pathToToggle(language, topic))];
        return sendPage(reply, { language, title: t.done, paragraphs });
      },
    });
  });
}
