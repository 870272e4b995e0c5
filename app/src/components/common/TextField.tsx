import { useContext, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';
import { Field, inputStyles, type FieldProps } from './Field';
import { InsideSheet } from './Sheet';
import { SheetInput } from './SheetInput';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a counter. Longer text is kept and marked, never cut off. */
  limit?: number;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  hideLabel,
  leading,
  trailing,
  boxStyle,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const Input = (useContext(InsideSheet) ? SheetInput : TextInput) as ComponentType<InputProps>;
  const isTooLong = limit !== undefined && input.value.length > limit;
  const isInvalid = Boolean(error) || isTooLong;
  const counter = limit !== undefined && (
    <AppText
      variant="caption"
      color="muted"
      tone={isTooLong ? 'error' : undefined}
    >{`${input.value.length}/${limit}`}</AppText>
  );
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          inputStyles.box,
          boxStyle,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.tealBright}
          keyboardAppearance="dark"
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[inputStyles.text, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
