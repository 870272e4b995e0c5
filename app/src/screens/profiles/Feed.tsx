import type { FeedCard, FeedFilters, MyProfile } from '@matchmaking/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { IconButton, PagedList, QueryState, Stack, useIsCramped } from '../../components/common';
import { ActiveFilters } from '../../components/feed/ActiveFilters';
import { FeedRow } from '../../components/feed/FeedRow';
import { NobodyInNetwork, NoProfileYet, NoResults } from '../../components/feed/FeedStates';
import { HomeScreen } from '../../components/feed/HomeScreen';
import { ActingForStrip } from '../../components/profiles/ActingForStrip';
import { activeFilters } from '../../components/profiles/filterLabels';
import { FilterSheet } from '../../components/profiles/FilterSheet';
import { ProfileMenu } from '../../components/profiles/ProfileMenu';
import { StateNotice } from '../../components/profiles/StateNotice';
import { UndoBar } from '../../components/profiles/UndoBar';
import { WaitingConsent } from '../../components/representation/WaitingConsent';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useFeed } from '../../hooks/useFeed';
import type { HidingMark } from '../../hooks/useMarks';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { setFeedFilters } from '../../store/feedFilters';

function Matches({ profile }: { profile: MyProfile }): ReactElement {
  const navigation = useAppNavigation();
  const { query, cards, filters, marks } = useFeed(profile.id);
  const [isFiltering, setFiltering] = useState(false);
  const [menu, setMenu] = useState<{ card: FeedCard; isOpen: boolean }>();
  const canMark = profile.powers.includes('edit');
  const filterCount = activeFilters(filters).length;
  const setFilters = (chosen: FeedFilters): void => setFeedFilters(profile.id, chosen);
  const hide = (card: FeedCard, kind: HidingMark): void => marks.hide(card, kind, card.standing.shortlisted);
  const openMenu = useCallback((card: FeedCard): void => setMenu({ card, isOpen: true }), []);
  // With large text, too many pinned lines would leave no room for a card.
  const pinsFilters = !useIsCramped();
  const filterPills = <ActiveFilters filters={filters} onChange={setFilters} />;

  return (
    <HomeScreen
      scroll={false}
      actions={
        <>
          {canMark && (
            <IconButton
              icon="bookmarks-outline"
              label={t('profiles.feed.openShortlist')}
              onPress={() => navigation.navigate('Shortlist')}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('profiles.filters.title')}
            count={filterCount}
            onPress={() => setFiltering(true)}
          />
        </>
      }
      pinned={
        <Stack gap="xs">
          <ActingForStrip />
          {pinsFilters && filterPills}
        </Stack>
      }
      footer={marks.lastHidden && <UndoBar {...marks.lastHidden} />}
    >
      <PagedList
        // New filters start from the top.
        key={JSON.stringify(filters)}
        query={query}
        items={cards}
        keyOf={(card) => card.profileId}
        renderItem={(card) => (
          <FeedRow card={card} shortlistOf={canMark ? profile.id : undefined} onMore={openMenu} />
        )}
        caption={t('profiles.feed.order')}
        header={
          <Stack>
            {!pinsFilters && filterPills}
            <WaitingConsent />
            <StateNotice profile={profile} />
          </Stack>
        }
        empty={filterCount > 0 ? <NoResults onClear={() => setFilters({})} /> : <NobodyInNetwork />}
      />
      <FilterSheet
        visible={isFiltering}
        onClose={() => setFiltering(false)}
        filters={filters}
        onApply={setFilters}
      />
      {menu && (
        <ProfileMenu
          target={menu.card}
          visible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onHide={canMark ? (kind) => hide(menu.card, kind) : undefined}
        />
      )}
    </HomeScreen>
  );
}

export function Feed(): ReactElement {
  const { profile, query } = useActiveProfile();
  if (profile) return <Matches key={profile.id} profile={profile} />;
  return (
    <HomeScreen>
      <WaitingConsent />
      <QueryState query={query}>{() => <NoProfileYet />}</QueryState>
    </HomeScreen>
  );
}
