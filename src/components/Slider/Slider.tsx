import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math';
import { type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, Platform, View } from 'react-native';
import { useColors } from '../../theme';
import { styles } from './Slider.styles';

export interface SliderProps extends Pick<
  NativeSliderProps,
  'step' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  /** Announced by screen readers. */
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText?: string;
  minimumValue: number;
  maximumValue: number;
  /** The change for one swipe of a screen reader. By default, `step`. */
  screenReaderStep?: number;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `step` defaults to 1, because without one Android divides any range into 128 positions. */
export function Slider({
  label,
  value,
  valueText = String(value),
  minimumValue,
  maximumValue,
  step = 1,
  screenReaderStep = step,
  onSlidingStart,
  onValueChange,
  onSlidingComplete,
}: SliderProps): ReactNode {
  const colors = useColors();
  const isSlidingRef = useRef(false);

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? screenReaderStep : -screenReaderStep;
    const nextValue = clamp(value + change, minimumValue, maximumValue);
    onValueChange?.(nextValue);
    onSlidingComplete?.(nextValue);
  }

  // On iOS, the library passes no label or value text to its `UISlider`, so a view replaces it for
  // screen readers.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          step={step}
          onSlidingStart={(startValue) => {
            isSlidingRef.current = true;
            onSlidingStart?.(startValue);
          }}
          onValueChange={(nextValue) => {
            onValueChange?.(nextValue);
            // Android reports a start and an end only for a touch, not for a keyboard.
            if (Platform.OS === 'android' && !isSlidingRef.current) onSlidingComplete?.(nextValue);
          }}
          onSlidingComplete={(endValue) => {
            isSlidingRef.current = false;
            onSlidingComplete?.(endValue);
          }}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
