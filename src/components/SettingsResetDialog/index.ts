export { SettingsResetDialog } from './SettingsResetDialog';
