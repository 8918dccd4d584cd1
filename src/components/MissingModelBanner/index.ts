export { MissingModelBanner } from './MissingModelBanner';
