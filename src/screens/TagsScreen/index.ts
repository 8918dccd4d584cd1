export { TagsScreen } from './TagsScreen';
