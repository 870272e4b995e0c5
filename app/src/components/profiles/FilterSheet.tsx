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

interface FilterSheetProps {
  visible: boolean;
  filters: FeedFilters;
  /** Called whenever the member pauses, so that however the sheet closes, nothing chosen is lost. */
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const [typed, setTyped] = useState<FeedFilters>();
  const values = typed ?? filters;
  const applySoon = useDebouncedCallback(onApply, INPUT_PAUSE_MS);
  useEffect(() => () => applySoon.flush(), [applySoon]);

  const faults = feedFilters.safeParse(values).error?.issues ?? [];
  const any = { value: ANY, label: t('profiles.filters.any') } as const;
  const change = (chosen: FeedFilters): void => {
    setTyped(chosen);
    const { data } = feedFilters.safeParse(chosen);
    if (data) applySoon(withoutBlanks(data));
  };
  const finish = (): void => {
    applySoon.flush();
    setTyped(undefined);
    onClose();
  };
  const buttons = (
    <Row wrap gap="sm">
      <Button
        variant="secondary"
        label={t('profiles.filters.reset')}
        onPress={() => change({})}
        style={{ flexGrow: 1 }}
      />
      <Button
        label={t('profiles.filters.apply')}
        disabled={faults.length > 0}
        onPress={finish}
        style={{ flexGrow: 4 }}
      />
    </Row>
  );
  return (
    <Sheet visible={visible} onClose={finish} title={t('profiles.filters.title')} footer={buttons}>
      <AgeRange ages={values} onChange={(ages) => change({ ...values, ...ages })} />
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
    </Sheet>
  );
}
