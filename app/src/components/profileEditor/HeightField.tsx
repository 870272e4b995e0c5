import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText, Field, Row, SegmentedTabs, Stack, TextField } from '../common';
import { heightFromCm, heightFromFeet, type TypedHeight } from '../profiles/height';

interface HeightFieldProps {
  value: TypedHeight;
  onChange: (height: TypedHeight) => void;
  error?: string;
}

export function HeightField({ value, onChange, error }: HeightFieldProps): ReactElement {
  const part = (name: 'feet' | 'inches' | 'cm', read: (typed: string) => TypedHeight): ReactElement => (
    <Stack grow>
      <TextField
        hideLabel
        label={t(`profiles.height.${name}`)}
        inputMode="numeric"
        aria-invalid={Boolean(error)}
        value={value[name]}
        onChangeText={(typed) => onChange(read(typed))}
        trailing={<AppText color="muted">{t(`profiles.height.short.${name}`)}</AppText>}
      />
    </Stack>
  );
  return (
    <Field label={t('profiles.field.height')} error={error}>
      <SegmentedTabs<TypedHeight['unit']>
        tabs={[
          { value: 'imperial', label: t('profiles.height.imperial') },
          { value: 'metric', label: t('profiles.height.cm') },
        ]}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      {value.unit === 'metric' ? (
        <Row>{part('cm', (cm) => heightFromCm(cm, 'metric'))}</Row>
      ) : (
        <Row>
          {part('feet', (feet) => heightFromFeet(feet, value.inches))}
          {part('inches', (inches) => heightFromFeet(value.feet, inches))}
        </Row>
      )}
    </Field>
  );
}
