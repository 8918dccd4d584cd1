export { FeedSettingsScreen } from './FeedSettingsScreen';
