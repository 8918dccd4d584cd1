export { ProSwitchRow } from './ProSwitchRow';
