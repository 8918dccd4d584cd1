export { HeadlineRow } from './HeadlineRow';
