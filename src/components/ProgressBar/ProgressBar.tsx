import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  /** Announced by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}
