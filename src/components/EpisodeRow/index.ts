export { EpisodeRow } from './EpisodeRow';
