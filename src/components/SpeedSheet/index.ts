export { SpeedSheet } from './SpeedSheet';
