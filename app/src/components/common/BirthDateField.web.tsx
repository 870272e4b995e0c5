import { spellOutDate } from '@matchmaking/contract';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, fonts, sizes, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { EARLIEST_BIRTH_DATE, toCalendarDate, type BirthDateFieldProps } from './calendarDate';
import { Field, inputStyles } from './Field';

export function BirthDateField({ value, onChange, ...field }: BirthDateFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const [today] = useState(() => toCalendarDate(new Date()));
  return (
    <Field {...field}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          Boolean(field.error) && inputStyles.invalid,
        ]}
      >
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          min={EARLIEST_BIRTH_DATE}
          max={today}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: value || isFocused ? colors.text : colors.muted }}
        />
      </View>
      {/* Browsers order day and month by their own locale, so the words settle which is which. */}
      {value >= EARLIEST_BIRTH_DATE && (
        <AppText aria-live="polite" variant="label" color="peach">
          {spellOutDate(value)}
        </AppText>
      )}
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  outline: 0,
  background: colors.clear,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
