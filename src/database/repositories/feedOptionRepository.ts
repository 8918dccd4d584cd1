import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Feed } from '../../types';
import type { Database } from '../createDatabase';
import { feeds } from '../schema';

export type FeedOption = Pick<Feed, 'id' | 'title' | 'imageUrl' | 'folderId'>;

/** Lists the subscribed feeds that have articles, without the columns that each refresh changes. */
export function listFeedOptions(database: Database): Promise<FeedOption[]> {
  return database
    .select({
      id: feeds.id,
      title: feeds.title,
      imageUrl: feeds.imageUrl,
      folderId: feeds.folderId,
    })
    .from(feeds)
    .where(and(eq(feeds.subscribed, true), notInArray(feeds.kind, ['podcast', 'manual'])))
    .orderBy(sql`${feeds.title} collate nocase`);
}
