import type { z } from 'zod';
import { ACCOUNT_ENDPOINTS } from './routes/accountEndpoints';
import { CATALOG_ENDPOINTS } from './routes/catalogEndpoints';
import { HISTORY_ENDPOINTS } from './routes/historyEndpoints';
import { SENSOR_ENDPOINTS } from './routes/sensorEndpoints';
import { SHARING_ENDPOINTS } from './routes/sharingEndpoints';
import { SYNC_ENDPOINTS } from './routes/syncEndpoints';
import { WATCH_ENDPOINTS } from './routes/watchEndpoints';

/** The whole API. The server's routes, the phone's client and the OpenAPI file come from it. */
export const ENDPOINTS = {
  ...ACCOUNT_ENDPOINTS,
  ...SYNC_ENDPOINTS,
  ...SENSOR_ENDPOINTS,
  ...SHARING_ENDPOINTS,
  ...CATALOG_ENDPOINTS,
  ...HISTORY_ENDPOINTS,

  ...WATCH_ENDPOINTS,
};

export type EndpointName = keyof typeof ENDPOINTS;

type InputPart = 'params' | 'querystring' | 'body';

/** The `params`, `querystring` and `body` that an endpoint takes, as far as it has them. */
export type EndpointInput<Name extends EndpointName> = {
  [Part in InputPart & keyof (typeof ENDPOINTS)[Name]]: z.infer<(typeof ENDPOINTS)[Name][Part]>;
};

export type EndpointReply<Name extends EndpointName> = z.infer<(typeof ENDPOINTS)[Name]['reply']>;
