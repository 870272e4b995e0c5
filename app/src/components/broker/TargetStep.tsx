import { api, type FeedFilters, type Suggestion } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import type { Party } from '../../hooks/useParty';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { Card, EmptyState, IconButton, PagedList, Screen, SearchField, SegmentedTabs } from '../common';
import { CounterpartRow } from '../profiles/CounterpartRow';
import { FilterSheet } from '../profiles/FilterSheet';
import { ClientChoice, ClientList } from './ClientList';
import { useOpenAsBroker } from './PairSide';

const SOURCES = ['network', 'clients'] as const;

export interface TargetSearch {
  source: (typeof SOURCES)[number];
  filters: FeedFilters;
}

function SuggestionCard({
  suggestion,
  onChoose,
}: {
  suggestion: Suggestion;
  onChoose: () => void;
}): ReactElement {
  const open = useOpenAsBroker();
  return (
    <Card>
      <CounterpartRow
        other={{ ...suggestion, veiled: false }}
        highlight={suggestion.sameHolder ? t('broker.composer.heldByYou') : undefined}
        onPress={onChoose}
        trailing={
          <IconButton
            icon="eye-outline"
            label={t('broker.composer.view', { name: suggestion.firstName })}
            onPress={() => open(suggestion.profileId)}
          />
        }
      />
    </Card>
  );
}

interface TargetStepProps {
  client: Party;
  search: TargetSearch;
  onSearch: (search: TargetSearch) => void;
  onChoose: (target: Party) => void;
  onBack?: () => void;
}

function Suggestions({ client, search, onSearch, onChoose }: TargetStepProps): ReactElement {
  const { source, filters } = search;
  const name = client.firstName;
  const isHidden = useIsHidden();
  const suggestions = usePagedRead(api.suggestions, {
    params: { id: client.profileId },
    query: { ...filters, source },
  });
  const isFiltered = Object.keys(filters).length > 0;
  const clearFilters = {
    label: t('broker.composer.clearFilters'),
    onPress: () => onSearch({ source, filters: {} }),
  };
  return (
    <PagedList
      query={suggestions}
      items={suggestions.items.filter(({ profileId }) => !isHidden(profileId))}
      keyOf={({ profileId }) => profileId}
      caption={t('broker.composer.caption', { name })}
      renderItem={(suggestion) => (
        <SuggestionCard suggestion={suggestion} onChoose={() => onChoose(suggestion)} />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('broker.composer.emptyTitle')}
          message={t(`broker.composer.empty.${isFiltered ? 'filtered' : source}`, { name })}
          action={isFiltered ? clearFilters : undefined}
        />
      }
    />
  );
}

export function TargetStep(props: TargetStepProps): ReactElement {
  const { client, search, onSearch, onChoose, onBack } = props;
  const { source, filters } = search;
  const [isFiltering, setFiltering] = useState(false);
  const [typedName, setTypedName] = useState('');
  const isByName = source === 'clients' && typedName !== '';
  const show = (next: typeof source): void => {
    if (next !== source) setTypedName('');
    onSearch({ source: next, filters });
  };
  useAndroidBack(onBack);

  return (
    <Screen
      title={t('broker.composer.title')}
      subtitle={t('broker.composer.chooseTarget', { name: client.firstName })}
      onBack={onBack}
      scroll={false}
      actions={
        !isByName && (
          <IconButton
            icon="options-outline"
            label={t('broker.composer.filters')}
            count={Object.keys(filters).length}
            onPress={() => setFiltering(true)}
          />
        )
      }
      pinned={
        <>
          <SegmentedTabs
            tabs={SOURCES.map((value) => ({ value, label: t(`broker.composer.sources.${value}`) }))}
            value={source}
            onChange={show}
          />
          {source === 'clients' && <SearchField label={t('broker.clients.search')} onSearch={setTypedName} />}
        </>
      }
    >
      {isByName ? (
        <ClientList
          search={typedName}
          exceptId={client.profileId}
          renderClient={(other) => <ClientChoice client={other} onChoose={onChoose} />}
        />
      ) : (
        <Suggestions {...props} />
      )}
      <FilterSheet
        visible={isFiltering}
        onClose={() => setFiltering(false)}
        filters={filters}
        onApply={(next) => onSearch({ source, filters: next })}
      />
    </Screen>
  );
}
