import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker as IosPicker } from '../../../app/adapters/picker/DateTimePicker.ios.tsx';
import { DateTimePicker as AndroidPicker } from '../../../app/adapters/picker/DateTimePicker.tsx';
import '../../../app/src/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
beforeEach(jest.clearAllMocks);

const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
const inlineView = () => screen.UNSAFE_getByType(NativePicker).props;

function show(Picker, values) {
  const props = { label: 'Start', onChange: jest.fn(), onClose: jest.fn(), ...values };
  render(<Picker {...props} />);
  return props;
}

describe.each([
  ['ios', IosPicker, inlineView],
  ['android', AndroidPicker, dialog],
])('on %s, on a phone in Tokyo', (_, Picker, native) => {
  test('L2: a day picked at 00:30, which is still the day before in UTC, stays that day', () => {
    const { onChange } = show(Picker, { mode: 'date', value: '2026-09-10' });
    native().onValueChange({}, new Date('2026-09-13T15:30:00Z'));
    expect(onChange.mock.calls).toEqual([['2026-09-14']]);
  });

  test('a date opens at its noon, and the whole of the earliest day is on offer', () => {
    show(Picker, { mode: 'date', value: '2026-09-14', earliest: '2026-09-14' });
    expect(native()).toMatchObject({
      mode: 'date',
      value: new Date('2026-09-14T12:00:00+09:00'),
      minimumDate: new Date('2026-09-14T00:00:00+09:00'),
    });
  });

  test.each(['00:00', '02:30', '23:55'])('the time %s comes back as it went in', (value) => {
    const { onChange } = show(Picker, { mode: 'time', value });
    native().onValueChange({}, native().value);
    expect(onChange.mock.calls).toEqual([[value]]);
  });
});

test('on ios, Done takes the day that was already marked', () => {
  const { onChange, onClose } = show(IosPicker, { mode: 'date', value: '2026-09-10' });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2026-09-10']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])('on android, %s closes with no change', (outcome) => {
  const { onChange, onClose } = show(AndroidPicker, { mode: 'time', value: '08:00' });
  dialog()[outcome]();
  screen.unmount();
  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
});

test('on android, the dialog opens once however often the form is drawn, and leaves with it', () => {
  const props = show(AndroidPicker, { mode: 'time', value: '08:00' });
  screen.rerender(<AndroidPicker {...props} onChange={jest.fn()} />);
  screen.unmount();
  dialog().onDismiss();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onClose).not.toHaveBeenCalled();
});
