import { z } from 'zod';
import { textSchema } from '../../domain/common/fields';
import { catalogEntrySchema } from '../../domain/records/catalogEntry';
import { FIRST_MODEL_YEAR, LONGEST_MODEL_NAME } from '../../domain/records/vehicleFields';
import { wholeNumber, type EndpointTable } from './endpoint';

const make = textSchema(1, LONGEST_MODEL_NAME);
const entries = z.array(catalogEntrySchema);

export const CATALOG_ENDPOINTS = {
  catalog: {
    method: 'GET',
    url: '/catalog',
    summary: 'The batteries listed for a vehicle',
    querystring: z.object({
      make,
      model: textSchema(1, LONGEST_MODEL_NAME),
      year: wholeNumber(FIRST_MODEL_YEAR, 9999),
    }),
    reply: z.object({ entries, sameMake: entries.optional() }),
  },
  catalogMakes: {
    method: 'GET',
    url: '/catalog/makes',
    summary: 'The makes that the catalog lists',
    reply: z.object({ makes: z.array(z.string()) }),
  },
  catalogModels: {
    method: 'GET',
    url: '/catalog/models',
    summary: 'All that the catalog lists for a make',
    querystring: z.object({ make }),
    reply: z.object({ entries }),
  },
} as const satisfies EndpointTable;
