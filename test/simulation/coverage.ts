import { expect } from 'vitest';
import { ENDPOINTS } from '../../src/protocol/endpoints';
import type { SyncReply, SyncRequest } from '../../src/protocol/syncMessages';
import { WRITE_SHAPES } from '../../src/protocol/write';
import { RELEASED_REPLIES, RELEASED_WRITES } from '../formats/releasedApi';

const ROUTES = Object.values(ENDPOINTS).map(({ method, url }) => `${method} ${url}`);

/** What the phones have got through to the server, over all schedules. */
export class Coverage {
  readonly leftOut = new Set([...ROUTES, ...Object.keys(WRITE_SHAPES)]);
  private readonly breaches = new Set<string>();

  note(call: string, request: SyncRequest, reply: SyncReply): void {
    const route = ROUTES.find((known) =>
      new RegExp(`^${known.replace(/:\w+/g, '[^/]+')}$`).test(call),
    )!;
    this.leftOut.delete(route);
    if (route !== 'POST /sync') {
      if (RELEASED_REPLIES.get(route)?.safeParse(reply).error) this.breaches.add(route);
      return;
    }
    for (const { type, data } of request.writes) {
      // These two only refine a rule, so an older server may drop them.
      const { seenOpen, signs, ...essence } = data ?? {};
      if (!RELEASED_WRITES.get(String(type))?.safeParse(data && essence).success) {
        this.breaches.add(String(type));
      }
    }
    [...request.writes, ...(request.newerWrites ?? [])].forEach(({ type }, place) => {
      if (reply.results[place]?.status === 200) this.leftOut.delete(String(type));
    });
  }

  check(): void {
    expect([...this.leftOut], 'every route and write type has succeeded').toEqual([]);
    expect([...this.breaches], 'release 1.0.0 understands what is not marked as newer').toEqual([]);
  }
}
