import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { isUnfinishedItem, refersToRow } from '../queueConditions';
import {
  articleContents,
  articles,
  feeds,
  headlineRuns,
  heardHeadlines,
  queueItems,
} from '../schema';
import {
  ARTICLE_LIST_COLUMNS,
  type ArticleFilter,
  type ArticleListItem,
  buildFilterCondition,
  getListOrder,
} from './articleRepository';

type HeadlineRun = typeof headlineRuns.$inferSelect;

export interface Headline extends ArticleListItem {
  siteName: string | null;
  /** Null unless `title` is a translation. */
  translatedLanguage: string | null;
  /** The index in the run's `articleIds`, which no deletion changes. */
  blockIndex: number;
  /** The run's unspoken articles that link to the same page. */
  copyIds?: number[];
}

/** The articles of the latest run that the user heard the headline of and did not choose. */
export interface PassedHeadlines {
  articleIds: number[];
  isRunFinished: boolean;
}

const MAX_HEADLINE_COUNT = 300;

const isHeard = sql`${articles.id} in (select ${heardHeadlines.articleId} from ${heardHeadlines})`;

/** Lists what a run of `filter` holds: the unheard headlines first, and each part in its order. */
export function listHeadlineCandidates(
  database: Database,
  filter: ArticleFilter,
): Promise<{ id: number; isHeard: boolean }[]> {
  return database
    .select({ id: articles.id, isHeard: sql`${isHeard}`.mapWith(Boolean) })
    .from(articles)
    .where(buildFilterCondition(database, { ...filter, isListenableOnly: true }))
    .orderBy(isHeard, ...getListOrder(filter))
    .limit(MAX_HEADLINE_COUNT);
}

/** Returns the id of the new run. */
export function replaceHeadlineRun(database: Database, articleIds: number[]): Promise<number> {
  return database.transaction(async (transaction) => {
    const explainsButtons = (await transaction.$count(heardHeadlines)) === 0;
    await deleteHeadlineRun(transaction);
    const { id } = await transaction
      .insert(headlineRuns)
      .values({ articleIds, explainsButtons })
      .returning({ id: headlineRuns.id })
      .get();
    return id;
  });
}

/** Deletes the run together with its queue item. */
export function deleteHeadlineRun(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(queueItems).where(eq(queueItems.refType, 'headlines'));
    await transaction.delete(headlineRuns);
  });
}

export function getHeadlineRun(database: Database, id: number): Promise<HeadlineRun | undefined> {
  return database.select().from(headlineRuns).where(eq(headlineRuns.id, id)).get();
}

/** Lists the articles that still exist, in the order of `articleIds`. */
export async function listHeadlines(database: Database, articleIds: number[]): Promise<Headline[]> {
  const { articleId, translatedLang, translationActive } = articleContents;
  const rows = await database
    .select({
      ...ARTICLE_LIST_COLUMNS,
      siteName: articles.siteName,
      translatedLanguage: translatedLang,
    })
    .from(articles)
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .leftJoin(articleContents, and(eq(articleId, articles.id), eq(translationActive, true)))
    .where(isAnyOf(articles.id, articleIds));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return articleIds.flatMap((id, blockIndex) => {
    const row = rowsById.get(id);
    return row ? { ...row, blockIndex } : [];
  });
}

/** Ignores the articles that have been deleted. */
export async function markHeadlineHeard(
  database: Database,
  { id, copyIds = [] }: Headline,
): Promise<void> {
  const isMarked = isAnyOf(articles.id, [id, ...copyIds]);
  await database
    .insert(heardHeadlines)
    .select(sql`select ${articles.id} from ${articles} where ${isMarked}`)
    .onConflictDoNothing();
}

export async function getPassedHeadlines(database: Database): Promise<PassedHeadlines | null> {
  const run = await database
    .select({ articleIds: headlineRuns.articleIds, state: queueItems.state })
    .from(headlineRuns)
    .innerJoin(queueItems, refersToRow('headlines', headlineRuns.id))
    .get();
  if (!run) return null;

  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(
        isAnyOf(articles.id, run.articleIds),
        isHeard,
        not(articles.read),
        not(articles.saved),
        not(isUnfinishedItem('article', articles.id)),
      ),
    );
  if (rows.length === 0) return null;
  return { articleIds: rows.map(({ id }) => id), isRunFinished: run.state === 'done' };
}
