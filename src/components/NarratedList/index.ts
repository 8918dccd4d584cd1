export { NarratedList } from './NarratedList';
export { createPositionStore, type PositionStore, START_POSITION } from './textPositions';
