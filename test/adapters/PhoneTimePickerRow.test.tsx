import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneTimePickerRow } from '../../src/adapters/PhoneTimePickerRow';
import { PALETTES, ThemeContext } from '../../src/theme';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: object) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const getTimestamp = (time: string) => Date.parse(`2001-01-01T${time}Z`);

function renderRow(minuteOfDay: number) {
  const onChange = jest.fn();
  render(
    <ThemeContext value={PALETTES.amoled}>
      <PhoneTimePickerRow title="From" minuteOfDay={minuteOfDay} onChange={onChange} />
    </ThemeContext>,
  );
  return onChange;
}

/** `result` is what TimePickerModule.java resolves to. */
async function openDialog(result: object) {
  mockOpenDialog.mockResolvedValue(result);
  await act(async () => fireEvent.press(screen.getByText('From')));
}

const getInlinePicker = () => screen.UNSAFE_getByProps({ displayIOS: 'compact' });

if (Platform.OS === 'android') {
  test('opens the dialog at the row’s time, in the phone’s clock format', async () => {
    renderRow(22 * 60 + 30);

    await openDialog({ action: 'dismissedAction' });

    expect(mockOpenDialog.mock.lastCall).toMatchObject([
      { value: getTimestamp('22:30'), timeZoneName: 'UTC', is24Hour: undefined },
    ]);
  });

  test('reports the time that the dialog confirms', async () => {
    const onChange = renderRow(0);

    await openDialog({ action: 'timeSetAction', timestamp: getTimestamp('07:05'), utcOffset: 0 });

    expect(onChange.mock.calls).toEqual([[7 * 60 + 5]]);
  });

  test('reports nothing when the dialog is dismissed', async () => {
    const onChange = renderRow(0);

    await openDialog({ action: 'dismissedAction' });

    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test('gives the picker a non-zero timestamp for midnight', () => {
    renderRow(0);

    expect(getInlinePicker().props).toMatchObject({
      date: getTimestamp('00:00'),
      timeZoneName: 'UTC',
    });
  });

  test('reports the picker’s time', () => {
    const onChange = renderRow(0);

    fireEvent(getInlinePicker(), 'change', { nativeEvent: { timestamp: getTimestamp('07:05') } });

    expect(onChange.mock.calls).toEqual([[7 * 60 + 5]]);
  });

  test('the picker follows the app’s theme, not the system’s', () => {
    renderRow(0);

    expect(getInlinePicker().props.themeVariant).toBe('dark');
  });
}
