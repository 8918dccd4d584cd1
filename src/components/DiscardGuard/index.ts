export { DiscardGuard } from './DiscardGuard';
