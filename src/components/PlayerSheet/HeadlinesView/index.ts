export { HeadlinesView } from './HeadlinesView';
