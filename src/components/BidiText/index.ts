export { BidiText } from './BidiText';
