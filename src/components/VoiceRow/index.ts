export { VoiceRow } from './VoiceRow';
