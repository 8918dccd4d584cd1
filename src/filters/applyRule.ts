import { chunk, difference } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import {
  advanceFilterRule,
  deleteHideMatches,
  insertHideMatches,
  insertMarkReadMatches,
  listFilterCandidates,
  listStoredArticleIds,
  listUnfilteredArticleIds,
} from '../database/repositories/filterRuleRepository';
import type { FilterRule } from '../types';
import { compileCondition } from './compileCondition';
import { findMatches } from './findMatches';

export type RuleDependencies = Pick<CoreServices, 'database' | 'yieldToEventLoop'>;

const BATCH_SIZE = 25;

/** Applies `rule` to the articles that it has not been applied to. An interrupted run resumes. */
export async function applyRule(
  { database, yieldToEventLoop }: RuleDependencies,
  rule: FilterRule,
): Promise<void> {
  const articleIds = await listUnfilteredArticleIds(database, rule);
  if (articleIds.length === 0) return;
  const isMatch = compileCondition(rule);

  let fromId = rule.appliedThroughId;
  for (const batchIds of chunk(articleIds, BATCH_SIZE)) {
    const toId = Math.max(...batchIds);
    // Matching is slow, so it is outside the transaction, for which every other query waits.
    const candidates = await listFilterCandidates(database, batchIds, rule.field);
    const matches = await findMatches(candidates, isMatch, yieldToEventLoop);
    const matchingIds = matches.map(({ id }) => id);
    await database.transaction(async (transaction) => {
      const storedIds = await listStoredArticleIds(transaction, rule.id, matchingIds);
      if (storedIds.length > 0) await applyAction(transaction, rule, storedIds);
      // A corrected article may no longer match.
      await deleteHideMatches(transaction, rule.id, difference(batchIds, matchingIds));
      await advanceFilterRule(transaction, rule.id, { fromId, toId });
    });
    fromId = toId;
  }
}

function applyAction(database: Database, rule: FilterRule, articleIds: number[]): Promise<void> {
  return rule.action === 'hide'
    ? insertHideMatches(database, rule.id, articleIds)
    : insertMarkReadMatches(database, articleIds);
}
