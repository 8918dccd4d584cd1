import { eq } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import type { SyncAccount } from '../entities';
import { articles, type RemoteState, syncAccounts, syncSnapshots } from '../schema';
import { unlinkArticles } from './articleRepository';
import { updateFeeds } from './feedRepository';
import { deletePendingSubscriptions } from './pendingSubscriptionRepository';

type NewAccount = Omit<typeof syncAccounts.$inferInsert, 'id'>;

/** Lists the accounts, oldest first. */
export function listAccounts(database: Database): Promise<SyncAccount[]> {
  return database.select().from(syncAccounts).orderBy(syncAccounts.id);
}

export function getAccount(database: Database, id: number): Promise<SyncAccount | undefined> {
  return database.select().from(syncAccounts).where(eq(syncAccounts.id, id)).get();
}

export function insertAccount(database: Database, account: NewAccount): Promise<SyncAccount> {
  return database.insert(syncAccounts).values(account).returning().get();
}

export async function updateAccount(
  database: Database,
  id: number,
  changes: Partial<NewAccount>,
): Promise<void> {
  await database.update(syncAccounts).set(changes).where(eq(syncAccounts.id, id));
}

export async function deleteAccount(database: Database, id: number): Promise<void> {
  await database.delete(syncAccounts).where(eq(syncAccounts.id, id));
}

/** Returns null until the account's first pull is complete. */
export async function getSnapshot(
  database: Database,
  accountId: number,
): Promise<RemoteState | null> {
  const snapshot = await database
    .select()
    .from(syncSnapshots)
    .where(eq(syncSnapshots.accountId, accountId))
    .get();
  return snapshot?.state ?? null;
}

export async function storeSnapshot(
  database: Database,
  accountId: number,
  state: RemoteState,
): Promise<void> {
  await database
    .insert(syncSnapshots)
    .values({ accountId, state })
    .onConflictDoUpdate({ target: syncSnapshots.accountId, set: { state } });
}

/** Makes feeds and their articles local, with their current read and saved state. */
export async function unlinkFeeds(database: Database, feedIds: number[]): Promise<void> {
  await unlinkArticles(database, isAnyOf(articles.feedId, feedIds));
  await deletePendingSubscriptions(database, feedIds);
  await updateFeeds(database, feedIds, {
    accountId: null,
    remoteId: null,
    isFromAccount: false,
    unmatchedSince: null,
    retryAfter: null,
  });
}
