import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './IconLabel.styles';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** Metadata after a small icon. */
export function IconLabel({
  icon,
  label,
  color = 'onSurfaceVariant',
  numberOfLines = 1,
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="metadata" color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
