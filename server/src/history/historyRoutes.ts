import {
  READINGS_PAGE_SIZE,
  readingsPageOf,
  type HISTORY_ENDPOINTS,
} from '../../../src/protocol/routes/historyEndpoints';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { loadReadingsFrom } from '../readings/readingRepository';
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
  };
}
