export { TagSheet } from './TagSheet';
