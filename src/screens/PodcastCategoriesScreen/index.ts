export { PodcastCategoriesScreen } from './PodcastCategoriesScreen';
