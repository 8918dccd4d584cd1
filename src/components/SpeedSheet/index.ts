export { SpeedSheet, type SpeedSheetProps } from './SpeedSheet';
