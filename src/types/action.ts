import type { LucideIcon } from 'lucide-react-native';

/** Something that the user can do, as buttons, menus, banners and empty states describe it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** An action of a bar or a menu. */
export interface IconAction extends Required<Action> {
  /** Shows the PRO badge. */
  isLocked?: boolean;
}
