export { RichTextView } from './RichTextView';
