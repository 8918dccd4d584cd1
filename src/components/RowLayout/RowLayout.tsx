import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './RowLayout.styles';

export interface RowLayoutProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Drawn in a tinted circle. For anything else before the text, use `leading`. */
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An icon button at the row's end. Its own padding replaces the row's. */
  accessory?: ReactNode;
}

/** The content of a row in a card or a sheet; on its own, a row that cannot be pressed. */
export function RowLayout({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  trailing,
  accessory,
}: RowLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={18} color="primary" />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}
