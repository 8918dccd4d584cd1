export { ProBanner } from './ProBanner';
