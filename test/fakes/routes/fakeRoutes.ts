import type { EndpointInput, EndpointName, EndpointReply } from '../../../src/protocol/endpoints';
import type { MemoryAccount } from '../memoryBackend';

export type FakeRoutes<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (
    input: EndpointInput<Name>,
    account: MemoryAccount,
    token: string,
  ) => EndpointReply<Name> | void;
};
