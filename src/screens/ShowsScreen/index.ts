export { ShowsScreen } from './ShowsScreen';
