import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { styles } from './ScrollColumn.styles';

/** The scrolling body of a form or a settings page: a centred column of evenly spaced children. */
export function ScrollColumn({
  children,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.column}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
