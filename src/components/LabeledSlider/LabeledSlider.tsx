import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Slider, type SliderProps } from '../Slider';
import { Text } from '../Text';
import { styles } from './LabeledSlider.styles';

interface LabeledSliderProps extends Pick<
  SliderProps,
  'label' | 'value' | 'minimumValue' | 'maximumValue' | 'step'
> {
  formatValue: (value: number) => string;
  /** Called when the thumb is released. */
  onChange: (value: number) => void;
}

/** A slider under its name and its value, which follows the thumb during a drag. */
export function LabeledSlider({
  formatValue,
  onChange,
  ...sliderProps
}: LabeledSliderProps): ReactNode {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function commitValue(value: number): void {
    setDraggedValue(null);
    // Native sliders report steps with floating-point error, such as 1.2000000477.
    onChange(Number(value.toFixed(2)));
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyMedium" style={styles.label}>
          {sliderProps.label}
        </Text>
        <Text variant="numeric">{formatValue(draggedValue ?? sliderProps.value)}</Text>
      </View>
      <Slider {...sliderProps} onValueChange={setDraggedValue} onSlidingComplete={commitValue} />
    </View>
  );
}
