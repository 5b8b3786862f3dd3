import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { TimeDialog } from '@/services/native/TimeDialog';
import { TimeWheel } from '@/services/native/TimeWheel';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['iOS wheel', TimeWheel, DateTimePicker],
  ['Android dialog', TimeDialog, DateTimePickerAndroid.open],
])('the %s reports a wall-clock time', (_name, Picker, nativePicker) => {
  const onChange = jest.fn();
  render(<Picker value="08:15" onChange={onChange} onClose={jest.fn()} />);
  const [{ value, onValueChange }] = nativePicker.mock.lastCall;

  onValueChange({}, new Date(value.getTime() + 30 * 60_000));

  expect(onChange).toHaveBeenCalledWith('08:45');
});

test('a render does not reopen the Android dialog', () => {
  const { rerender } = render(<TimeDialog value="08:15" onChange={jest.fn()} />);

  rerender(<TimeDialog value="08:15" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the time that the iOS wheel opens on is chosen without turning it', () => {
  const onChange = jest.fn();

  render(<TimeWheel value="08:15" onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith('08:15');
});
