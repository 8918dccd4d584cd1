import { and, desc, eq, gt, notExists } from 'drizzle-orm';
import { displayedArticleTitle } from '../../articleExpressions';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import type { Article, FilterRule } from '../../entities';
import {
  articleContents,
  articles,
  filterRules,
  hideRuleMatches,
  markReadRuleMatches,
} from '../../schema';
import { setArticlesRead } from '../articleRepository';

/** An article with its displayed title, and the stored value of the field that a rule tests. */
export type FilterCandidate = Pick<Article, 'id' | 'title' | 'author' | 'publishedAt'> & {
  fieldValue: string | null;
};

/** `content` is the feed's own text, because rules run before any full text is fetched. */
const FIELD_COLUMNS = {
  title: articles.title,
  content: articleContents.excerptHtml,
  author: articles.author,
};

/** Lists the articles that `rule` has not been applied to, in ascending order of id. */
export async function listUnfilteredArticleIds(
  database: Database,
  rule: FilterRule,
): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(and(eq(articles.feedId, rule.feedId), gt(articles.id, rule.appliedThroughId)))
    .orderBy(articles.id);
  return rows.map(({ id }) => id);
}

export function listFilterCandidates(
  database: Database,
  articleIds: number[],
  field: FilterRule['field'],
): Promise<FilterCandidate[]> {
  const { id, author, publishedAt } = articles;
  const title = displayedArticleTitle;
  return database
    .select({ id, title, author, publishedAt, fieldValue: FIELD_COLUMNS[field] })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, id))
    .where(isAnyOf(id, articleIds))
    .orderBy(desc(publishedAt));
}

/** Omits the `articleIds` that have been deleted, and all of them if the rule has been. */
export async function listStoredArticleIds(
  database: Database,
  ruleId: number,
  articleIds: number[],
): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .innerJoin(filterRules, eq(filterRules.id, ruleId))
    .where(isAnyOf(articles.id, articleIds));
  return rows.map(({ id }) => id);
}

/** Newest first. Includes hidden articles. */
export async function listFeedArticleIds(database: Database, feedId: number): Promise<number[]> {
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(eq(articles.feedId, feedId))
    .orderBy(desc(articles.publishedAt));
  return rows.map(({ id }) => id);
}

/** Hides the articles. `articleIds` must not be empty. */
export async function insertHideMatches(
  database: Database,
  ruleId: number,
  articleIds: number[],
): Promise<void> {
  await database
    .insert(hideRuleMatches)
    .values(articleIds.map((articleId) => ({ articleId, ruleId })))
    .onConflictDoNothing();
  await database.update(articles).set({ hidden: true }).where(isAnyOf(articles.id, articleIds));
}

/** Unhides the rule's articles, or those of them in `selectedIds`, unless another rule hides them. */
export async function deleteHideMatches(
  database: Database,
  ruleId: number,
  selectedIds?: number[],
): Promise<void> {
  const isSelected = selectedIds && isAnyOf(hideRuleMatches.articleId, selectedIds);
  const matches = await database
    .delete(hideRuleMatches)
    .where(and(eq(hideRuleMatches.ruleId, ruleId), isSelected))
    .returning();
  if (matches.length === 0) return;
  const articleIds = matches.map(({ articleId }) => articleId);
  const otherMatches = database
    .select()
    .from(hideRuleMatches)
    .where(eq(hideRuleMatches.articleId, articles.id));
  await database
    .update(articles)
    .set({ hidden: false })
    .where(and(isAnyOf(articles.id, articleIds), notExists(otherMatches)));
}

/** Marks read the articles that no rule has marked before. `articleIds` must not be empty. */
export async function insertMarkReadMatches(
  database: Database,
  articleIds: number[],
): Promise<void> {
  const newMatches = await database
    .insert(markReadRuleMatches)
    .values(articleIds.map((articleId) => ({ articleId })))
    .onConflictDoNothing()
    .returning();
  const newIds = newMatches.map(({ articleId }) => articleId);
  await setArticlesRead(database, newIds, true);
}
