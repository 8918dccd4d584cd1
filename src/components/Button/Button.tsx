import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type ColorName, SPACING, useColors } from '../../theme';
import type { Action } from '../../types';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './Button.styles';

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

/** Unlike that of Paper's button, the label wraps at a large font scale. */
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
  const isInactive = isDisabled || isLoading;
  const color = isInactive ? 'onSurfaceVariant' : foreground;
  const backgroundColor = background && colors[isInactive ? 'surfaceVariant' : background];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={() => onPress()}
      hitSlop={SPACING.xs}
      borderless
      style={[
        styles.button,
        backgroundColor !== null && { backgroundColor },
        variant === 'text' && isDisabled && styles.disabledTextButton,
      ]}
    >
      <View
        aria-hidden
        style={[styles.content, background && styles.filledContent, icon && styles.contentWithIcon]}
      >
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {!isLoading && icon && <Icon icon={icon} size={16} color={color} isFilled={isIconFilled} />}
        <Text variant="bodyBold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}
