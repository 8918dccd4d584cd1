export { FeedVoiceSection } from './FeedVoiceSection';
