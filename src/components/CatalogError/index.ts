export { CatalogError } from './CatalogError';
