import { z } from 'zod';
import { LAST_INSTANT } from '../../domain/common/fields';
import { alertSchema } from '../../domain/records/alert';
import { readSyncReply, syncReplySchema, syncRequestSchema } from '../syncMessages';
import { done, vehicleParams, wholeNumber, type EndpointTable } from './endpoint';

export const SYNC_ENDPOINTS = {
  health: {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server reaches its database',
    open: true,
    reply: done,
  },
  sync: {
    method: 'POST',
    url: '/sync',
    summary: 'Upload queued writes, then download changes',
    body: syncRequestSchema,
    reply: syncReplySchema,
    read: readSyncReply,
  },
  olderAlerts: {
    method: 'GET',
    url: '/vehicles/:id/alerts',
    summary: 'A page of the alerts that no longer travel with the vehicle, back from a time',
    params: vehicleParams,
    querystring: z.object({ until: wholeNumber(0, LAST_INSTANT) }),
    reply: z.object({ alerts: z.array(alertSchema), more: z.boolean() }),
  },
} as const satisfies EndpointTable;
