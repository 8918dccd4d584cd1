import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './Badge.styles';

interface BadgeProps {
  /** A count, or a short word such as "PRO". */
  value: number | string;
  /** For an icon button. Like the icon, it ignores the font scale. */
  isCompact?: boolean;
}

export function Badge({ value, isCompact = false }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isCompact && styles.compactBadge]}>
      <Text
        variant={typeof value === 'number' ? 'numeric' : 'sectionLabel'}
        color="primary"
        allowFontScaling={!isCompact}
        style={isCompact && styles.compactText}
      >
        {value}
      </Text>
    </View>
  );
}
