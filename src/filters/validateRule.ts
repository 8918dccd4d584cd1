import { isEqual } from 'es-toolkit/predicate';
import type { FilterRuleDraft } from '../database/repositories/filterRuleRepository';
import { parseSubstring } from './compileSubstring';
import { validateCondition } from './validateCondition';

/** Rules with equal keys have the same effect. */
function getRuleKey({ feedId, field, op, value, action }: FilterRuleDraft): unknown[] {
  return [feedId, field, op, action, op === 'regex' ? value : parseSubstring(value)];
}

/** Like `validateCondition`, and also refuses a duplicate of one of `storedRules`. */
export function validateRule(
  draft: FilterRuleDraft,
  storedRules: FilterRuleDraft[],
): string | null {
  const isDuplicate = storedRules.some(
    (rule) => rule.id !== draft.id && isEqual(getRuleKey(rule), getRuleKey(draft)),
  );
  return isDuplicate ? 'This source already has this rule.' : validateCondition(draft);
}
