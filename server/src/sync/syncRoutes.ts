import { ALERT_PAGE_SIZE } from '../../../src/domain/alerts/archiveAlerts';
import { clockSkewOf } from '../../../src/protocol/clock';
import { checkSubmission } from '../../../src/protocol/settleWrites';
import { admitWrites } from '../../../src/protocol/syncMessages';
import { PROTOCOL } from '../../../src/protocol/versions';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import type { Handlers } from '../http/handlers';
import { loadArchivedAlerts } from '../vehicles/children/alertTable';
import { ifVisible } from '../vehicles/ifVisible';
import { downloadChanges } from './downloadChanges';
import { inSomeEpoch } from './epochs';
import { quickDownload } from './quickDownload';
import { quickUpload } from './quickUpload';
import { uploadWrites } from './uploadWrites';

export function syncRoutes({ pool, now }: ServerContext): Handlers<'sync' | 'olderAlerts'> {
  return {
    async sync({ actor, head, body: sent }) {
      const clock = { now: now(), skewMs: clockSkewOf(sent.sentAt, now()) };
      const body = admitWrites(sent, clock);
      const submissions = body.writes.map((write) => checkSubmission(write, clock.now));
      const uploaded =
        (await quickUpload(pool, head, actor, submissions, clock)) ??
        (await inTransaction(pool, (db) => uploadWrites(db, actor, submissions, clock)));
      const changes =
        quickDownload(head, actor, body, uploaded, clock.now) ??
        (await inSomeEpoch(pool, (db) => downloadChanges(db, actor, body, clock.now)));
      return {
        ...changes,
        protocol: PROTOCOL,
        results: uploaded.results,
        clockSkewMs: clock.skewMs,
      };
    },

    olderAlerts: ({ actor, params, querystring }) =>
      ifVisible(pool, actor, params.id, async (db) => {
        const found = await loadArchivedAlerts(
          db,
          params.id,
          querystring.until,
          ALERT_PAGE_SIZE + 1,
        );
        return { alerts: found.slice(0, ALERT_PAGE_SIZE), more: found.length > ALERT_PAGE_SIZE };
      }),
  };
}
