import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { styles } from './ScrollColumn.styles';

/** The scrolling body of a form or a settings page: a centred column of evenly spaced children. */
export function ScrollColumn({
  children,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const hairline = useScrollHairline();
  return (
    <ScrollView
      ref={scrollViewRef}
      style={hairline.style}
      onScroll={hairline.onScroll}
      contentContainerStyle={styles.column}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
