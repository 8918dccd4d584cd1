import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** For a label that does not name the control, such as "1.2×". */
  accessibilityLabel?: string;
  /** `radio` for one of several exclusive choices, and `checkbox` for a multiple choice. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isSelected?: boolean;
  hasDropdown?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  icon,
  isSelected = false,
  hasDropdown = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurface';
  return (
    <TouchableRipple
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
      borderless
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <View style={styles.content}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasDropdown && <Icon icon={ChevronDown} size={15} color={color} />}
      </View>
    </TouchableRipple>
  );
}
