import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './Badge.styles';

interface BadgeProps {
  /** A count, or a short word such as "PRO". */
  value: number | string;
}

export function Badge({ value }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant={typeof value === 'number' ? 'numeric' : 'sectionLabel'} color="primary">
        {value}
      </Text>
    </View>
  );
}
