import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { styles } from './CarButton.styles';
import { CAR_TYPOGRAPHY } from './carTheme';

interface CarButtonProps {
  label: string;
  content: LucideIcon | string;
  onPress: () => unknown;
  isFilled?: boolean;
  isPrimary?: boolean;
}

export function CarButton({
  label,
  content,
  onPress,
  isFilled,
  isPrimary,
}: CarButtonProps): ReactNode {
  const color = isPrimary ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primaryButton]}
    >
      {typeof content === 'string' ? (
        <Text style={CAR_TYPOGRAPHY.primary}>{content}</Text>
      ) : (
        <Icon icon={content} size={34} color={color} isFilled={isFilled} />
      )}
    </Touchable>
  );
}
