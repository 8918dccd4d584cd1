export { ServerSettingsScreen } from './ServerSettingsScreen';
