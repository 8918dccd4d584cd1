import { and, desc, eq, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { ArticleContent } from '../../entities';
import { refersToRow } from '../../queueConditions';
import { articleContents, articles, narrationPositions, queueItems } from '../../schema';

/** The other fields are null if the original is already in `translatedLang`. */
type Translation = Pick<
  ArticleContent,
  'translatedTitle' | 'translatedHtml' | 'translatedLang' | 'translationEngine'
>;

export const NO_TRANSLATION = {
  translatedTitle: null,
  translatedHtml: null,
  translatedLang: null,
  translationEngine: null,
  translationActive: false,
};

/** Returns false, and stores nothing, if the article's text is no longer that of `original`. */
export async function storeTranslation(
  database: Database,
  original: ArticleContent,
  translation: Translation,
): Promise<boolean> {
  const { articleId, excerptHtml, fullHtml } = articleContents;
  const html = sql`ifnull(${fullHtml}, ${excerptHtml})`;
  const updatedRows = await database
    .update(articleContents)
    .set({ ...translation, translationActive: translation.translatedHtml !== null })
    .where(
      and(eq(articleId, original.articleId), eq(html, original.fullHtml ?? original.excerptHtml)),
    )
    .returning({ articleId });
  return updatedRows.length > 0;
}

export async function setTranslationActive(
  database: Database,
  articleId: number,
  translationActive: boolean,
): Promise<void> {
  await database
    .update(articleContents)
    .set({ translationActive })
    .where(eq(articleContents.articleId, articleId));
}

/**
 * Lists a feed's unread articles that are not known to be available in `language`, newest first.
 * It omits the partly narrated ones, whose position a translation would reset.
 */
export async function listUntranslatedIds(
  database: Database,
  { feedId, language, limit }: { feedId: number; language: string; limit: number },
): Promise<number[]> {
  const narrationPosition = database
    .select({ id: queueItems.id })
    .from(queueItems)
    .innerJoin(narrationPositions, eq(narrationPositions.queueItemId, queueItems.id))
    .where(refersToRow('article', articles.id));
  const rows = await database
    .select({ id: articles.id })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .where(
      and(
        eq(articles.feedId, feedId),
        eq(articles.read, false),
        eq(articles.hidden, false),
        sql`${articleContents.translatedLang} is not ${language}`,
        notExists(narrationPosition),
      ),
    )
    .orderBy(desc(articles.publishedAt))
    .limit(limit);
  return rows.map(({ id }) => id);
}
