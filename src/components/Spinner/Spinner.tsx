import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useColors } from '../../theme';

interface SpinnerProps {
  /** Announced by screen readers. */
  label: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'primary' }: SpinnerProps): ReactNode {
  return <ActivityIndicator accessible accessibilityLabel={label} color={useColors()[color]} />;
}
