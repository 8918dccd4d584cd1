export { type EpisodeButtonName, EpisodeControls } from './EpisodeControls';
