import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './HomeScreen.styles';

interface ChipScrollViewProps extends PropsWithChildren {
  /** Scrolled into view when Home gains the focus or a chip changes its width. */
  visibleEdge: 'start' | 'end';
}

export function ChipScrollView({ visibleEdge, children }: ChipScrollViewProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEdge = useCallback(() => {
    if (visibleEdge === 'end') scrollViewRef.current?.scrollToEnd({ animated: false });
    else scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [visibleEdge]);
  useFocusEffect(scrollToEdge);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEdge}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
