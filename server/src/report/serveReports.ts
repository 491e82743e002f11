import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import {
  REPORT_PATH,
  reportQuerySchema,
  WORKBOOK_TYPE,
  type ReportQuery,
} from '../../../src/protocol/report';
import { spendAllowances } from '../auth/rateLimits';
import { authenticate } from '../auth/sessions';
import type { ServerContext } from '../context';
import { aboutSheet, peopleSheet } from './accountSheets';
import { alertsSheet, deadlinesSheet } from './eventSheets';
import { reportScopeOf } from './reportScope';
import { batteriesSheet, readingsSheet, vehiclesSheet } from './vehicleSheets';
import { workbookStream } from './workbookStream';

const SHEETS = [
  vehiclesSheet,
  alertsSheet,
  deadlinesSheet,
  batteriesSheet,
  peopleSheet,
  aboutSheet,
];

const schema = {
  summary: 'An xlsx workbook of all that the account may see, for a period',
  operationId: 'report',
  querystring: reportQuerySchema,
  security: [{ session: [] }],
};

export function serveReports(app: FastifyInstance, context: ServerContext): void {
  // A download can last longer than a shutdown may wait.
  const downloads = new Set<Readable>();
  app.addHook('preClose', async () => {
    for (const download of downloads) download.destroy(new Error('The server is stopping'));
  });

  app.get<{ Querystring: ReportQuery }>(
    REPORT_PATH,
    { schema, exposeHeadRoute: false },
    async ({ headers, query }, reply) => {
      const { actor } = await authenticate(context, headers.authorization);
      await spendAllowances(context.pool, context, [['reports', actor.id]]);
      const scope = await reportScopeOf(context, actor, query);
      const sheets = query.readings === 'all' ? [...SHEETS, readingsSheet] : SHEETS;

      const download = Readable.from(workbookStream(sheets.map((sheetOf) => sheetOf(scope))), {
        objectMode: false,
      });
      downloads.add(download.once('close', () => downloads.delete(download)));
      return reply
        .type(WORKBOOK_TYPE)
        .header('content-disposition', 'attachment; filename="cranklight.xlsx"')
        .send(download);
    },
  );
}
