export { EpisodeSheet } from './EpisodeSheet';
