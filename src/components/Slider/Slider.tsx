import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useColors } from '../../theme';
import { styles } from './Slider.styles';

export interface SliderProps extends Pick<
  NativeSliderProps,
  'step' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  /** Announced by screen readers. */
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
}

export function Slider({ label, ...sliderProps }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      {...sliderProps}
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
