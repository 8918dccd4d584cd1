export { MoveFeedsSheet } from './MoveFeedsSheet';
