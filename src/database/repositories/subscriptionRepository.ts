import { and, eq } from 'drizzle-orm';
import type { Feed } from '../../types';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { feeds } from '../schema';

export function getSubscribedFeedByUrls(
  database: Database,
  urls: string[],
): Promise<Feed | undefined> {
  return database
    .select()
    .from(feeds)
    .where(and(eq(feeds.subscribed, true), isAnyOf(feeds.url, urls)))
    .get();
}
