export { FeedProSettings } from './FeedProSettings';
