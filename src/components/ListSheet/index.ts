export { ListSheet } from './ListSheet';
