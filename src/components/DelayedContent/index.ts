export { DelayedContent } from './DelayedContent';
