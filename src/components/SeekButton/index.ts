export { SeekButton } from './SeekButton';
