export { CommuteSheet } from './CommuteSheet';
