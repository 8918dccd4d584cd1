export { RowLayout, type RowLayoutProps } from './RowLayout';
