import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  AndroidDatePicker,
  IosDatePicker,
} from '../../src/platform/DatePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LOCAL_NOON_DATES = {
  value: new Date(2027, 0, 11, 12),
  minimumDate: new Date(1950, 0, 1, 12),
  maximumDate: new Date(2027, 0, 31, 12),
};

function createProps() {
  return {
    value: '2027-01-11',
    minimumDate: '1950-01-01',
    maximumDate: '2027-01-31',
    colorScheme: 'dark',
    accentColor: 'green',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('IosDatePicker', () => {
  test('passes its dates as local noon', () => {
    render(<IosDatePicker {...createProps()} />);

    expect(screen.root.props).toMatchObject(LOCAL_NOON_DATES);
  });

  test('reports the local date and stays open', () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(2026, 11, 31, 23, 59));

    expect(props.onChange).toHaveBeenCalledWith('2026-12-31');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describe('AndroidDatePicker', () => {
  test('passes its dates as local noon', () => {
    render(<AndroidDatePicker {...createProps()} />);

    expect(getDialogOptions()).toMatchObject(LOCAL_NOON_DATES);
  });

  test('opens one dialog however often it renders', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the local date to the latest callbacks, then closes', () => {
    const props = createProps();
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange({}, new Date(2027, 0, 1, 0, 1));

    expect(props.onChange).toHaveBeenCalledWith('2027-01-01');
    expect(props.onClose).toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])(
    'closes without a date after %s',
    callbackName => {
      const props = createProps();
      render(<AndroidDatePicker {...props} />);

      getDialogOptions()[callbackName]();

      expect(props.onChange).not.toHaveBeenCalled();
      expect(props.onClose).toHaveBeenCalled();
    },
  );

  test('dismisses the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
