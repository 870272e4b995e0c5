import { spellOutDate } from '@matchmaking/contract';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { EARLIEST_BIRTH_DATE, toCalendarDate, type BirthDateFieldProps } from './calendarDate';
import { Field, inputStyles } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function BirthDateField({ value, onChange, ...field }: BirthDateFieldProps): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const [today] = useState(() => new Date());
  const shown = value ? spellOutDate(value) : t('common.date.choose');
  // Android's picker is a dialog with its own buttons; iOS's wheels sit in the page.
  const isInline = Platform.OS === 'ios';
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(!isPicking);
        }}
        style={[
          inputStyles.box,
          isPicking && inputStyles.focused,
          Boolean(field.error) && inputStyles.invalid,
        ]}
      >
        <Icon name="calendar-outline" color="peach" />
        <AppText color={value ? 'text' : 'muted'}>{shown}</AppText>
      </Tappable>
      {isPicking && (
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant="dark"
          // Noon keeps the day through any historical change of clocks.
          value={value ? dayjs(value).hour(12).toDate() : today}
          minimumDate={dayjs(EARLIEST_BIRTH_DATE).toDate()}
          maximumDate={today}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, picked) => {
            setPicking(isInline);
            onChange(toCalendarDate(picked));
          }}
        />
      )}
      {isPicking && isInline && (
        <Button variant="quiet" label={t('common.done')} onPress={() => setPicking(false)} />
      )}
    </Field>
  );
}
