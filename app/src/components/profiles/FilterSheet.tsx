import { degree, feedFilters, maritalStatus, type FeedFilters } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { Button, ChoiceChips, Row, Sheet } from '../common';
import { AgeRange } from './AgeRange';
import { TERM_FILTERS, withoutBlanks } from './filterLabels';
import { TermField } from './TermField';

const ANY = 'any';

interface FilterFormProps {
  filters: FeedFilters;
  onApply: (filters: FeedFilters) => void;
}

function FilterForm({ filters, onApply }: FilterFormProps): ReactElement {
  const { values, errors, set, check } = useForm(feedFilters, filters);
  const any = { value: ANY, label: t('profiles.filters.any') } as const;
  const apply = (): void => {
    const chosen = check();
    if (chosen) onApply(withoutBlanks(chosen));
  };
  return (
    <>
      <AgeRange ages={values} onChange={(end, age) => set(end)(age)} />
      <ChoiceChips<number | typeof ANY>
        label={t('profiles.filters.degree')}
        options={[any, ...[...degree.values].map((value) => ({ value, label: t(`common.degree.${value}`) }))]}
        value={values.degree ?? ANY}
        onChange={(value) => set('degree')(value === ANY ? undefined : value)}
      />
      {TERM_FILTERS.map((kind) => (
        <TermField
          key={kind}
          kind={kind}
          placeholder={any.label}
          value={values[kind] ?? ''}
          onChange={set(kind)}
          error={errors[kind]}
        />
      ))}
      <ChoiceChips
        label={t('profiles.field.maritalStatus')}
        options={[
          any,
          ...maritalStatus.options.map((value) => ({ value, label: t(`profiles.maritalStatus.${value}`) })),
        ]}
        value={values.maritalStatus ?? ANY}
        onChange={(value) => set('maritalStatus')(value === ANY ? undefined : value)}
      />
      <Row>
        <Button variant="secondary" label={t('profiles.filters.reset')} onPress={() => onApply({})} />
        <Button label={t('profiles.filters.apply')} onPress={apply} style={{ flex: 1 }} />
      </Row>
    </>
  );
}

/** Closes by itself after `onApply`. */
export function FilterSheet({
  visible,
  onClose,
  filters,
  onApply,
}: FilterFormProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} onClose={onClose} title={t('profiles.filters.title')}>
      <FilterForm
        filters={filters}
        onApply={(chosen) => {
          onApply(chosen);
          onClose();
        }}
      />
    </Sheet>
  );
}
