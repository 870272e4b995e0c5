import { LIMITS } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Section, Stack } from '../common';
import { TERM_FILTERS } from '../profiles/filterLabels';
import { TermField } from '../profiles/TermField';
import { FormField, FormText, type FormPartProps } from './FormField';

const optional = (label: string): string => t('profiles.profileEditor.optional', { label });

export function BackgroundFields({ form }: FormPartProps): ReactElement {
  return (
    <>
      <Section title={t('profiles.profileEditor.background')}>
        <Stack gap="lg">
          {TERM_FILTERS.map((kind) => (
            <FormField key={kind} form={form} name={kind}>
              <TermField
                kind={kind}
                label={kind === 'community' ? optional(t('profiles.field.community')) : undefined}
                value={form.values[kind]}
                onChange={form.set(kind)}
                error={form.faults[kind]}
              />
            </FormField>
          ))}
        </Stack>
      </Section>
      <Section title={t('profiles.profileEditor.work')}>
        <Stack gap="lg">
          <FormText form={form} name="education" placeholder={t('profiles.profileEditor.educationExample')} />
          <FormText
            form={form}
            name="occupation"
            placeholder={t('profiles.profileEditor.occupationExample')}
          />
          <FormText
            form={form}
            name="about"
            label={optional(t('profiles.field.about'))}
            placeholder={t('profiles.profileEditor.aboutExample')}
            limit={LIMITS.aboutLength}
            multiline
          />
        </Stack>
      </Section>
    </>
  );
}
