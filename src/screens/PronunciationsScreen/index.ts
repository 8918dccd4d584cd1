export { PronunciationsScreen } from './PronunciationsScreen';
