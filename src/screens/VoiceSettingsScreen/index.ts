export { VoiceSettingsScreen } from './VoiceSettingsScreen';
