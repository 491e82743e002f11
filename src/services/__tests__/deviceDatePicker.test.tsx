import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from '../datePicker/DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test.each([0, 23])('a day picked at %i:30 is that day, and only a dialog closes', (hour) => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(
    <DeviceDatePicker
      value="2027-01-31"
      label="Due date"
      locale="en"
      scheme="dark"
      accentColor=""
      onPick={onPick}
      onClose={onClose}
    />,
  );
  const picker = screen.getByLabelText('Due date');
  expect(picker.props.value.getDate()).toBe(31);

  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 4, hour, 30));
  expect(onPick).toHaveBeenCalledWith('2027-03-04');
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
