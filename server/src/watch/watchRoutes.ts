import { may } from '../../../src/domain/access/rights';
import { MINUTE_MS } from '../../../src/domain/common/time';
import type { WATCH_ENDPOINTS } from '../../../src/protocol/routes/watchEndpoints';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { dropWatchMail, queueNews, type PlannedNews } from '../mail/outbox';
import { loadVehicles } from '../vehicles/loadVehicles';
import { savePhone } from './phoneRepository';

/** How long a large yard's round may take. */
const ROUND_MINUTES = 30;

export function watchRoutes({ pool, now }: ServerContext): Handlers<keyof typeof WATCH_ENDPOINTS> {
  return {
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
