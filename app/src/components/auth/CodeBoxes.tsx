import { codeDigitsIn, LIMITS } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, typography } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText, Field, Row } from '../common';
import { inputStyles } from '../common/Field';

/** A pasted code replaces what was there, and so does typing on after a full one that was wrong. */
function codeAfter(before: string, text: string): string {
  const added = text.startsWith(before) ? codeDigitsIn(text.slice(before.length)) : '';
  const startsAfresh =
    added.length >= LIMITS.codeDigits || (added !== '' && before.length === LIMITS.codeDigits);
  return (startsAfresh ? added : codeDigitsIn(text)).slice(0, LIMITS.codeDigits);
}

interface CodeBoxesProps {
  code: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One unseen input lies over the boxes, so that pasting, autofill and screen readers all see one field. */
export function CodeBoxes({ code, onChange, error }: CodeBoxesProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const next = Math.min(code.length, LIMITS.codeDigits - 1);
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: LIMITS.codeDigits }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                isFocused && place === next && inputStyles.focused,
                Boolean(error) && inputStyles.invalid,
              ]}
            >
              <AppText variant="title">{code[place]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.codeEntry.label')}
          aria-invalid={Boolean(error)}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={colors.clear}
          selection={{ start: code.length, end: code.length }}
          value={code}
          onChangeText={(text) => onChange(codeAfter(code, text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // iOS sends no touches to a view that is any fainter.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.clear,
    fontSize: typography.body.fontSize,
  },
});
