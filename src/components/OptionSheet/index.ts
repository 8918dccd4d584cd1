export { OptionSheet, type Option } from './OptionSheet';
