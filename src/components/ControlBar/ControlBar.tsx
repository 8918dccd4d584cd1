import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from './ControlBar.styles';

interface ControlBarProps extends PropsWithChildren {
  /** Drawn along the top edge. */
  divider: ReactNode;
  rowStyle?: StyleProp<ViewStyle>;
}

/** A row of controls at the bottom of a screen. It extends behind the home indicator. */
export function ControlBar({ divider, rowStyle, children }: ControlBarProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      {divider}
      <View style={[styles.row, rowStyle]}>{children}</View>
    </SafeAreaView>
  );
}
