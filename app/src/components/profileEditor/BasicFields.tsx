import { gender, LIMITS, maritalStatus, seeking, spellOutDate } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText, BirthDateField, ChoiceChips, Field, Section, Stack } from '../common';
import { FormField, FormText, type FormPartProps } from './FormField';
import { HeightField } from './HeightField';

function BirthDate({ form }: FormPartProps): ReactElement | null {
  const { values, saved, me } = form;
  const label = t('profiles.field.birthDate');
  if (form.setsBirthDate) {
    return (
      <FormField form={form} name="birthDate">
        <BirthDateField
          label={label}
          hint={t('profiles.profileEditor.birthDateHint', { age: LIMITS.adultAge })}
          value={values.birthDate}
          onChange={form.set('birthDate')}
          error={form.faults.birthDate}
        />
      </FormField>
    );
  }
  if (saved && saved.role !== 'holder') return null;
  return (
    <Field label={label} hint={t('profiles.profileEditor.ownBirthDate')}>
      <AppText variant="strong">{spellOutDate(me.birthDate)}</AppText>
    </Field>
  );
}

export function BasicFields({ form }: FormPartProps): ReactElement {
  const { values, faults, set } = form;
  return (
    <Section title={t('profiles.profileEditor.basics')}>
      <Stack gap="lg">
        <FormText
          form={form}
          name="displayName"
          hint={t('profiles.profileEditor.nameHint')}
          autoCapitalize="words"
        />
        <FormField form={form} name="gender">
          <ChoiceChips
            label={t('profiles.field.gender')}
            options={gender.options.map((value) => ({ value, label: t(`profiles.gender.${value}`) }))}
            value={values.gender}
            onChange={set('gender')}
            error={faults.gender}
          />
        </FormField>
        <BirthDate form={form} />
        <FormField form={form} name="maritalStatus">
          <ChoiceChips
            label={t('profiles.field.maritalStatus')}
            options={maritalStatus.options.map((value) => ({
              value,
              label: t(`profiles.maritalStatus.${value}`),
            }))}
            value={values.maritalStatus}
            onChange={set('maritalStatus')}
            error={faults.maritalStatus}
          />
        </FormField>
        <FormField form={form} name="heightCm">
          <HeightField value={values.heightCm} onChange={set('heightCm')} error={faults.heightCm} />
        </FormField>
        <ChoiceChips
          label={t('profiles.field.seeking')}
          hint={t('profiles.profileEditor.seekingHint')}
          options={seeking.options.map((value) => ({ value, label: t(`profiles.seeking.${value}`) }))}
          value={values.seeking}
          onChange={set('seeking')}
        />
      </Stack>
    </Section>
  );
}
