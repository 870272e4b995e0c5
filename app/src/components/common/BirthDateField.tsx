import { spellOutDate } from '@matchmaking/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
  const picker = {
    mode: 'date',
    display: 'spinner',
    // Noon keeps the day through any historical change of clocks.
    value: value ? dayjs(value).hour(12).toDate() : today,
    minimumDate: dayjs(EARLIEST_BIRTH_DATE).toDate(),
    maximumDate: today,
    onValueChange: (_event: unknown, picked: Date) => onChange(toCalendarDate(picked)),
  } as const;
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={() => {
          Keyboard.dismiss();
          // As a component, Android's dialog would turn its wheels back whenever the screen is drawn again.
          if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
          else setPicking(!isPicking);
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
        <>
          <DateTimePicker {...picker} themeVariant="dark" />
          <Button variant="quiet" label={t('common.done')} onPress={() => setPicking(false)} />
        </>
      )}
    </Field>
  );
}
