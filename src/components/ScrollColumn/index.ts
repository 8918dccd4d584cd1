export { ScrollColumn } from './ScrollColumn';
