export { TopicPicker } from './TopicPicker';
