export { NotificationPermissionBanner } from './NotificationPermissionBanner';
