import { z } from 'zod';
import released from './api-1.0.0.json';

const schemasOf = (described: object) =>
  new Map(Object.entries(described).map(([name, schema]) => [name, z.fromJSONSchema(schema)]));

/** By route, the replies that the app of 1.0.0 can read. */
export const RELEASED_REPLIES = schemasOf(released.replies);

/** By write type, the data that the server of 1.0.0 takes whole. It would drop any other field. */
export const RELEASED_WRITES = schemasOf(released.writes);
