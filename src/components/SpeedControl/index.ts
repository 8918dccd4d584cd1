export { SpeedControl } from './SpeedControl';
