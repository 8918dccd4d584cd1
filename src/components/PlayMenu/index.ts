export { PlayMenu } from './PlayMenu';
