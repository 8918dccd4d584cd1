export { ProStatusRow } from './ProStatusRow';
