import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useStyles } from './PopupMenu.styles';

interface PopupMenuProps {
  renderAnchor: (openMenu: () => void) => ReactNode;
  /** Renders the `MenuRow`s, only while the menu is open. */
  children: (closeMenu: () => void) => ReactNode;
}

export function PopupMenu({ renderAnchor, children }: PopupMenuProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Paper removes its back-button listener for good when `onDismiss` changes.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  const anchor = renderAnchor(() => setIsOpen(true));
  // Rows of long lists have a menu each, so Paper's is mounted only while it is open.
  if (!isOpen) return anchor;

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
      <View role="menu">{children(closeMenu)}</View>
    </Menu>
  );
}
