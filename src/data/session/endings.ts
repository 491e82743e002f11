import { Refusal } from '../../domain/common/refusal';
import { Unreachable, type ApiClient } from '../api/apiClient';

/** Only after `expired` is there a next sign-in for unsent writes to wait for. */
export type Ending = 'signedOut' | 'expired' | 'deleted';

export function endingIn(error: unknown): Ending | undefined {
  if (!(error instanceof Refusal) || error.reason !== 'signedOut') return;
  return error.particulars.accountDeleted ? 'deleted' : 'expired';
}

/** The request may have arrived. The next one that is answered will tell. */
export class DeletionUnconfirmed extends Error {}

/** Resolves once the account is known to be gone. */
export async function requestDeletion(api: ApiClient): Promise<void> {
  // Fails plainly while offline, so that the doubt below is a real one.
  await api('health', {});
  const request = (): Promise<unknown> => api('deleteAccount', {});
  try {
    // If only the reply was lost, asking again tells so.
    await request().catch((error: unknown) =>
      error instanceof Unreachable ? request() : Promise.reject(error),
    );
  } catch (error) {
    if (error instanceof Unreachable) throw new DeletionUnconfirmed();
    if (endingIn(error) !== 'deleted') throw error;
  }
}
