import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { styles } from './TabHeader.styles';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="tabTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
      {subtitle !== undefined && (
        <Text variant="secondary" color="onSurfaceVariant">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
