export { AddSourceScreen } from './AddSourceScreen';
