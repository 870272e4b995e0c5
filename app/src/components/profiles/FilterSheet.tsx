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
  initial: FeedFilters;
  /** Undefined while a field has a fault. */
  onChange: (filters: FeedFilters | undefined) => void;
}

/** Holds its own values: props reach a sheet's content a render late, and a dragged slider would echo them back. */
function FilterForm({ initial, onChange }: FilterFormProps): ReactElement {
  const [values, setValues] = useState(initial);
  const faults = feedFilters.safeParse(values).error?.issues ?? [];
  const any = { value: ANY, label: t('profiles.filters.any') } as const;
  const change = (chosen: FeedFilters): void => {
    setValues(chosen);
    onChange(feedFilters.safeParse(chosen).data);
  };
  return (
    <>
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
    </>
  );
}

interface FilterSheetProps {
  visible: boolean;
  filters: FeedFilters;
  /** Called whenever the member pauses, so that however the sheet closes, nothing chosen is lost. */
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const [hasFault, setFault] = useState(false);
  const [resets, setResets] = useState(0);
  const applySoon = useDebouncedCallback(onApply, INPUT_PAUSE_MS);
  useEffect(() => () => applySoon.flush(), [applySoon]);

  const change = (chosen: FeedFilters | undefined): void => {
    setFault(!chosen);
    if (chosen) applySoon(withoutBlanks(chosen));
  };
  const reset = (): void => {
    change({});
    applySoon.flush();
    setResets(resets + 1);
  };
  const finish = (): void => {
    applySoon.flush();
    setFault(false);
    onClose();
  };
  const buttons = (
    <Row wrap gap="sm">
      <Button
        variant="secondary"
        label={t('profiles.filters.reset')}
        onPress={reset}
        style={{ flexGrow: 1 }}
      />
      <Button
        label={t('profiles.filters.apply')}
        disabled={hasFault}
        onPress={finish}
        style={{ flexGrow: 4 }}
      />
    </Row>
  );
  return (
    <Sheet visible={visible} onClose={finish} title={t('profiles.filters.title')} footer={buttons}>
      <FilterForm key={resets} initial={filters} onChange={change} />
    </Sheet>
  );
}
