export { QueryContent } from './QueryContent';
