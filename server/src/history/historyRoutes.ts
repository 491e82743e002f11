import { may } from '../../../src/domain/access/rights';
import { DONE_PAGE_SIZE } from '../../../src/domain/deadlines/archiveDeadlines';
import {
  READINGS_PAGE_SIZE,
  readingsPageOf,
  type HISTORY_ENDPOINTS,
} from '../../../src/protocol/routes/historyEndpoints';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { loadReadingsFrom } from '../readings/readingRepository';
import { loadDoneDeadlines } from '../vehicles/children/deadlineTable';
import { ifVisible } from '../vehicles/ifVisible';
import { loadDayFigures } from './historyRepository';

export function historyRoutes({ pool }: ServerContext): Handlers<keyof typeof HISTORY_ENDPOINTS> {
  return {
    dailyFigures: ({ actor, params: { id }, querystring }) =>
      ifVisible(pool, actor, id, async (db) => ({
        days: await loadDayFigures(db, id, querystring.utcOffsetMinutes),
      })),

    readings: ({ actor, params: { id }, querystring }) =>
      ifVisible(pool, actor, id, async (db) =>
        readingsPageOf(await loadReadingsFrom(db, id, querystring.from, READINGS_PAGE_SIZE + 1)),
      ),

    doneDeadlines: ({ actor, params: { id }, querystring: { skip } }) =>
      ifVisible(pool, actor, id, async (db, vehicle) => {
        const mayRead = may(actor, 'seeDeadlines', vehicle);
        const found = mayRead ? await loadDoneDeadlines(db, id, skip, DONE_PAGE_SIZE + 1) : [];
        return { reminders: found.slice(0, DONE_PAGE_SIZE), more: found.length > DONE_PAGE_SIZE };
      }),
  };
}
