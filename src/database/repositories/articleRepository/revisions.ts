import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import type { Article } from '../../entities';
import { articleContents, articles, articleTags, offlineSaves, queueItems } from '../../schema';
import { updateSearchEntry } from '../../searchIndex';
import { PENDING_EXTRACTION } from './extraction';
import { measureArticle, type NewArticle } from './insertion';
import { setArticlesSaved } from './state';
import { NO_TRANSLATION } from './translation';

/** Stores what the feed now says of an article whose words are unchanged. Its date is kept. */
export async function updateArticleSource(
  database: Database,
  id: number,
  { guid, url, author, imageUrl, videoOnly, isTruncated, excerptHtml, subtitle }: NewArticle,
): Promise<void> {
  // An author or an image that the feed lacks may have come from the page.
  await database
    .update(articles)
    .set({
      guid,
      url,
      videoOnly,
      isTruncated,
      author: author ?? undefined,
      imageUrl: imageUrl ?? undefined,
    })
    .where(eq(articles.id, id));
  await database
    .update(articleContents)
    .set({ excerptHtml, subtitle })
    .where(eq(articleContents.articleId, id));
}

async function replaceFeedText(database: Database, id: number, article: NewArticle): Promise<void> {
  const { title, bodyText } = article;
  const stored = await database
    .select({
      title: articles.title,
      hasFullText: sql`${articleContents.fullHtml} is not null`.mapWith(Boolean),
    })
    .from(articles)
    .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
    .where(eq(articles.id, id))
    .get();
  if (!stored) return;

  await updateArticleSource(database, id, article);
  const size = stored.hasFullText ? {} : measureArticle(bodyText, article.excerptHtml);
  await database
    .update(articles)
    .set({ title, ...size })
    .where(eq(articles.id, id));
  await updateSearchEntry(database, id, {
    title,
    bodyText: stored.hasFullText ? undefined : bodyText,
    excerptText: bodyText,
  });
  if (stored.hasFullText && stored.title === title) return;
  await database
    .update(articleContents)
    .set(NO_TRANSLATION)
    .where(eq(articleContents.articleId, id));
}

/**
 * Stores a publisher's correction and makes the full text due again. The old one stays until then,
 * so that an article that is playing or saved for offline use never loses its text.
 */
export async function reviseArticle(
  database: Database,
  id: number,
  article: NewArticle,
): Promise<void> {
  await replaceFeedText(database, id, article);
  await database.update(articles).set(PENDING_EXTRACTION).where(eq(articles.id, id));
  await database
    .update(articleContents)
    .set({ unusedPageHtml: null })
    .where(eq(articleContents.articleId, id));
  await database.delete(offlineSaves).where(eq(offlineSaves.articleId, id));
}

/** Makes a manual article the feed's `article`. Does nothing if the feed already has that guid. */
export async function moveManualArticle(
  database: Database,
  id: number,
  feedId: number,
  article: NewArticle,
): Promise<Article | undefined> {
  const { guid, publishedAt } = article;
  const hasGuid = and(eq(articles.feedId, feedId), eq(articles.guid, guid));
  if ((await database.$count(articles, hasGuid)) > 0) return undefined;
  await database.update(articles).set({ feedId, guid, publishedAt }).where(eq(articles.id, id));
  await replaceFeedText(database, id, article);
  return database.select().from(articles).where(eq(articles.id, id)).get();
}

/** The guid of a manual article is its URL. */
export async function setManualArticleUrl(
  database: Database,
  id: number,
  url: string,
): Promise<void> {
  await database.update(articles).set({ guid: url, url }).where(eq(articles.id, id));
}

/** Gives the original the copy's saved state, tags and queue item, and deletes the copy. */
export async function mergeArticles(
  database: Database,
  { copyId, originalId }: { copyId: number; originalId: number },
): Promise<void> {
  await database
    .insert(articleTags)
    .select(
      sql`select ${originalId}, ${articleTags.tagId} from ${articleTags}
          where ${eq(articleTags.articleId, copyId)}`,
    )
    .onConflictDoNothing();

  const [keptItem, droppedItem] = await database
    .select({ id: queueItems.id })
    .from(queueItems)
    .where(and(eq(queueItems.refType, 'article'), inArray(queueItems.refId, [copyId, originalId])))
    .orderBy(eq(queueItems.state, 'done'), queueItems.order);
  if (droppedItem) await database.delete(queueItems).where(eq(queueItems.id, droppedItem.id));
  if (keptItem) {
    await database
      .update(queueItems)
      .set({ refId: originalId })
      .where(eq(queueItems.id, keptItem.id));
  }

  const [copy] = await database.delete(articles).where(eq(articles.id, copyId)).returning();
  if (copy?.saved) await setArticlesSaved(database, [originalId], true);
}
