import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { styles } from './ProgressButton.styles';

interface ProgressButtonProps {
  /** Announced by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onPress: () => void;
}

const SIZE = 26;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 11, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A stop button inside a ring that shows the progress of the work it cancels. */
export function ProgressButton({ label, fraction, onPress }: ProgressButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.outline} />
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          />
        </Svg>
      </View>
      <Icon icon={Square} size={10} color="primary" isFilled />
    </Touchable>
  );
}
