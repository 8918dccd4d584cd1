export { SwipeableRow } from './SwipeableRow';
export type { SwipeAction } from './SwipeActionPanel';
