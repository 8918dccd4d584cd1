import type { FilterCondition } from './compileCondition';

export const FIELD_LABELS = { title: 'Title', content: 'Content', author: 'Author' };
export const OPERATOR_LABELS = {
  contains: 'Contains',
  notContains: 'Doesn’t contain',
  regex: 'Regex',
};
export const ACTION_LABELS = { hide: 'Hide', markRead: 'Mark read' };

/** `Title contains “sponsored”`, `Author matches /^staff/`. */
export function describeCondition({ field, op, value }: FilterCondition): string {
  const predicate =
    op === 'regex'
      ? `matches /${value}/`
      : `${OPERATOR_LABELS[op].toLowerCase()} “${value.trim()}”`;
  return `${FIELD_LABELS[field]} ${predicate}`;
}
