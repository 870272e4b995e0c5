import { fireEvent, render, screen } from '@testing-library/react-native';
import { BirthDateField } from '../src/components/common';

test('the birth date starts empty, reaches 1962, and is spelled out', () => {
  const onChange = jest.fn();
  const parentsBirthday = new Date(1962, 2, 15);
  render(<BirthDateField label="Birth date" value="" onChange={onChange} />);
  fireEvent.press(screen.getByText('Choose a date'));
  expect(onChange).not.toHaveBeenCalled();

  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.minimumDate.getTime()).toBeLessThan(parentsBirthday.getTime());
  fireEvent(picker, 'valueChange', {}, parentsBirthday);
  expect(onChange).toHaveBeenCalledWith('1962-03-15');

  screen.rerender(<BirthDateField label="Birth date" value="1962-03-15" onChange={onChange} />);
  expect(screen.getByText('15 March 1962')).toBeTruthy();
});
