import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ListSkeleton.styles';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <View style={[styles.line, styles.metadataLine]} />
            <View style={styles.line} />
            <View style={[styles.line, styles.lastLine]} />
          </View>
          <View style={styles.thumbnail} />
        </View>
      ))}
    </View>
  );
}
