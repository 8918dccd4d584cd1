import { eq, getTableColumns } from 'drizzle-orm';
import type { Article, ArticleContent, Feed } from '../../types';
import { countWords } from '../../utils/countWords';
import type { Database } from '../createDatabase';
import { articleContents, articles, feeds } from '../schema';
import { articleSearch, insertTokenSeparators } from '../searchIndex';
import { selectRows } from '../selectRows';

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

export function getArticle(database: Database, id: number): Promise<ArticleDetail | undefined> {
  return database
    .select({ ...getTableColumns(articles), content: articleContents, feed: feeds })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .innerJoin(feeds, eq(feeds.id, articles.feedId))
    .where(eq(articles.id, id))
    .get();
}

export function insertArticles(
  database: Database,
  feedId: number,
  newArticles: NewArticle[],
): Promise<number[]> {
  const rows = newArticles.map((article) => ({ ...article, feedId }));
  return insertArticleRows(database, rows);
}

/** Returns the ids of the inserted articles. A guid that its feed already has is ignored. */
export async function insertArticleRows(
  database: Database,
  newArticles: (NewArticle & { feedId: number })[],
): Promise<number[]> {
  if (newArticles.length === 0) return [];
  const fetchedAt = new Date();
  const rows = newArticles.map((article) => ({
    ...article,
    fetchedAt,
    wordCount: countWords(article.bodyText),
  }));
  // Reversed, so that the first of two duplicates stays in the map, as it does in the table.
  const rowsByKey = new Map(rows.map((row) => [getUniqueKey(row), row] as const).reverse());

  return database.transaction(async (transaction) => {
    const insertedKeys = await transaction
      .insert(articles)
      .select(selectRows(articles, rows))
      .onConflictDoNothing()
      .returning({ id: articles.id, feedId: articles.feedId, guid: articles.guid });
    const insertedArticles = insertedKeys.flatMap((key) => {
      const row = rowsByKey.get(getUniqueKey(key));
      return row ? [{ ...row, id: key.id }] : [];
    });
    await insertBodies(transaction, insertedArticles);
    return insertedKeys.map(({ id }) => id);
  });
}

function getUniqueKey({ feedId, guid }: Pick<Article, 'feedId' | 'guid'>): string {
  return `${feedId} ${guid}`;
}

async function insertBodies(
  database: Database,
  insertedArticles: (NewArticle & { id: number })[],
): Promise<void> {
  const contentRows = insertedArticles.map(({ id, excerptHtml }) => ({
    articleId: id,
    excerptHtml,
  }));
  const searchRows = insertedArticles.map(({ id, title, bodyText }) => ({
    rowid: id,
    title: insertTokenSeparators(title),
    body: insertTokenSeparators(bodyText),
  }));
  await database.insert(articleContents).select(selectRows(articleContents, contentRows));
  await database.insert(articleSearch).select(selectRows(articleSearch, searchRows));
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
