export { PronunciationFormScreen } from './PronunciationFormScreen';
