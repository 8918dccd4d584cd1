export { SpokenText } from './SpokenText';
