import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useBackButton } from '../../hooks/useBackButton';
import { useStyles } from './PopupMenu.styles';

interface PopupMenuProps {
  renderAnchor: (openMenu: () => void) => ReactNode;
  /** Renders the `MenuRow`s, only while the menu is open. */
  children: (closeMenu: () => void) => ReactNode;
}

function MenuContent({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  // Paper's listener does not consume the event, so the navigator would also go back.
  useBackButton(onClose);
  return <View role="menu">{children}</View>;
}

export function PopupMenu({ renderAnchor, children }: PopupMenuProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Paper removes its listeners for good when `onDismiss` changes.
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
      <MenuContent onClose={closeMenu}>{children(closeMenu)}</MenuContent>
    </Menu>
  );
}
