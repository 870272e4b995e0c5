import { api, type FeedCard, type FeedFilters } from '@matchmaking/contract';
import { useFeedFilters } from '../store/feedFilters';
import { useMarks, type Marks } from './useMarks';
import { useIsHidden } from './useOutboxEntries';
import { usePagedRead, type PagedRead } from './useRead';

interface ProfileFeed {
  query: PagedRead<FeedCard>;
  /** The server's cards, as they will be once the outbox has been sent. */
  cards: FeedCard[];
  filters: FeedFilters;
  marks: Marks;
}

export function useFeed(id: string): ProfileFeed {
  const filters = useFeedFilters(id);
  const query = usePagedRead(api.feed, { params: { id }, query: filters });
  const marks = useMarks(id);
  const isHidden = useIsHidden();
  const cards = query.items.flatMap((card): FeedCard[] => {
    const mark = marks.markOf(card.profileId, card.standing.shortlisted ? 'shortlist' : null);
    if (isHidden(card.profileId) || (mark && mark !== 'shortlist')) return [];
    const shortlisted = mark === 'shortlist';
    // An unchanged card keeps its identity, so that its row is not drawn again.
    if (shortlisted === card.standing.shortlisted) return [card];
    return [{ ...card, standing: { ...card.standing, shortlisted } }];
  });
  return { query, cards, filters, marks };
}
