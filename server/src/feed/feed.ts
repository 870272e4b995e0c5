import type { FeedCard, FeedQuery, Page } from '@matchmaking/contract';
import { actFor } from '../access/acting';
import { cardOf, standingOf } from '../access/cards';
import { belongsInFeed } from '../access/sight';
import type { MemberWork } from '../members/member';
import { discover, wishOf } from './discovery';

export async function feedPage(
  work: MemberWork,
  profileId: string,
  query: FeedQuery,
): Promise<Page<FeedCard>> {
  const { member } = work;
  if (member.hasSynced) work.services.network.expect(member.node, query);
  const acting = await actFor(work, profileId, 'browse');
  const wish = wishOf(work, acting, query);
  if (!member.hasSynced) return { items: [], nextCursor: null };

  const { items, nextCursor } = await discover(work, {
    acting,
    wish,
    query,
    alsoSeenBy: acting.holderId === member.id ? undefined : acting.holderNode,
    belongs: (profile) => belongsInFeed(work, profile),
  });
  const cards = items.flatMap((profile): FeedCard[] => {
    const { degree, connectorCount } = profile;
    if (degree === null) return [];
    return [
      { ...cardOf(work, profile), degree, connectorCount, standing: standingOf(work, acting, profile) },
    ];
  });
  return { items: cards, nextCursor };
}
