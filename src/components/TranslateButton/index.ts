export { TranslateButton } from './TranslateButton';
