export { EpisodeNotes } from './EpisodeNotes';
