export { FolderDialog } from './FolderDialog';
