export { DeleteFeedsDialog } from './DeleteFeedsDialog';
