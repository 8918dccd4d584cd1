export { TextSizeControl } from './TextSizeControl';
