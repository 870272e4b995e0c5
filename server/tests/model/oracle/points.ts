import { DAY_MS } from '@matchmaking/contract';
import type { Facts, Member } from '../facts';

export function balanceOf(facts: Facts, member: Member) {
  const balance = { available: 0, pending: 0 };
  for (const entry of facts.ledger.filter(({ memberId }) => memberId === member.id)) {
    const source = facts.ledger.find(({ id }) => id === entry.ref) ?? entry;
    const isPending = source.kind === 'match_success' && +facts.now < +source.createdAt + 14 * DAY_MS;
    balance[isPending ? 'pending' : 'available'] += entry.delta;
  }
  return balance;
}

export function isUnderReview(facts: Facts, member: Member) {
  return facts.reports.some((row) => row.state === 'open' && row.memberId === member.id && row.pointsEntryId);
}
