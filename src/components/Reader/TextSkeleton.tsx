import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './Reader.styles';

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '55%'] as const;

export function TextSkeleton({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={label} accessible style={styles.skeleton}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.skeletonLine, { width }]} />
      ))}
    </View>
  );
}
