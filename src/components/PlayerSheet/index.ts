export { PlayerSheet } from './PlayerSheet';
