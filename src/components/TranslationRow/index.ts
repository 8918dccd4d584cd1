export { TranslationRow } from './TranslationRow';
