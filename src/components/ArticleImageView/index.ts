export { ArticleImageView } from './ArticleImageView';
