import { z } from 'zod';
import { textSchema } from '../../domain/common/fields';
import { catalogEntrySchema } from '../../domain/records/catalogEntry';
import { FIRST_MODEL_YEAR } from '../../domain/records/vehicleFields';
import type { EndpointTable } from './endpoint';

export const CATALOG_ENDPOINTS = {
  catalog: {
    method: 'GET',
    url: '/catalog',
    summary: 'The batteries listed for a vehicle',
    querystring: z.object({
      make: textSchema(1, 60),
      model: textSchema(1, 60),
      year: z.coerce.number<number>().int().min(FIRST_MODEL_YEAR).max(9999),
    }),
    reply: z.object({ entries: z.array(catalogEntrySchema) }),
  },
} as const satisfies EndpointTable;
