export { ArticleTagSheet } from './ArticleTagSheet';
