import { z } from 'zod';
import { dayFiguresSchema } from '../../domain/charts/dayFigures';
import { LAST_INSTANT } from '../../domain/common/fields';
import { UTC_OFFSET_MINUTES } from '../../domain/common/time';
import { deadlineSchema } from '../../domain/records/deadline';
import type { Reading } from '../../domain/records/reading';
import {
  packReadings,
  readingColumnsSchema,
  type ReadingColumns,
} from '../../domain/records/readingColumns';
import { vehicleParams, wholeNumber, type EndpointTable } from './endpoint';

export const READINGS_PAGE_SIZE = 20_000;

export function readingsPageOf(found: readonly Reading[]): {
  columns: ReadingColumns;
  more: boolean;
} {
  return {
    columns: packReadings(found.slice(0, READINGS_PAGE_SIZE)),
    more: found.length > READINGS_PAGE_SIZE,
  };
}

export const HISTORY_ENDPOINTS = {
  dailyFigures: {
    method: 'GET',
    url: '/vehicles/:id/days',
    summary: 'Charge, health and starts for each day that has a reading, oldest first',
    params: vehicleParams,
    querystring: z.object({
      utcOffsetMinutes: wholeNumber(UTC_OFFSET_MINUTES.min, UTC_OFFSET_MINUTES.max),
    }),
    reply: z.object({ days: z.array(dayFiguresSchema) }),
  },
  readings: {
    method: 'GET',
    url: '/vehicles/:id/readings',
    summary: 'A page of the readings from a time on, however old they are',
    params: vehicleParams,
    querystring: z.object({ from: wholeNumber(0, LAST_INSTANT) }),
    reply: z.object({ columns: readingColumnsSchema, more: z.boolean() }),
  },
  doneDeadlines: {
    method: 'GET',
    url: '/vehicles/:id/reminders/done',
    summary:
      'A page of done deadlines, the latest first. Only the last few travel with the vehicle',
    params: vehicleParams,
    querystring: z.object({ skip: z.coerce.number<number>().pipe(z.int32().min(0)) }),
    reply: z.object({ reminders: z.array(deadlineSchema), more: z.boolean() }),
  },
} as const satisfies EndpointTable;
