import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { getPhoneDatePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'date',
  value: 2000,
  minimum: 1000,
  maximum: 3000,
  is24Hour: true,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const { Picker } = getPhoneDatePicker('ios');

  test('the spinner gets both bounds', () => {
    render(<Picker {...props} />);

    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      display: 'spinner',
      minimumDate: new Date(1000),
      maximumDate: new Date(3000),
    });
  });
});

describe('on Android', () => {
  const { Picker } = getPhoneDatePicker('android');

  test('the dialog does not reopen when its owner renders again', () => {
    const { rerender } = render(<Picker {...props} />);

    rerender(<Picker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the chosen date is reported as an instant', () => {
    render(<Picker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2500));

    expect(props.onChange).toHaveBeenCalledWith(2500);
  });

  test('the dialog closes with its owner', () => {
    render(<Picker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
