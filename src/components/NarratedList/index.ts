export { NarratedList } from './NarratedList';
