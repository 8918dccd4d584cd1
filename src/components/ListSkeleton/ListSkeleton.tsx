import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ListSkeleton.styles';

interface ListSkeletonProps {
  rowCount?: number;
  /** The component that the rows stand for. */
  layout?: 'articleRow' | 'listRow';
}

export function ListSkeleton({
  rowCount = 5,
  layout = 'articleRow',
}: ListSkeletonProps): ReactNode {
  const Row = layout === 'articleRow' ? ArticleRowSkeleton : ListRowSkeleton;
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} />
      ))}
    </View>
  );
}

function ArticleRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.articleRow}>
      <View style={styles.lines}>
        <View style={[styles.line, styles.metadataLine]} />
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
      <View style={styles.thumbnail} />
    </View>
  );
}

function ListRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.listRow}>
      <View style={[styles.thumbnail, styles.artwork]} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.shortLine]} />
        <View style={[styles.line, styles.metadataLine]} />
      </View>
    </View>
  );
}
