export { ControlBar } from './ControlBar';
