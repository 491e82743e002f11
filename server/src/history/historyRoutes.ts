import { requireRight } from '../../../src/domain/access/rights';
import type { Actor } from '../../../src/domain/records/profile';
import {
  READINGS_PAGE_SIZE,
  readingsPageOf,
  type HISTORY_ENDPOINTS,
} from '../../../src/protocol/routes/historyEndpoints';
import type { ServerContext } from '../context';
import { inSnapshot, type Queryable } from '../database/pool';
import type { Handlers } from '../http/handlers';
import { loadReadingsFrom } from '../readings/readingRepository';
import { loadVehicles } from '../vehicles/loadVehicles';
import { loadDayFigures } from './historyRepository';

export function historyRoutes({ pool }: ServerContext): Handlers<keyof typeof HISTORY_ENDPOINTS> {
  const ifVisible = <Result>(
    actor: Actor,
    vehicleId: string,
    read: (db: Queryable) => Promise<Result>,
  ): Promise<Result> =>
    inSnapshot(pool, async (db) => {
      const [vehicle] = await loadVehicles(db, [vehicleId]);
      requireRight(actor, 'see', vehicle);
      return read(db);
    });

  return {
    dailyFigures: ({ actor, params: { id }, querystring }) =>
      ifVisible(actor, id, async (db) => ({
        days: await loadDayFigures(db, id, querystring.utcOffsetMinutes),
      })),

    readings: ({ actor, params: { id }, querystring }) =>
      ifVisible(actor, id, async (db) =>
        readingsPageOf(await loadReadingsFrom(db, id, querystring.from, READINGS_PAGE_SIZE + 1)),
      ),
  };
}
