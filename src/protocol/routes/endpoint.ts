import { z } from 'zod';
import { idSchema } from '../../domain/common/fields';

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
  /** How the app reads the reply, where it is more forgiving than the schema. */
  read?: (body: unknown) => unknown;
}

export type EndpointTable = Record<string, Endpoint>;

// Every success has a body, so that a captive portal's empty 200 never passes for one.
export const done = z.object({ ok: z.literal(true) });
export const vehicleParams = z.object({ id: idSchema });

/** In a query string. */
export const wholeNumber = (min: number, max: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().int().min(min).max(max);
