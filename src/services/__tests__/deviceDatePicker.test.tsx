import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from '../datePicker/DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialogs = Platform.OS === 'android' ? 1 : 0;

test.each([0, 23])("a day picked at %i:30 is that day, and Android's dialog opens once", (hour) => {
  const { calls: opened } = jest.mocked(DateTimePickerAndroid.open).mockClear().mock;
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  const picker = () => (
    <DeviceDatePicker
      value="2027-01-31"
      label="Due date"
      locale="en"
      scheme="dark"
      accentColor=""
      onPick={(date) => onPick(date)}
      onClose={onClose}
    />
  );
  render(picker()).rerender(picker());
  expect(opened).toHaveLength(dialogs);

  const { value, onValueChange } = opened[0]?.[0] ?? screen.getByLabelText('Due date').props;
  expect(value.getDate()).toBe(31);
  onValueChange?.({} as never, new Date(2027, 2, 4, hour, 30));
  expect(onPick).toHaveBeenCalledWith('2027-03-04');
  expect(onClose).toHaveBeenCalledTimes(dialogs);
});
