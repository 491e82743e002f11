import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../../../src/domain/common/fields';
import type { Profile } from '../../../src/domain/records/profile';
import { keyedHash } from '../auth/keyedHash';
import type { ServerContext } from '../context';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

const linkSchema = z.object({
  account: idSchema,
  topic: z.enum(['alertMail', 'deadlineMail']),
  proof: z.hex().length(64),
});
export type UnsubscribeLink = z.infer<typeof linkSchema>;
export type MailTopic = UnsubscribeLink['topic'];

const proofOf = (secret: string, account: string, topic: MailTopic): Buffer =>
  keyedHash(secret, 'unsubscribe', account, topic);

/** Whoever has the link can turn off that one toggle of that one account, and do nothing else. */
export function unsubscribeUrlOf(
  { publicUrl, secret }: ServerContext,
  { id: account, language }: Profile,
  topic: MailTopic,
): string | undefined {
  const proof = proofOf(secret, account, topic).toString('hex');
  const query = new URLSearchParams({ account, topic, language, proof });
  return publicUrl && `${publicUrl.replace(/\/$/, '')}${UNSUBSCRIBE_PATH}?${query}`;
}

/** Null unless this server made it. */
export function readUnsubscribeLink(secret: string, query: unknown): UnsubscribeLink | null {
  const link = linkSchema.safeParse(query).data;
  if (!link) return null;
  const expected = proofOf(secret, link.account, link.topic);
  return timingSafeEqual(Buffer.from(link.proof, 'hex'), expected) ? link : null;
}
