export { FeedAccountSection } from './FeedAccountSection';
