export { AccountsRow } from './AccountsRow';
