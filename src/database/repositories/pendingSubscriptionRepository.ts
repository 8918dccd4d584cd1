import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../conditions';
import type { Database } from '../createDatabase';
import type { Feed } from '../entities';
import { feeds, folders, pendingSubscriptions, pendingUnsubscriptions } from '../schema';

type Unsubscription = typeof pendingUnsubscriptions.$inferSelect;

export function listPendingSubscriptions(
  database: Database,
  accountId: number,
): Promise<{ feed: Feed; folderName: string | null }[]> {
  return database
    .select({ feed: feeds, folderName: folders.name })
    .from(pendingSubscriptions)
    .innerJoin(feeds, eq(feeds.id, pendingSubscriptions.feedId))
    .leftJoin(folders, eq(folders.id, feeds.folderId))
    .where(and(eq(pendingSubscriptions.accountId, accountId), eq(feeds.subscribed, true)));
}

export function getPendingSubscription(
  database: Database,
  feedId: number,
): Promise<{ accountId: number } | undefined> {
  return database
    .select()
    .from(pendingSubscriptions)
    .where(eq(pendingSubscriptions.feedId, feedId))
    .get();
}

export async function insertPendingSubscription(
  database: Database,
  accountId: number,
  feedId: number,
): Promise<void> {
  await database
    .insert(pendingSubscriptions)
    .values({ feedId, accountId })
    .onConflictDoUpdate({ target: pendingSubscriptions.feedId, set: { accountId } });
}

export async function deletePendingSubscriptions(
  database: Database,
  feedIds: number[],
): Promise<void> {
  await database.delete(pendingSubscriptions).where(isAnyOf(pendingSubscriptions.feedId, feedIds));
}

export function listPendingUnsubscriptions(
  database: Database,
  accountId: number,
): Promise<Unsubscription[]> {
  return database
    .select()
    .from(pendingUnsubscriptions)
    .where(eq(pendingUnsubscriptions.accountId, accountId));
}

export async function insertPendingUnsubscription(
  database: Database,
  unsubscription: typeof pendingUnsubscriptions.$inferInsert,
): Promise<void> {
  await database.insert(pendingUnsubscriptions).values(unsubscription);
}

export async function deletePendingUnsubscription(database: Database, id: number): Promise<void> {
  await database.delete(pendingUnsubscriptions).where(eq(pendingUnsubscriptions.id, id));
}

export async function clearUnsentChanges(database: Database, id: number): Promise<void> {
  await database
    .update(pendingUnsubscriptions)
    .set({ unsentChanges: null })
    .where(eq(pendingUnsubscriptions.id, id));
}
