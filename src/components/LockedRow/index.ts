export { LockedRow } from './LockedRow';
