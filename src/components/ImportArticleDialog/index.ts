export { ImportArticleDialog } from './ImportArticleDialog';
