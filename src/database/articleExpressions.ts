import { sql } from 'drizzle-orm';
import { isInQueue } from './queueConditions';
import { articleContents, articles, articleTags } from './schema';

/** A feed that carries more words than this is taken to carry whole articles. */
export const MAX_EXCERPT_WORD_COUNT = 300;

/** A page's text stays while a correction or a new choice of text makes its extraction due again. */
export const hasPageText = sql`(select ${articleContents.fullHtml} is not null from ${articleContents}
  where ${articleContents.articleId} = ${articles.id})`;

/** Whether the stored text is a feed's short or truncated one, and the page may have more. */
export const isExcerptArticle =
  sql`(${articles.extractState} != 'ok' and ${articles.url} is not null
  and not ${articles.videoOnly}
  and (${articles.wordCount} <= ${MAX_EXCERPT_WORD_COUNT} or ${articles.isTruncated})
  and not ${hasPageText})`.mapWith(Boolean);

const isSavedOrTagged = sql`(${articles.saved}
  or ${articles.id} in (select ${articleTags.articleId} from ${articleTags}))`;

/** A filter rule does not hide an article that the user has saved or tagged, except from Unread. */
export const isVisibleArticle = sql`(not ${articles.hidden} or ${isSavedOrTagged})`;

/** Matches the saved, tagged and queued articles, which no automatic deletion removes. */
export const isProtectedArticle = sql`(${isSavedOrTagged}
  or ${isInQueue('article', articles.id)})`;

/** The title that the Reader shows, for a query that joins `articles` to another table. */
export const displayedArticleTitle = sql<string>`coalesce(
  (select ${articleContents.translatedTitle} from ${articleContents}
    where ${articleContents.articleId} = ${articles.id} and ${articleContents.translationActive}),
  ${articles.title})`;
