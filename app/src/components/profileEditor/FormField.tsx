import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { TextField } from '../common';
import type { TextFieldProps } from '../common/TextField';
import type { FieldName } from './editorValues';
import type { ProfileFormState } from './useProfileForm';

export interface FormPartProps {
  form: ProfileFormState;
}

/** Marks where a field is, so that its fault can be scrolled into view. */
export function FormField({
  form,
  name,
  children,
}: FormPartProps & { name: FieldName; children: ReactNode }): ReactElement {
  return (
    <View ref={form.attachField(name)} collapsable={false}>
      {children}
    </View>
  );
}

type FormTextProps = FormPartProps &
  Partial<TextFieldProps> & { name: 'displayName' | 'education' | 'occupation' | 'about' };

export function FormText({ form, name, ...input }: FormTextProps): ReactElement {
  return (
    <FormField form={form} name={name}>
      <TextField
        label={t(`profiles.field.${name}`)}
        {...input}
        value={form.values[name]}
        onChangeText={form.set(name)}
        error={form.faults[name]}
      />
    </FormField>
  );
}
