import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { styles } from './TabHeader.styles';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Fits a small title and the subtitle beside the actions. */
  isCompact?: boolean;
}

/** The large title of a tab. `children` are its actions. */
export function TabHeader({
  title,
  subtitle,
  isCompact = false,
  children,
}: TabHeaderProps): ReactNode {
  const subtitleText = subtitle !== undefined && (
    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={isCompact ? 1 : undefined}>
      {subtitle}
    </Text>
  );

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={isCompact ? styles.compactTitle : styles.title}>
          <Text
            variant={isCompact ? 'appBarTitle' : 'tabTitle'}
            role="heading"
            numberOfLines={subtitle === undefined ? 2 : 1}
          >
            {title}
          </Text>
          {isCompact && subtitleText}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
      {!isCompact && subtitleText}
    </View>
  );
}
