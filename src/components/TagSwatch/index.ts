export { TagSwatch } from './TagSwatch';
