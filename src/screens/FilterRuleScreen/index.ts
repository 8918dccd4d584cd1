export { FilterRuleScreen } from './FilterRuleScreen';
