import { createHmac } from 'node:crypto';

/** Codes and addresses are few enough to try them all, so a plain hash would hide nothing. */
export function keyedHash(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(parts.join('\n')).digest();
}
