export { ArticleRow } from './ArticleRow';
export type { ArticleRowVariant } from './rowContents';
