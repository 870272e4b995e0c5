import type { FeedFilters } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { activeFilters } from '../profiles/filterLabels';
import { Pill, PillRow } from '../profiles/Pill';

interface ActiveFiltersProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

export function ActiveFilters({ filters, onChange }: ActiveFiltersProps): ReactElement | null {
  const active = activeFilters(filters);
  if (active.length === 0) return null;
  return (
    <PillRow>
      {active.map(({ key, label, rest }) => (
        <Pill
          key={key}
          tone="peach"
          icon="close"
          label={label}
          spokenLabel={t('profiles.filters.remove', { label })}
          onPress={() => onChange(rest)}
        />
      ))}
      {active.length > 1 && <Pill label={t('profiles.filters.clearEvery')} onPress={() => onChange({})} />}
    </PillRow>
  );
}
