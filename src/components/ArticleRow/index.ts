export { ArticleRow } from './ArticleRow';
