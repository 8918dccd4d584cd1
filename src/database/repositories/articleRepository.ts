import { eq, getTableColumns } from 'drizzle-orm';
import type { Article, ArticleContent, Feed } from '../../types';
import { countWords } from '../../utils/countWords';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { Database } from '../createDatabase';
import { articleContents, articles, feeds } from '../schema';
import { articleSearch, insertTokenSeparators } from '../searchIndex';

export type NewArticle = Omit<
  typeof articles.$inferInsert,
  'id' | 'feedId' | 'fetchedAt' | 'wordCount'
> & {
  excerptHtml: string;
  /** `excerptHtml` as plain text, for the search index and the word count. */
  bodyText: string;
};

export type ArticleDetail = Article & { content: ArticleContent; feed: Feed };

export type FullText = Partial<Pick<Article, 'title' | 'author' | 'imageUrl'>> & {
  /** Null keeps the feed's own text as the article's body. */
  fullHtml: string | null;
  bodyText: string;
};

/** Keeps an INSERT below SQLite's limit of 32,766 bound parameters. */
const INSERT_BATCH_SIZE = 500;

export function getArticle(database: Database, id: number): Promise<ArticleDetail | undefined> {
  return database
    .select({ ...getTableColumns(articles), content: articleContents, feed: feeds })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(eq(articles.id, id))
    .get();
}

/** Returns the ids of the inserted articles. A guid that the feed already has is ignored. */
export function insertArticles(
  database: Database,
  feedId: number,
  newArticles: NewArticle[],
): Promise<number[]> {
  return database.transaction(async (transaction) => {
    const insertedIds: number[] = [];
    for (const batch of splitIntoBatches(newArticles, INSERT_BATCH_SIZE)) {
      insertedIds.push(...(await insertBatch(transaction, feedId, batch)));
    }
    return insertedIds;
  });
}

async function insertBatch(
  database: Database,
  feedId: number,
  batch: NewArticle[],
): Promise<number[]> {
  const fetchedAt = new Date();
  const rows = await database
    .insert(articles)
    .values(
      batch.map((article) => ({
        ...article,
        feedId,
        fetchedAt,
        wordCount: countWords(article.bodyText),
      })),
    )
    .onConflictDoNothing()
    .returning({ id: articles.id, guid: articles.guid });
  const inserted = rows.flatMap(({ id, guid }) => {
    const article = batch.find((candidate) => candidate.guid === guid);
    return article ? [{ ...article, id }] : [];
  });
  if (inserted.length === 0) return [];

  await database
    .insert(articleContents)
    .values(inserted.map(({ id, excerptHtml }) => ({ articleId: id, excerptHtml })));
  await database.insert(articleSearch).values(
    inserted.map(({ id, title, bodyText }) => ({
      rowid: id,
      title: insertTokenSeparators(title),
      body: insertTokenSeparators(bodyText),
    })),
  );
  return inserted.map(({ id }) => id);
}

/** Stores a successful extraction and updates the search index and the word count with it. */
export function storeFullText(database: Database, id: number, fullText: FullText): Promise<void> {
  const { fullHtml, bodyText, ...metadata } = fullText;
  return database.transaction(async (transaction) => {
    await transaction
      .update(articles)
      .set({ ...metadata, extractState: 'ok', wordCount: countWords(bodyText) })
      .where(eq(articles.id, id));
    await transaction
      .update(articleContents)
      .set({ fullHtml })
      .where(eq(articleContents.articleId, id));
    await transaction
      .update(articleSearch)
      .set({
        title: metadata.title && insertTokenSeparators(metadata.title),
        body: insertTokenSeparators(bodyText),
      })
      .where(eq(articleSearch.rowid, id));
  });
}
