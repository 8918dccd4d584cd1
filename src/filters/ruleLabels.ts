import { filterRules } from '../database/schema';
import type { FilterCondition } from './compileCondition';

const FIELD_LABELS = { title: 'Title', content: 'Content', author: 'Author' };
const OPERATOR_LABELS = {
  contains: 'Contains',
  notContains: 'Doesn’t contain',
  regex: 'Regex',
};
export const ACTION_LABELS = { hide: 'Hide', markRead: 'Mark read' };

/** `Title contains “sponsored”`, `Author matches /^staff/`. */
export function describeCondition({ field, op, value }: FilterCondition): string {
  const predicate =
    op === 'regex' ? `matches /${value}/` : `${OPERATOR_LABELS[op].toLowerCase()} “${value}”`;
  return `${FIELD_LABELS[field]} ${predicate}`;
}

export const FIELD_OPTIONS = listOptions(filterRules.field.enumValues, FIELD_LABELS);
export const OPERATOR_OPTIONS = listOptions(filterRules.op.enumValues, OPERATOR_LABELS);
export const ACTION_OPTIONS = listOptions(filterRules.action.enumValues, ACTION_LABELS);

function listOptions<Value extends string>(
  values: Value[],
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
