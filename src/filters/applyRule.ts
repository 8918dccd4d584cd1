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

export type RuleDependencies = Pick<CoreServices, 'database' | 'yieldToEventLoop'>;

const BATCH_SIZE = 25;

/** Matching this many characters takes a regular expression some tens of milliseconds. */
const CHARACTERS_PER_YIELD = 2000;

/** Applies `rule` to the articles that it has not been applied to. An interrupted run resumes. */
export async function applyRule(
  { database, yieldToEventLoop }: RuleDependencies,
  rule: FilterRule,
): Promise<void> {
  const articleIds = await listUnfilteredArticleIds(database, rule);
  if (articleIds.length === 0) return;
  const isMatch = compileCondition(rule);

  async function listMatchingIds(batchIds: number[]): Promise<number[]> {
    const matchingIds: number[] = [];
    let characterCount = 0;
    for (const { id, fieldValue } of await listFilterCandidates(database, batchIds, rule.field)) {
      if (isMatch(fieldValue)) matchingIds.push(id);
      characterCount += fieldValue?.length ?? 0;
      if (characterCount < CHARACTERS_PER_YIELD) continue;
      characterCount = 0;
      await yieldToEventLoop();
    }
    return matchingIds;
  }

  let fromId = rule.appliedThroughId;
  for (const batchIds of chunk(articleIds, BATCH_SIZE)) {
    const toId = Math.max(...batchIds);
    // Matching is slow, so it is outside the transaction, for which every other query waits.
    const matchingIds = await listMatchingIds(batchIds);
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
