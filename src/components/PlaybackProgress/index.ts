export { PlaybackProgress } from './PlaybackProgress';
