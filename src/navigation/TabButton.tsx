import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_ROLE, Touchable } from '../components/Touchable';
import { useStyles } from './TabButton.styles';

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Five labels share the width of a phone, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.3;

export function TabButton({ icon, label, isSelected, onPress, style }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text
        variant="metadata"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
