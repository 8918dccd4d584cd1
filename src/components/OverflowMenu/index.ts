export { OverflowMenu, type MenuItem } from './OverflowMenu';
