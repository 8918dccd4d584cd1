import { eq } from 'drizzle-orm';
import { getDisplayHost } from '../../utils/urls';
import type { Database } from '../createDatabase';
import { articles } from '../schema';
import { insertArticles } from './articleRepository';
import { type NewFeed, upsertFeed } from './feedRepository';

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

export async function deleteManualArticle(database: Database, id: number): Promise<void> {
  await database.delete(articles).where(eq(articles.id, id));
}
