import { createHash, randomUUID } from 'node:crypto';
import type { Network } from '../../src/services/network/network';
import type { ClientServices } from '../../src/services/services';
import { FakeSensorLink } from './fakeSensorLink';
import { MemoryNotifications } from './memoryNotifications';
import { MemoryScheduler } from './memoryScheduler';
import { MemoryStore, memoryTokenStore } from './memoryStore';

export interface MemoryServices extends ClientServices {
  storage: MemoryStore;
  scheduler: MemoryScheduler;
  notifications: MemoryNotifications;
}

export type PhoneParts = Partial<MemoryServices & Pick<Network, 'fetch'>>;

/** A phone that exists only in this process. */
export function memoryServices(
  backend: { url: string } & Pick<Network, 'fetch'>,
  { fetch = backend.fetch, notifications = new MemoryNotifications(), ...parts }: PhoneParts = {},
): MemoryServices {
  return {
    apiUrl: backend.url,
    network: { fetch, onChange: () => () => undefined },
    storage: new MemoryStore(),
    tokenStore: memoryTokenStore(),
    sensorLink: new FakeSensorLink(() => ({ radio: 'ready', sensors: [] })),
    push: notifications,
    notifications,
    scheduler: new MemoryScheduler(),
    files: { forgetCopies: () => undefined },
    locales: () => ['en-GB'],
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    newId: randomUUID,
    now: () => Date.now(),
    steadyNow: () => performance.now(),
    ...parts,
  };
}
