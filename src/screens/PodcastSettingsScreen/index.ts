export { PodcastSettingsScreen } from './PodcastSettingsScreen';
