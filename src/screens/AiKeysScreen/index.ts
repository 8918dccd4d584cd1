export { AiKeysScreen } from './AiKeysScreen';
