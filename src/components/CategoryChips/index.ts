export { CategoryChips } from './CategoryChips';
