export { SelectionMark } from './SelectionMark';
