export { PromptDialog } from './PromptDialog';
