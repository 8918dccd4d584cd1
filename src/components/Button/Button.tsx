import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { type ColorName, SPACING, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { styles } from './Button.styles';

/** Something that the user can do, as buttons, menus, banners and empty states describe it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  inverse: { background: 'onSurface', foreground: 'background' },
  text: { background: null, foreground: 'onSurfaceVariant' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Paper's own spinner has no accessibility label. */
function renderSpinner(): ReactNode {
  return <Spinner label="Working" color="onSurfaceVariant" />;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isIconFilled,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const iconColor = isDisabled ? 'onSurfaceVariant' : foreground;
  const renderIcon =
    icon &&
    ((): ReactNode => <Icon icon={icon} size={16} color={iconColor} isFilled={isIconFilled} />);
  return (
    <PaperButton
      mode={background ? 'contained' : 'text'}
      buttonColor={background ? colors[background] : undefined}
      textColor={colors[foreground]}
      icon={isLoading ? renderSpinner : renderIcon}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      accessibilityLabel={label}
      hitSlop={SPACING.xs}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}
