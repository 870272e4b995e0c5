import { degree, feedFilters, maritalStatus, type FeedFilters } from '@matchmaking/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { t } from '../../i18n';
import { Button, ChoiceChips, Row, Sheet } from '../common';
import { AgeRange } from './AgeRange';
import { TERM_FILTERS, withoutBlanks } from './filterLabels';
import { TermField } from './TermField';

const ANY = 'any';
const INPUT_PAUSE_MS = 400;

interface FilterFormProps {
  filters: FeedFilters;
  /** Called whenever the member pauses, so that however the sheet closes, nothing chosen is lost. */
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

function FilterForm({ filters, onApply, onClose }: FilterFormProps): ReactElement {
  const [values, setValues] = useState(filters);
  const applySoon = useDebouncedCallback(onApply, INPUT_PAUSE_MS);
  useEffect(() => () => applySoon.flush(), [applySoon]);

  const faults = feedFilters.safeParse(values).error?.issues ?? [];
  const any = { value: ANY, label: t('profiles.filters.any') } as const;
  const change = (chosen: FeedFilters): void => {
    setValues(chosen);
    const { data } = feedFilters.safeParse(chosen);
    if (data) applySoon(withoutBlanks(data));
  };
  const finish = (): void => {
    applySoon.flush();
    onClose();
  };
  return (
    <>
      <AgeRange ages={values} onChange={(end, age) => change({ ...values, [end]: age })} />
      <ChoiceChips<number | typeof ANY>
        label={t('profiles.filters.degree')}
        options={[any, ...[...degree.values].map((value) => ({ value, label: t(`common.degree.${value}`) }))]}
        value={values.degree ?? ANY}
        onChange={(value) => change({ ...values, degree: value === ANY ? undefined : value })}
      />
      {TERM_FILTERS.map((kind) => (
        <TermField
          key={kind}
          kind={kind}
          placeholder={any.label}
          value={values[kind] ?? ''}
          onChange={(term) => change({ ...values, [kind]: term })}
          error={faults.find(({ path }) => path[0] === kind)?.message}
        />
      ))}
      <ChoiceChips
        label={t('profiles.field.maritalStatus')}
        options={[
          any,
          ...maritalStatus.options.map((value) => ({ value, label: t(`profiles.maritalStatus.${value}`) })),
        ]}
        value={values.maritalStatus ?? ANY}
        onChange={(value) => change({ ...values, maritalStatus: value === ANY ? undefined : value })}
      />
      <Row>
        <Button variant="secondary" label={t('profiles.filters.reset')} onPress={() => change({})} />
        <Button
          label={t('profiles.filters.apply')}
          disabled={faults.length > 0}
          onPress={finish}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
}

export function FilterSheet({ visible, ...form }: FilterFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} onClose={form.onClose} title={t('profiles.filters.title')}>
      <FilterForm {...form} />
    </Sheet>
  );
}
