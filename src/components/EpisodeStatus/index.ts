export { EpisodeStatus } from './EpisodeStatus';
