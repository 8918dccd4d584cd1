export { VoicePreviewButton } from './VoicePreviewButton';
