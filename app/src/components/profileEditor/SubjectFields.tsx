import { delegateRole, relation } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Checkbox, ChoiceChips, RadioCards, Stack } from '../common';
import { NumberChooser } from '../contacts/NumberChooser';
import { FormField, type FormPartProps } from './FormField';

/** Whom the profile is for and, when it is created for someone else, their number and consent. */
export function SubjectFields({ form }: FormPartProps): ReactElement | null {
  const { values, faults, set, saved, me, offersSelf } = form;
  if (saved && !form.setsBirthDate) return null;
  const relations = relation.options.filter((option) => option !== 'self' || offersSelf);
  const isNewForAnother = !saved && values.relation !== null && values.relation !== 'self';
  return (
    <Stack gap="lg">
      <FormField form={form} name="relation">
        <ChoiceChips
          label={t('profiles.field.relation')}
          options={relations.map((value) => ({
            value,
            label: t(`profiles.profileEditor.relation.${value}`),
          }))}
          value={values.relation}
          onChange={set('relation')}
          error={faults.relation}
        />
      </FormField>
      {isNewForAnother && (
        <>
          <FormField form={form} name="subjectHash">
            <NumberChooser
              label={t('common.phone.theirs')}
              hint={t('profiles.profileEditor.theirNumberHint')}
              value={values.subjectHash}
              onChange={set('subjectHash')}
              error={faults.subjectHash}
            />
          </FormField>
          <FormField form={form} name="subjectAgreed">
            <Checkbox
              label={t('profiles.profileEditor.agreed')}
              checked={values.subjectAgreed}
              onChange={set('subjectAgreed')}
              error={faults.subjectAgreed}
            />
          </FormField>
        </>
      )}
      {isNewForAnother && me.brokerMode && (
        <FormField form={form} name="role">
          <RadioCards
            label={t('profiles.profileEditor.role')}
            options={delegateRole.options.map((value) => ({
              value,
              label: t(`profiles.profileEditor.${value}`),
              caption: t(`profiles.profileEditor.${value}Caption`),
            }))}
            value={values.role}
            onChange={set('role')}
            error={faults.role}
          />
        </FormField>
      )}
    </Stack>
  );
}
