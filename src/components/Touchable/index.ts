export { MENU_ITEM_ROLE, TAB_LIST_PROPS, TAB_ROLE } from './roles';
export { Touchable, type TouchableProps } from './Touchable';
