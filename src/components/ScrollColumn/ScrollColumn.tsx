import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { styles } from './ScrollColumn.styles';

/** The scrolling body of a form or a settings page: a centred column of evenly spaced children. */
export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.column} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
