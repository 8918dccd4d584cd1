import { eq, sql } from 'drizzle-orm';
import { convertHtmlToText } from '../../../utils/convertHtmlToText';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import { cachePreparedUpdate } from '../../cachePreparedUpdate';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles } from '../../schema';
import { updateSearchEntry } from '../../searchIndex';
import { measureArticle } from './insertion';
import { NO_TRANSLATION } from './translation';

export type FullText = Partial<
  Pick<
    Article,
    'title' | 'siteName' | 'author' | 'imageUrl' | 'publishedAt' | 'isPaywalled' | 'isPreview'
  >
> & {
  /** Null keeps the feed's own text as the article's body. */
  fullHtml: string | null;
  unusedPageHtml?: string | null;
  bodyText: string;
};

const prepareHtmlQuery = cachePreparedQuery((database) =>
  database
    .select({ excerptHtml: articleContents.excerptHtml, fullHtml: articleContents.fullHtml })
    .from(articleContents)
    .where(eq(articleContents.articleId, sql.placeholder('id')))
    .prepare(),
);
const updateArticleRow = cachePreparedUpdate(articles, articles.id);
const updateContentRow = cachePreparedUpdate(articleContents, articleContents.articleId);

/**
 * Stores a successful extraction, and updates the search index and the word count with it. If it
 * changes the text of the article, the translation is deleted.
 */
export function storeFullText(database: Database, id: number, fullText: FullText): Promise<void> {
  const { fullHtml, unusedPageHtml = null, bodyText, ...metadata } = fullText;
  return database.transaction(async (transaction) => {
    const storedHtml = await prepareHtmlQuery(transaction).get({ id });
    if (!storedHtml) return;
    await updateContentRow(transaction, id, {
      fullHtml,
      unusedPageHtml,
      ...(fullHtml !== storedHtml.fullHtml && NO_TRANSLATION),
    });
    const size = measureArticle(bodyText, fullHtml ?? storedHtml.excerptHtml);
    await updateArticleRow(transaction, id, { ...metadata, ...size, extractState: 'ok' });
    const excerptText = fullHtml === null ? '' : convertHtmlToText(storedHtml.excerptHtml);
    await updateSearchEntry(transaction, id, { title: metadata.title, bodyText, excerptText });
  });
}
