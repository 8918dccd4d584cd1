import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import type { IconAction } from '../../types';
import { IconButton } from '../IconButton';
import { MenuRow, PopupMenu } from '../PopupMenu';

export interface MenuItem extends IconAction {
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
  return (
    <PopupMenu
      renderAnchor={(openMenu) => (
        <IconButton icon={EllipsisVertical} label={label} color={color} onPress={openMenu} />
      )}
    >
      {(closeMenu) =>
        items.map((item) => <MenuRow key={item.label} {...item} onClose={closeMenu} />)
      }
    </PopupMenu>
  );
}
