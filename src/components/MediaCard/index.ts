export { MediaCard } from './MediaCard';
