import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { FastifyInstance, FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { LIMITS } from '../../../src/domain/common/limits';
import { Refusal } from '../../../src/domain/common/refusal';

// A body takes ten times its size once it is being worked on, so large ones wait their turn as bytes.
const LARGE_BODY_BYTES = 100_000;
const LARGE_BODIES_AT_ONCE = 2;
/** One that takes longer is waiting for a lock, and must not hold up other fleets. */
const LONGEST_TURN_MS = 1000;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const children = Array.isArray(value) ? value : Object.values(value);
  return levels === 0 || children.some((child) => nestsDeeperThan(levels - 1, child));
}

export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  const inTurn = pLimit(LARGE_BODIES_AT_ONCE);
  const turnFor = ({ raw }: FastifyReply): Promise<void> =>
    new Promise(
      (begin) =>
        void inTurn(() => {
          begin();
          return Promise.race([once(raw, 'close').catch(() => undefined), sleep(LONGEST_TURN_MS)]);
        }),
    );

  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  app.addHook('preValidation', async (request, reply) => {
    const { body: bytes } = request;
    if (!Buffer.isBuffer(bytes)) return;
    if (!isUtf8(bytes)) throw new Refusal('invalid', 'A body must be UTF-8');
    if (bytes.length > LARGE_BODY_BYTES) await turnFor(reply);
    // Many clients name a JSON content type on a DELETE that has no body.
    request.body = bytes.length === 0 ? undefined : await parseJson(request, bytes.toString());
    if (nestsDeeperThan(LIMITS.bodyDepth, request.body)) {
      throw new Refusal('invalid', `A body nests at most ${LIMITS.bodyDepth} levels deep`);
    }
  });
}
