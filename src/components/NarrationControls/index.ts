export { NarrationControls } from './NarrationControls';
