export { ArticleByline } from './ArticleByline';
export { ArticleRow } from './ArticleRow';
export { ArticleStatus } from './ArticleStatus';
export type { ArticleRowVariant } from './rowContents';
