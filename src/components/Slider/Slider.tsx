import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from '@react-native-community/slider';
import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';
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
}

/** `step` defaults to 1, because without one Android divides any range into 128 positions. */
export function Slider({
  label,
  valueText,
  step = 1,
  onSlidingStart,
  onValueChange,
  onSlidingComplete,
  ...sliderProps
}: SliderProps): ReactNode {
  const colors = useColors();
  const isSlidingRef = useRef(false);
  return (
    <NativeSlider
      {...sliderProps}
      step={step}
      onSlidingStart={(value) => {
        isSlidingRef.current = true;
        onSlidingStart?.(value);
      }}
      onValueChange={(value) => {
        onValueChange?.(value);
        // Android reports a start and an end only for a touch, not for TalkBack or a keyboard.
        if (Platform.OS === 'android' && !isSlidingRef.current) onSlidingComplete?.(value);
      }}
      onSlidingComplete={(value) => {
        isSlidingRef.current = false;
        onSlidingComplete?.(value);
      }}
      aria-valuetext={valueText}
      aria-label={label}
      aria-valuemin={Math.floor(sliderProps.minimumValue)}
      aria-valuemax={Math.ceil(sliderProps.maximumValue)}
      aria-valuenow={Math.round(sliderProps.value)}
      accessibilityLabel={label}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}
