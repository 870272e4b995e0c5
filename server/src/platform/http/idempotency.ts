import { sql } from 'drizzle-orm';
import { only, statement } from '../database/statement';
import { refused } from '../refusal';
import type { Work } from '../work';

const MAX_KEY_LENGTH = 200;

interface Key {
  memberId: string;
  key: string;
}

export interface KeyedRequest extends Key {
  /** Whatever makes this request differ from another. */
  content: unknown;
}

// A concurrent twin waits here until the first has committed.
const claim = statement<Key & { requestHash: string; now: Date }, { key: string }>(
  'claim_idempotency_key',
  ({ memberId, key, requestHash, now }) => sql`
    insert into idempotency_keys (member_id, key, request_hash, created_at)
    values (${memberId}, ${key}, ${requestHash}, ${now}) on conflict do nothing returning key`,
);

const firstUse = statement<Key, { requestHash: string; sealedReply: string | null }>(
  'first_use_of_key',
  ({ memberId, key }) => sql`
    select request_hash as "requestHash", sealed_reply as "sealedReply"
    from idempotency_keys where member_id = ${memberId} and key = ${key}`,
);

const keepReply = statement<Key & { sealedReply: string }, never>(
  'keep_reply_to_key',
  ({ memberId, key, sealedReply }) => sql`
    update idempotency_keys set sealed_reply = ${sealedReply} where member_id = ${memberId} and key = ${key}`,
);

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
  const thisKey = { memberId, key };

  const [claimed] = await claim(work.db, { ...thisKey, requestHash, now: work.now });
  if (!claimed) {
    const first = only(await firstUse(work.db, thisKey));
    if (first.requestHash !== requestHash) {
      throw refused('key_reused', 'That idempotency key was already used for a different request.');
    }
    return (first.sealedReply ? JSON.parse(secrets.open(first.sealedReply)) : undefined) as Reply;
  }

  const reply = await act();
  if (reply !== undefined)
    await keepReply(work.db, { ...thisKey, sealedReply: secrets.seal(JSON.stringify(reply)) });
  return reply;
}
