export { TranslationSettingsScreen } from './TranslationSettingsScreen';
