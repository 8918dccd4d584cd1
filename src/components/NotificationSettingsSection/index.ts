export { NotificationSettingsSection } from './NotificationSettingsSection';
