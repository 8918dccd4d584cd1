export { TextSpans } from './TextSpans';
