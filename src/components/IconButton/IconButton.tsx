import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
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
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
