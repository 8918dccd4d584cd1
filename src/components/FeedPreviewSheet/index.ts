export { FeedPreviewSheet, type PreviewTarget } from './FeedPreviewSheet';
