import NativeSlider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Slider } from '../../src/components/Slider';

function renderSlider() {
  const onSlidingComplete = jest.fn();
  render(
    <Slider
      label="Position"
      value={0}
      valueText="0:00"
      screenReaderStep={60}
      minimumValue={0}
      maximumValue={10_800}
      onSlidingComplete={onSlidingComplete}
    />,
  );
  return { nativeProps: screen.UNSAFE_getByType(NativeSlider).props, onSlidingComplete };
}

test('on Android, a change without a touch, as a keyboard makes, is complete', () => {
  const { nativeProps, onSlidingComplete } = renderSlider();

  nativeProps.onValueChange(540);

  expect(onSlidingComplete.mock.calls).toEqual(Platform.OS === 'android' ? [[540]] : []);
});

test('a screen reader finds the label and the value’s text', () => {
  renderSlider();

  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({
    text: '0:00',
  });
});

test.each([
  ['increment', 60],
  ['decrement', 0],
])('a screen reader’s %s from the minimum completes at %d', (actionName, expected) => {
  const { onSlidingComplete } = renderSlider();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onSlidingComplete.mock.calls).toEqual([[expected]]);
});

test('a drag is complete only at its release', () => {
  const { nativeProps, onSlidingComplete } = renderSlider();

  nativeProps.onSlidingStart(0);
  nativeProps.onValueChange(100);
  nativeProps.onSlidingComplete(200);

  expect(onSlidingComplete.mock.calls).toEqual([[200]]);
});

test('a long range moves in whole units, not in Android’s 128 steps', () => {
  expect(renderSlider().nativeProps.step).toBe(1);
});
