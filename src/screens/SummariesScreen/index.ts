export { SummariesScreen } from './SummariesScreen';
