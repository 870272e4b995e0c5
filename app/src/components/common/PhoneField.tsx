import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed. The +91 gives way when the number brings its own country code. */
export function PhoneField({
  label = t('common.phone.label'),
  ...props
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactElement {
  const hasCountryCode = /^\s*(\+|00)/.test(props.value);
  return (
    <TextField
      label={label}
      inputMode="tel"
      autoComplete="off"
      placeholder={t('common.phone.placeholder')}
      hint={t('common.phone.hint')}
      leading={
        hasCountryCode ? (
          <Icon name="globe-outline" color="peach" />
        ) : (
          <AppText variant="strong" color="peach" style={{ flexShrink: 0 }}>
            {t('common.phone.countryCode')}
          </AppText>
        )
      }
      {...props}
    />
  );
}
