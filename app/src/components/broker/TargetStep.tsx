import { api, type FeedFilters, type Suggestion } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { useIsHidden } from '../../hooks/useOutboxEntries';
import type { Party } from '../../hooks/useParty';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { Card, EmptyState, IconButton, PagedList, Screen, SegmentedTabs } from '../common';
import { CounterpartRow } from '../profiles/CounterpartRow';
import { FilterSheet } from '../profiles/FilterSheet';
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

export function TargetStep({ client, search, onSearch, onChoose, onBack }: TargetStepProps): ReactElement {
  const { source, filters } = search;
  const name = client.firstName;
  const isHidden = useIsHidden();
  const [isFiltering, setFiltering] = useState(false);
  const suggestions = usePagedRead(api.suggestions, {
    params: { id: client.profileId },
    query: { ...filters, source },
  });
  const filterCount = Object.keys(filters).length;
  const clearFilters = {
    label: t('broker.composer.clearFilters'),
    onPress: () => onSearch({ source, filters: {} }),
  };
  return (
    <Screen
      title={t('broker.composer.title')}
      subtitle={t('broker.composer.chooseTarget', { name })}
      onBack={onBack}
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label={t('broker.composer.filters')}
          count={filterCount}
          onPress={() => setFiltering(true)}
        />
      }
      pinned={
        <SegmentedTabs
          tabs={SOURCES.map((value) => ({ value, label: t(`broker.composer.sources.${value}`) }))}
          value={source}
          onChange={(next) => onSearch({ source: next, filters })}
        />
      }
    >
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
            message={t(`broker.composer.empty.${filterCount > 0 ? 'filtered' : source}`, { name })}
            action={filterCount > 0 ? clearFilters : undefined}
          />
        }
      />
      <FilterSheet
        visible={isFiltering}
        onClose={() => setFiltering(false)}
        filters={filters}
        onApply={(next) => onSearch({ source, filters: next })}
      />
    </Screen>
  );
}
