import { z } from 'zod';
import { reportPeriodSchema } from '../domain/fleetFile/reportPeriods';
import { languageCodeSchema } from '../domain/records/profile';

export const REPORT_PATH = '/report';
export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const reportQuerySchema = reportPeriodSchema.safeExtend({
  readings: z.enum(['none', 'all']).default('none'),
  language: languageCodeSchema.default('en'),
  timeZone: z.string().max(64).default('UTC'),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
