export { ShowDetailScreen } from './ShowDetailScreen';
