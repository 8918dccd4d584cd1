import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import { articles, downloadedItems } from '../schema';
import { selectRows } from '../selectRows';
import { isSyncedArticle } from '../syncConditions';

type DownloadedItem = Omit<typeof downloadedItems.$inferInsert, 'accountId'>;

function selectStoredIds(accountId: number): SQL {
  return sql`(select ${articles.remoteId} from ${articles} where ${isSyncedArticle(accountId)})`;
}

/** Returns those of `remoteIds` that are neither stored nor recorded as downloaded. */
export async function listMissingIds(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    select distinct value from json_each(${JSON.stringify(remoteIds)})
    where value not in (select ${downloadedItems.remoteId} from ${downloadedItems}
                        where ${eq(downloadedItems.accountId, accountId)})
      and value not in ${selectStoredIds(accountId)}`);
  return rows.flat();
}

export async function insertDownloadedItems(
  database: Database,
  accountId: number,
  items: DownloadedItem[],
): Promise<void> {
  const rows = items.map(({ remoteId, remoteFeedId }) => ({ accountId, remoteId, remoteFeedId }));
  await database
    .insert(downloadedItems)
    .select(selectRows(downloadedItems, rows))
    .onConflictDoNothing();
}

/** Makes the items whose `column` is one of `ids` eligible for download again. */
export async function deleteDownloadedItems(
  database: Database,
  accountId: number,
  column: keyof DownloadedItem,
  ids: string[],
): Promise<void> {
  await database
    .delete(downloadedItems)
    .where(and(eq(downloadedItems.accountId, accountId), isAnyOf(downloadedItems[column], ids)));
}

/** Deletes the records of items that are neither in `listedIds` nor stored. */
export async function pruneDownloadedItems(
  database: Database,
  accountId: number,
  listedIds: string[],
): Promise<void> {
  await database
    .delete(downloadedItems)
    .where(
      and(
        eq(downloadedItems.accountId, accountId),
        not(isAnyOf(downloadedItems.remoteId, listedIds)),
        sql`${downloadedItems.remoteId} not in ${selectStoredIds(accountId)}`,
      ),
    );
}

/** Returns the remote ids of the feeds that have a downloaded item among `remoteIds`. */
export async function listFeedIdsOfItems(
  database: Database,
  accountId: number,
  remoteIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ remoteFeedId: downloadedItems.remoteFeedId })
    .from(downloadedItems)
    .where(
      and(eq(downloadedItems.accountId, accountId), isAnyOf(downloadedItems.remoteId, remoteIds)),
    );
  return rows.map(({ remoteFeedId }) => remoteFeedId);
}

/** Lists the ids of the feed's items, from the last that was downloaded. */
export async function listDownloadedIds(
  database: Database,
  accountId: number,
  remoteFeedId: string,
): Promise<string[]> {
  const rows = await database
    .select({ remoteId: downloadedItems.remoteId })
    .from(downloadedItems)
    .where(
      and(eq(downloadedItems.accountId, accountId), eq(downloadedItems.remoteFeedId, remoteFeedId)),
    )
    .orderBy(sql`rowid desc`);
  return rows.map(({ remoteId }) => remoteId);
}
