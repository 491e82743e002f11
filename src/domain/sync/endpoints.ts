import { z } from 'zod';
import { languageCodeSchema, profileSchema } from '../account/profile';
import { alertSchema } from '../alerts/alert';
import { catalogEntrySchema } from '../catalog/catalogEntry';
import { emailSchema, idSchema, LAST_INSTANT, serialSchema, textSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { SENSOR_KINDS } from '../sensor/sensor';
import { FIRST_MODEL_YEAR } from '../vehicle/vehicleFields';
import { syncReplySchema, syncRequestSchema } from './protocol';

export interface Endpoint {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  params?: z.ZodObject;
  querystring?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

// Every success has a body, so that a captive portal's empty 200 never passes for one.
const done = z.object({ ok: z.literal(true) });
const vehicleParams = z.object({ id: idSchema });
const personOnVehicles = z.object({
  email: emailSchema,
  vehicleIds: z.array(idSchema).min(1).max(LIMITS.vehiclesPerBulkChange),
});

/** The whole API. The server's routes, the phone's client and the OpenAPI file come from it. */
export const ENDPOINTS = {
  health: {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server reaches its database',
    open: true,
    reply: done,
  },
  requestCode: {
    method: 'POST',
    url: '/auth/request',
    summary: 'Mail a sign-in code',
    open: true,
    body: z.object({ email: emailSchema, language: languageCodeSchema.optional() }),
    reply: done,
  },
  verifyCode: {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Trade a code for a session, creating the profile if there is none',
    open: true,
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    }),
    reply: z.object({ token: z.string(), profile: profileSchema }),
  },
  signOut: {
    method: 'DELETE',
    url: '/auth/session',
    summary: 'End this session',
    reply: done,
  },
  signOutOthers: {
    method: 'DELETE',
    url: '/auth/other-sessions',
    summary: "End the account's other sessions",
    reply: done,
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/account',
    summary: 'Erase the account and all that it owns',
    reply: done,
  },
  sync: {
    method: 'POST',
    url: '/sync',
    summary: 'Upload queued writes, then download changes',
    body: syncRequestSchema,
    reply: syncReplySchema,
  },
  olderAlerts: {
    method: 'GET',
    url: '/vehicles/:id/alerts',
    summary: 'A page of the alerts that no longer travel with the vehicle, back from a time',
    params: vehicleParams,
    querystring: z.object({ until: z.coerce.number<number>().int().min(0).max(LAST_INSTANT) }),
    reply: z.object({ alerts: z.array(alertSchema), more: z.boolean() }),
  },
  pairSensor: {
    method: 'POST',
    url: '/sensors/pair',
    summary: "Pair a sensor; `move` takes it from another of the account's vehicles",
    body: z.object({
      vehicleId: idSchema,
      serial: serialSchema,
      kind: z.enum(SENSOR_KINDS),
      firmware: textSchema(0, 32).optional(),
      move: z.boolean().optional(),
    }),
    reply: done,
  },
  unpairSensor: {
    method: 'DELETE',
    url: '/vehicles/:id/sensor',
    summary: 'Unpair the sensor and free its serial',
    params: vehicleParams,
    reply: done,
  },
  invite: {
    method: 'POST',
    url: '/vehicles/:id/invites',
    summary: 'Invite a viewer',
    params: vehicleParams,
    body: z.object({ email: emailSchema }),
    reply: done,
  },
  inviteToMany: {
    method: 'POST',
    url: '/invites',
    summary: 'Invite a viewer to many vehicles with one mail, all or nothing',
    body: personOnVehicles,
    reply: done,
  },
  revokeInvites: {
    method: 'POST',
    url: '/invites/revoke',
    summary: "End an address's invites to these vehicles, accepted or pending, all or nothing",
    body: personOnVehicles,
    reply: done,
  },
  removeMember: {
    method: 'DELETE',
    url: '/vehicles/:id/members/:userId',
    summary: 'Remove a member, or leave the vehicle',
    params: vehicleParams.extend({ userId: idSchema }),
    reply: done,
  },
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
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;

type InputPart = 'params' | 'querystring' | 'body';

/** The `params`, `querystring` and `body` that an endpoint takes, as far as it has them. */
export type EndpointInput<Name extends EndpointName> = {
  [Part in InputPart & keyof (typeof ENDPOINTS)[Name]]: z.infer<(typeof ENDPOINTS)[Name][Part]>;
};

export type EndpointReply<Name extends EndpointName> = z.infer<(typeof ENDPOINTS)[Name]['reply']>;
