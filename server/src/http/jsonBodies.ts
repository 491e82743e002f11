import type { FastifyInstance } from 'fastify';
import { LIMITS } from '../../../src/domain/common/limits';
import { Refusal } from '../../../src/domain/common/refusal';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const children = Array.isArray(value) ? value : Object.values(value);
  return levels === 0 || children.some((child) => nestsDeeperThan(levels - 1, child));
}

export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name a JSON content type on a DELETE that has no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : void parseJson(request, text, done)),
  );
  app.addHook('preValidation', async ({ body }) => {
    if (nestsDeeperThan(LIMITS.bodyDepth, body)) {
      throw new Refusal('invalid', `A body nests at most ${LIMITS.bodyDepth} levels deep`);
    }
  });
}
