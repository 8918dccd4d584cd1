import { and, eq, getTableColumns, gte } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { FilterRule } from '../../entities';
import { filterRules, hideRuleMatches } from '../../schema';
import { deleteHideMatches } from './matches';

/** A rule as the user edits it. A new one has no `id`. */
export type FilterRuleDraft = Omit<typeof filterRules.$inferInsert, 'appliedThroughId'>;

export type FilterRuleListItem = FilterRule & { hiddenCount: number };

export function listAllFilterRules(database: Database): Promise<FilterRule[]> {
  return database.select().from(filterRules);
}

export function listFeedFilterRules(
  database: Database,
  feedId: number,
): Promise<FilterRuleListItem[]> {
  const hiddenCount = database.$count(hideRuleMatches, eq(hideRuleMatches.ruleId, filterRules.id));
  return database
    .select({ ...getTableColumns(filterRules), hiddenCount })
    .from(filterRules)
    .where(eq(filterRules.feedId, feedId))
    .orderBy(filterRules.id);
}

/** Stores `draft` as a rule that has been applied to no article yet. */
export function upsertFilterRule(database: Database, draft: FilterRuleDraft): Promise<void> {
  const rule = { ...draft, appliedThroughId: 0 };
  return database.transaction(async (transaction) => {
    if (rule.id !== undefined) await deleteHideMatches(transaction, rule.id);
    await transaction
      .insert(filterRules)
      .values(rule)
      .onConflictDoUpdate({ target: filterRules.id, set: rule });
  });
}

export function deleteFilterRule(database: Database, id: number): Promise<void> {
  return database.transaction(async (transaction) => {
    await deleteHideMatches(transaction, id);
    await transaction.delete(filterRules).where(eq(filterRules.id, id));
  });
}

/** Does nothing if `rewindFilterRules` has meanwhile moved `appliedThroughId` below `fromId`. */
export async function advanceFilterRule(
  database: Database,
  id: number,
  { fromId, toId }: { fromId: number; toId: number },
): Promise<void> {
  await database
    .update(filterRules)
    .set({ appliedThroughId: toId })
    .where(and(eq(filterRules.id, id), eq(filterRules.appliedThroughId, fromId)));
}

/** Makes the feed's rules due again for `articleId` and the articles after it. */
export async function rewindFilterRules(
  database: Database,
  feedId: number,
  articleId: number,
): Promise<void> {
  await database
    .update(filterRules)
    .set({ appliedThroughId: articleId - 1 })
    .where(and(eq(filterRules.feedId, feedId), gte(filterRules.appliedThroughId, articleId)));
}
