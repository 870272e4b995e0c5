import { and, eq } from 'drizzle-orm';
import { only } from '../database/statement';
import { refused } from '../refusal';
import { idempotencyKeys } from '../tables';
import type { Work } from '../work';

const MAX_KEY_LENGTH = 200;

export interface KeyedRequest {
  memberId: string;
  key: string;
  /** Whatever makes this request differ from another. */
  content: unknown;
}

/** Acts once per member and key; a repeat gets the first reply. A refusal rolls the key back with the rest. */
export async function actOnce<Reply>(
  work: Work,
  { memberId, key, content }: KeyedRequest,
  act: () => Promise<Reply>,
): Promise<Reply> {
  if (key.length > MAX_KEY_LENGTH) {
    throw refused('invalid', `An idempotency key can be at most ${MAX_KEY_LENGTH} characters.`);
  }
  const { secrets } = work.services;
  const requestHash = secrets.sign(JSON.stringify(content));
  const thisKey = and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, key));

  // A concurrent twin waits here until the first has committed.
  const [claimed] = await work.db
    .insert(idempotencyKeys)
    .values({ memberId, key, requestHash, createdAt: work.now })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });

  if (!claimed) {
    const first = only(await work.db.select().from(idempotencyKeys).where(thisKey));
    if (first.requestHash !== requestHash) {
      throw refused('key_reused', 'That idempotency key was already used for a different request.');
    }
    return (first.sealedReply ? JSON.parse(secrets.open(first.sealedReply)) : undefined) as Reply;
  }

  const reply = await act();
  if (reply !== undefined) {
    await work.db
      .update(idempotencyKeys)
      .set({ sealedReply: secrets.seal(JSON.stringify(reply)) })
      .where(thisKey);
  }
  return reply;
}
