import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BirthDateField } from '../src/components/common';

const isAndroid = Platform.OS === 'android';
const picker = () =>
  isAndroid ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.UNSAFE_getByType('DateTimePicker').props;

test('the birth date starts empty, reaches 1962, and is spelled out', () => {
  const onChange = jest.fn();
  const parentsBirthday = new Date(1962, 2, 15);
  render(<BirthDateField label="Birth date" value="" onChange={onChange} />);
  fireEvent.press(screen.getByText('Choose a date'));
  expect(onChange).not.toHaveBeenCalled();

  // Opening Android's dialog again would turn its wheels back.
  screen.rerender(<BirthDateField label="Birth date" value="" onChange={(date) => onChange(date)} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);

  expect(picker().minimumDate.getTime()).toBeLessThan(parentsBirthday.getTime());
  act(() => picker().onValueChange({}, parentsBirthday));
  expect(onChange).toHaveBeenCalledWith('1962-03-15');

  screen.rerender(<BirthDateField label="Birth date" value="1962-03-15" onChange={onChange} />);
  expect(screen.getByText('15 March 1962')).toBeTruthy();
});
