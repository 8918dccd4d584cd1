import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import type { ColorName } from '../../theme';
import type { Action } from '../../types';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './OverflowMenu.styles';

export interface MenuItem extends Required<Action> {
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OverflowMenuProps {
  items: MenuItem[];
  /** Announced by screen readers. */
  label?: string;
  color?: ColorName;
}

export function OverflowMenu({
  items,
  label = 'More options',
  color,
}: OverflowMenuProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Paper removes its back-button listener for good when `onDismiss` changes.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  const anchor = (
    <IconButton
      icon={EllipsisVertical}
      label={label}
      color={color}
      onPress={() => setIsOpen(true)}
    />
  );
  // Rows of long lists have a menu each, so Paper's is mounted only while it is open.
  if (!isOpen) return anchor;

  function selectItem(item: MenuItem): void {
    closeMenu();
    item.onPress();
  }

  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // On Android, Paper adds this to a position that already includes the status bar.
      statusBarHeight={0}
      onDismiss={closeMenu}
      contentStyle={styles.menu}
    >
      <View role="menu">
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            disabled={item.isDisabled}
            onPress={() => selectItem(item)}
            style={styles.item}
          >
            <Icon
              icon={item.icon}
              size={20}
              color={item.isDestructive ? 'error' : 'onSurfaceVariant'}
            />
            <Text color={item.isDestructive ? 'error' : 'onSurface'}>{item.label}</Text>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}
