import { chunk } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import {
  advanceFilterRule,
  insertHideMatches,
  insertMarkReadMatches,
  listFilterCandidates,
  listUnfilteredArticleIds,
} from '../database/repositories/filterRuleRepository';
import type { FilterRule } from '../types';
import { compileCondition } from './compileCondition';

/** Each batch is one transaction, during which every other query waits. */
const BATCH_SIZE = 25;

/** Applies `rule` to the articles that it has not been applied to. An interrupted run resumes. */
export async function applyRule(database: Database, rule: FilterRule): Promise<void> {
  const articleIds = await listUnfilteredArticleIds(database, rule);
  if (articleIds.length === 0) return;
  const isMatch = compileCondition(rule);

  for (const batchIds of chunk(articleIds, BATCH_SIZE)) {
    await database.transaction(async (transaction) => {
      const candidates = await listFilterCandidates(transaction, batchIds, rule.field);
      const matchingIds = candidates
        .filter(({ fieldValue }) => isMatch(fieldValue))
        .map(({ id }) => id);
      if (matchingIds.length > 0) await applyAction(transaction, rule, matchingIds);
      await advanceFilterRule(transaction, rule.id, Math.max(...batchIds));
    });
  }
}

function applyAction(database: Database, rule: FilterRule, articleIds: number[]): Promise<void> {
  return rule.action === 'hide'
    ? insertHideMatches(database, rule.id, articleIds)
    : insertMarkReadMatches(database, articleIds);
}
