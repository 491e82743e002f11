import { may } from '../../../src/domain/access/rights';
import { MINUTE_MS } from '../../../src/domain/common/time';
import { DONE_PAGE_SIZE } from '../../../src/domain/deadlines/archiveDeadlines';
import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { dropWatchMail, queueNews, type PlannedNews } from '../mail/outbox';
import { loadDoneDeadlines } from '../vehicles/children/deadlineTable';
import { ifVisible } from '../vehicles/ifVisible';
import { loadVehicles } from '../vehicles/loadVehicles';
import { savePhone } from './phoneRepository';

/** How long a large yard's round may take. */
const ROUND_MINUTES = 30;

export function watchRoutes({ pool, now }: ServerContext): Handlers<keyof typeof WATCH_ENDPOINTS> {
  return {
    doneDeadlines: ({ actor, params: { id }, querystring: { skip } }) =>
      ifVisible(pool, actor, id, async (db, vehicle) => {
        const mayRead = may(actor, 'seeDeadlines', vehicle);
        const found = mayRead ? await loadDoneDeadlines(db, id, skip, DONE_PAGE_SIZE + 1) : [];
        return { reminders: found.slice(0, DONE_PAGE_SIZE), more: found.length > DONE_PAGE_SIZE };
      }),

    async describePhone({ tokenHash, body: { notifies, pushToken, onDepotWatch } }) {
      // Nobody looks at a phone that is on depot watch.
      await savePhone(pool, tokenHash, { notifies: notifies && !onDepotWatch, pushToken });
      if (!onDepotWatch) await dropWatchMail(pool, tokenHash.toString('hex'));
      return DONE;
    },

    // The mail that the rounds have stopped always waits in the outbox, and each round puts it off.
    reportRound: ({ actor, tokenHash, body: { everyMinutes, vehicleIds } }) =>
      inTransaction(pool, async (db) => {
        const topic = tokenHash.toString('hex');
        const notBefore = now() + (2 * everyMinutes + ROUND_MINUTES) * MINUTE_MS;
        const news = (await loadVehicles(db, vehicleIds))
          .filter((vehicle) => may(actor, 'readUnasked', vehicle))
          .flatMap(({ id: vehicleId, members: [owner] }) =>
            [...new Set([owner!.email!, actor.email])].map((recipient): PlannedNews => ({
              kind: 'watch',
              recipient,
              vehicleId,
              topic,
              notBefore,
              ownDoing: false,
            })),
          );
        await dropWatchMail(db, topic);
        await queueNews(db, news);
        return DONE;
      }),
  };
}
