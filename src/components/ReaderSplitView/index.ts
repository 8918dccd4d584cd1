export { ReaderSplitView } from './ReaderSplitView';
