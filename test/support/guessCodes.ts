import { randomInt } from 'node:crypto';
import { GUESS_LIMIT, TRIES_PER_CODE } from '../../src/domain/account/signInCode';
import type { Backend } from './headlessPhone';

/** A stranger on a network of their own guesses until the address's next code will be long. */
export async function guessCodesOf(backend: Backend, email: string): Promise<void> {
  const headers = {
    'content-type': 'application/json',
    'x-forwarded-for': `2001:db8:${randomInt(9999)}::1`,
  };
  const post = (path: string, body: object) =>
    backend.fetch(backend.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
  for (let tries = 0; tries < GUESS_LIMIT.most; tries++) {
    if (tries % TRIES_PER_CODE === 0) await post('/auth/request', { email });
    await post('/auth/verify', { email, code: '0'.repeat(12) });
  }
}
