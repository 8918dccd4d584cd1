import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { styles } from './IconButton.styles';

interface IconButtonProps {
  icon: LucideIcon;
  /** Announced by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Of the icon. The touch target keeps its size. */
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Shows the PRO badge. */
  isLocked?: boolean;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  isLocked,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={isLocked ? `${label}, PRO` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon {...iconProps} />
      {isLocked && (
        <View style={styles.badge}>
          <Badge value="PRO" isCompact />
        </View>
      )}
    </Touchable>
  );
}
