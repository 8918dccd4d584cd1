export { RenameFeedDialog } from './RenameFeedDialog';
