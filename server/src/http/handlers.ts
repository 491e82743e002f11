import type {
  EndpointInput,
  EndpointName,
  EndpointReply,
  ENDPOINTS,
} from '../../../src/protocol/endpoints';
import type { Session } from '../auth/sessions';

type Caller<Name extends EndpointName> = (typeof ENDPOINTS)[Name] extends { open: true }
  ? { ip: string }
  : Session;

export type Handlers<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (call: EndpointInput<Name> & Caller<Name>) => Promise<EndpointReply<Name>>;
};

export const DONE = { ok: true } as const;
