import type { ApiClient } from '../data/api/apiClient';
import type { Replica } from '../data/sync/replica';
import type { Syncer } from '../data/sync/syncer';
import { Refusal } from '../domain/common/refusal';

export interface OpenAccount {
  api: ApiClient;
  replica: Replica;
  syncer: Syncer;
}

let open: OpenAccount | null = null;

export function setCurrentAccount(account: OpenAccount | null): void {
  open = account;
}

export function accountIfOpen(): OpenAccount | null {
  return open;
}

export function currentAccount(): OpenAccount {
  if (open) return open;
  throw new Refusal('signedOut', 'Sign in first');
}
