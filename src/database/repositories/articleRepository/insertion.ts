import { countWords } from '../../../utils/countWords';
import { measureText, type TextSize } from '../../../utils/measureText';
import { getDisplayHost } from '../../../utils/urls';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles } from '../../schema';
import { articleSearch, insertTokenSeparators } from '../../searchIndex';
import { selectRows } from '../../selectRows';
import { type NewFeed, upsertFeed } from '../feedRepository';

type ArticleSize = TextSize & Pick<Article, 'wordCount'>;

export type NewArticle = Omit<
  typeof articles.$inferInsert,
  'id' | 'feedId' | 'fetchedAt' | keyof ArticleSize
> & {
  excerptHtml: string;
  subtitle?: string | null;
  /** `excerptHtml` as plain text, for the search index and the word count. */
  bodyText: string;
};

/** Computes the size columns of an article whose `html` has the plain text `bodyText`. */
export function measureArticle(bodyText: string, html?: string): ArticleSize {
  return { wordCount: countWords(bodyText), ...measureText(bodyText, html) };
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
    ...measureArticle(article.bodyText, article.excerptHtml),
  }));
  // `Map` keeps the last entry of a duplicate key and the table keeps the first, so the entries are
  // reversed.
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
  const contentRows = insertedArticles.map(({ id, excerptHtml, subtitle }) => ({
    articleId: id,
    excerptHtml,
    subtitle,
  }));
  const searchRows = insertedArticles.map(({ id, title, bodyText }) => ({
    rowid: id,
    title: insertTokenSeparators(title),
    body: insertTokenSeparators(bodyText),
  }));
  await database.insert(articleContents).select(selectRows(articleContents, contentRows));
  await database.insert(articleSearch).select(selectRows(articleSearch, searchRows));
}

const MANUAL_FEED: NewFeed = { kind: 'manual', title: 'Saved links', url: 'earshot:manual' };

/** Inserts an article that has only its URL. Its extraction supplies the title and the text. */
export async function insertManualArticle(database: Database, url: string): Promise<number> {
  const feed = await upsertFeed(database, MANUAL_FEED);
  const title = `Story from ${getDisplayHost(url)}`;
  const [id] = await insertArticles(database, feed.id, [
    { guid: url, url, title, publishedAt: new Date(), excerptHtml: '', bodyText: '' },
  ]);
  if (id === undefined) throw new Error(`A manual article with url=${url} already exists`);
  return id;
}
