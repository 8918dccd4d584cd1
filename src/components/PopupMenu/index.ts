export { MenuRow } from './MenuRow';
export { PopupMenu } from './PopupMenu';
