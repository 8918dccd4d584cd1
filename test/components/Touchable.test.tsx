import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Touchable } from '../../src/components/Touchable';

const TOUCH_EVENT = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['button', 1],
  ['row', 0],
  ['card', 0],
] as const)('a scroll that starts on a %s shows %i presses', (kind, expectedCount) => {
  const onPressIn = jest.fn();
  render(<Touchable kind={kind} onPressIn={onPressIn} />);

  fireEvent(screen.getByRole('button'), 'responderGrant', TOUCH_EVENT);
  act(() => jest.advanceTimersByTime(50));
  fireEvent(screen.getByRole('button'), 'responderTerminate', TOUCH_EVENT);
  act(() => jest.runOnlyPendingTimers());

  expect(onPressIn).toHaveBeenCalledTimes(expectedCount);
});

test('a row has a ripple only on Android', () => {
  render(<Touchable kind="row" />);

  const drawableType = screen.getByRole('button').props.nativeForegroundAndroid?.type;

  expect(drawableType).toBe(Platform.select({ android: 'RippleAndroid' }));
});
