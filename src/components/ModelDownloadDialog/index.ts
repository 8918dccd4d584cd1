export { ModelDownloadDialog } from './ModelDownloadDialog';
