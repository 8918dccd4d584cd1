export { ShowRow } from './ShowRow';
