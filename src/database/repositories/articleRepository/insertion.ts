import { sql } from 'drizzle-orm';
import { countWords } from '../../../utils/countWords';
import { measureText, type TextSize } from '../../../utils/measureText';
import { getDisplayHost } from '../../../utils/urls';
import { cachePreparedQuery } from '../../cachePreparedQuery';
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
  transaction: Database,
  feedId: number,
  newArticles: NewArticle[],
): Promise<number[]> {
  const rows = newArticles.map((article) => ({ ...article, feedId }));
  return insertArticleRows(transaction, rows);
}

const ROWS = sql.placeholder('rows');

const prepareArticleInsertion = cachePreparedQuery((database) =>
  database
    .insert(articles)
    .select(selectRows(articles, ROWS))
    .onConflictDoNothing()
    .returning({ id: articles.id, feedId: articles.feedId, guid: articles.guid })
    .prepare(),
);
const prepareContentInsertion = cachePreparedQuery((database) =>
  database.insert(articleContents).select(selectRows(articleContents, ROWS)).prepare(),
);
const prepareSearchInsertion = cachePreparedQuery((database) =>
  database.insert(articleSearch).select(selectRows(articleSearch, ROWS)).prepare(),
);

/**
 * Returns the ids of the inserted articles. A guid that its feed already has is ignored. An article
 * has a row in three tables, so a failure must roll `transaction` back.
 */
export async function insertArticleRows(
  transaction: Database,
  newArticles: (NewArticle & { feedId: number })[],
): Promise<number[]> {
  if (newArticles.length === 0) return [];
  const fetchedAt = new Date();
  const rows = newArticles.map((article): NewArticle & typeof articles.$inferInsert => ({
    ...article,
    fetchedAt,
    ...measureArticle(article.bodyText, article.excerptHtml),
  }));
  // `Map` keeps the last entry of a duplicate key and the table keeps the first, so the entries are
  // reversed.
  const rowsByKey = new Map(rows.map((row) => [getUniqueKey(row), row] as const).reverse());

  const insertedKeys = await prepareArticleInsertion(transaction).all({ rows });
  const insertedArticles = insertedKeys.flatMap((key) => {
    const article = rowsByKey.get(getUniqueKey(key));
    return article ? [{ id: key.id, article }] : [];
  });
  await insertBodies(transaction, insertedArticles);
  return insertedKeys.map(({ id }) => id);
}

function getUniqueKey({ feedId, guid }: Pick<Article, 'feedId' | 'guid'>): string {
  return `${feedId} ${guid}`;
}

async function insertBodies(
  transaction: Database,
  insertedArticles: { id: number; article: NewArticle }[],
): Promise<void> {
  const contentRows = insertedArticles.map(
    ({ id, article }): typeof articleContents.$inferInsert => ({
      articleId: id,
      excerptHtml: article.excerptHtml,
      subtitle: article.subtitle,
    }),
  );
  const searchRows = insertedArticles.map(({ id, article }): typeof articleSearch.$inferInsert => ({
    rowid: id,
    title: insertTokenSeparators(article.title),
    body: insertTokenSeparators(article.bodyText),
  }));
  await prepareContentInsertion(transaction).run({ rows: contentRows });
  await prepareSearchInsertion(transaction).run({ rows: searchRows });
}

const MANUAL_FEED: NewFeed = { kind: 'manual', title: 'Saved links', url: 'earshot:manual' };

/** Inserts an article that has only its URL. Its extraction supplies the title and the text. */
export async function insertManualArticle(transaction: Database, url: string): Promise<number> {
  const feed = await upsertFeed(transaction, MANUAL_FEED);
  const title = `Story from ${getDisplayHost(url)}`;
  const [id] = await insertArticles(transaction, feed.id, [
    { guid: url, url, title, publishedAt: new Date(), excerptHtml: '', bodyText: '' },
  ]);
  if (id === undefined) throw new Error(`A manual article with url=${url} already exists`);
  return id;
}
