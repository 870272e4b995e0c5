import { api, type MarkKind, type ProfileCard } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useMarks } from '../../hooks/useMarks';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Card, EmptyState, IconButton, PagedList, QueryState } from '../common';
import { CounterpartRow } from '../profiles/CounterpartRow';

interface MarkedListProps {
  kind: MarkKind;
  caption: string;
  empty: ReactElement;
}

function MarksOf({ id, kind, ...list }: MarkedListProps & { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = usePagedRead(api.marks, { params: { id, kind } });
  const marks = useMarks(id);
  const isHidden = useIsHidden();

  const unmarkButton = (card: ProfileCard): ReactElement => {
    const action = t(kind === 'shortlist' ? 'profiles.marks.remove' : 'profiles.marks.restore');
    const label = t('profiles.marks.forName', { action, name: card.firstName });
    const unmark = (): void => marks.clear(card, kind);
    if (kind === 'shortlist') return <IconButton icon="bookmark" label={label} onPress={unmark} />;
    return <Button variant="secondary" compact label={action} spokenLabel={label} onPress={unmark} />;
  };

  return (
    <PagedList
      {...list}
      query={query}
      items={query.items.filter(
        ({ profileId }) => !isHidden(profileId) && marks.markOf(profileId, kind) === kind,
      )}
      keyOf={(card) => card.profileId}
      renderItem={(card) => (
        <Card>
          <CounterpartRow
            other={{ ...card, veiled: false }}
            onPress={() => navigation.navigate('ProfileDetail', { profileId: card.profileId })}
            trailing={unmarkButton(card)}
          />
        </Card>
      )}
    />
  );
}

/** The profiles that carry one of the active profile's marks, each with the way to undo it. */
export function MarkedList(list: MarkedListProps): ReactElement {
  const { profile, can, query } = useActiveProfile();
  if (profile && can('edit')) return <MarksOf {...list} id={profile.id} />;
  return (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon="bookmarks-outline"
          title={t('profiles.marks.unavailableTitle')}
          message={t('profiles.marks.unavailableMessage')}
        />
      )}
    </QueryState>
  );
}
