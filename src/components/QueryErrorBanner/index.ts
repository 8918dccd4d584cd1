export { QueryErrorBanner } from './QueryErrorBanner';
