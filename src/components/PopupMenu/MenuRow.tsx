import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import type { IconAction } from '../../types';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MENU_ITEM_ROLE, Touchable } from '../Touchable';
import { useStyles } from './PopupMenu.styles';

interface MenuRowProps extends IconAction {
  /** Called before `onPress`. */
  onClose: () => void;
  detail?: string;
  iconColor?: ColorName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function MenuRow({
  label,
  icon,
  onPress,
  onClose,
  detail,
  iconColor = 'onSurfaceVariant',
  isDestructive,
  isDisabled,
  isLocked,
}: MenuRowProps): ReactNode {
  const styles = useStyles();

  function selectRow(): void {
    onClose();
    onPress();
  }

  return (
    <Touchable
      kind="row"
      role={MENU_ITEM_ROLE}
      disabled={isDisabled}
      onPress={selectRow}
      style={styles.item}
    >
      <Icon icon={icon} size={20} color={isDestructive ? 'error' : iconColor} />
      <View style={styles.text}>
        <Text color={isDestructive ? 'error' : 'onSurface'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="metadata" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </View>
      {isLocked && <Badge value="PRO" />}
    </Touchable>
  );
}
