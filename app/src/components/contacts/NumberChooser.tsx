import { phoneNumber } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Button, Field, PhoneField, SettingsGroup, SettingsRow, Stack } from '../common';
import type { FieldProps } from '../common/Field';
import { ContactPicker, type ChosenNumber } from './ContactPicker';
import { spacedNumber } from './spacedNumber';

export type { ChosenNumber };

interface NumberChooserProps extends FieldProps {
  /** Null until a whole mobile number has been typed or picked. */
  value: ChosenNumber | null;
  onChange: (chosen: ChosenNumber | null) => void;
}

const read = (typed: string): string | undefined => phoneNumber().safeParse(typed).data;

/** One other person's number, typed or picked from the member's contacts. */
export function NumberChooser({ value, onChange, ...field }: NumberChooserProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [hasLeft, setHasLeft] = useState(false);
  const [lastPhone, setLastPhone] = useState(value?.phone);
  if (value?.phone !== lastPhone) {
    setLastPhone(value?.phone);
    // The form was emptied from outside, as after sending.
    if (!value && read(typed)) setTyped('');
  }

  if (value && value.phone !== read(typed)) {
    return (
      <Field {...field}>
        <SettingsGroup>
          <SettingsRow
            title={value.name || spacedNumber(value.phone)}
            caption={value.name ? spacedNumber(value.phone) : undefined}
            trailing={
              <Button
                variant="secondary"
                compact
                label={t('network.chooser.change')}
                onPress={() => onChange(null)}
              />
            }
          />
        </SettingsGroup>
      </Field>
    );
  }

  const type = (text: string): void => {
    const phone = read(text);
    setTyped(text);
    setHasLeft(false);
    onChange(phone ? { phone } : null);
  };
  const isChecked = typed.trim() !== '' && (hasLeft || Boolean(field.error));
  const fault = isChecked ? phoneNumber().safeParse(typed).error?.issues[0]?.message : undefined;
  return (
    <Stack gap="sm">
      <PhoneField
        label={field.label}
        hint={field.hint ?? t('common.phone.hint')}
        error={fault ?? field.error}
        value={typed}
        onChangeText={type}
        onBlur={() => setHasLeft(true)}
      />
      <ContactPicker
        onPick={(picked) => {
          setTyped('');
          onChange(picked);
        }}
      />
    </Stack>
  );
}
