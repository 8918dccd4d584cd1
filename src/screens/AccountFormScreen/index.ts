export { AccountFormScreen } from './AccountFormScreen';
