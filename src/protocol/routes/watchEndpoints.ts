import { z } from 'zod';
import { idSchema } from '../../domain/common/fields';
import { pushTokenSchema } from '../../domain/records/profile';
import { done, type EndpointTable } from './endpoint';

export const MOST_WATCHED_OWNERS = 20;

export const WATCH_ENDPOINTS = {
  describePhone: {
    method: 'POST',
    url: '/phone',
    summary: 'Say whether this phone will tell its user, so that mail can where it will not',
    body: z.object({
      notifies: z.boolean(),
      pushToken: pushTokenSchema.nullable(),
      onDepotWatch: z.boolean(),
    }),
    reply: done,
  },
  reportRound: {
    method: 'POST',
    url: '/phone/rounds',
    summary: 'Report a round of depot watch. If the next two do not come, the owners are mailed',
    body: z.object({
      everyMinutes: z.int().min(15).max(1440),
      /** One vehicle of each owner whose yard it is. */
      vehicleIds: z.array(idSchema).max(MOST_WATCHED_OWNERS),
    }),
    reply: done,
  },
} as const satisfies EndpointTable;
