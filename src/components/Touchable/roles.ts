import { type AccessibilityProps, Platform, type Role } from 'react-native';

// On iOS, React Native maps `tab`, `tablist` and `menuitem` to no trait, so VoiceOver reads plain text.
const isIos = Platform.OS === 'ios';

export const TAB_ROLE: Role = isIos ? 'button' : 'tab';
export const MENU_ITEM_ROLE: Role = isIos ? 'button' : 'menuitem';
/** `role` has no value for iOS's tab bar trait, and takes precedence over `accessibilityRole`. */
export const TAB_LIST_PROPS: AccessibilityProps = isIos
  ? { accessibilityRole: 'tabbar' }
  : { role: 'tablist' };
