export { FeedPreviewSheet } from './FeedPreviewSheet';
