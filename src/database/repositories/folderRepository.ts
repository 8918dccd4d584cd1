import { and, eq, exists, sql } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import type { Folder } from '../entities';
import { articles, feeds, folders } from '../schema';

export const MAX_FOLDER_NAME_LENGTH = 60;

export function listFolders(database: Database): Promise<Folder[]> {
  return database.select().from(folders).orderBy(folders.sort);
}

/** Omits the folders that are empty, or have only episodes and videos. */
export function listListenableFolders(database: Database): Promise<Folder[]> {
  const textArticles = database
    .select({ id: articles.id })
    .from(feeds)
    .innerJoin(articles, eq(articles.feedId, feeds.id))
    .where(and(eq(feeds.folderId, folders.id), eq(articles.videoOnly, false)));
  return database.select().from(folders).where(exists(textArticles)).orderBy(folders.sort);
}

/** Returns the folder named `name`, ignoring case, or appends it. A longer name is truncated. */
export function getOrCreateFolder(database: Database, name: string): Promise<Folder> {
  const storedName = [...name.trim()].slice(0, MAX_FOLDER_NAME_LENGTH).join('');
  return database.transaction(async (transaction) => {
    const existingFolders = await listFolders(transaction);
    const match = existingFolders.find(
      (folder) => folder.name.toLowerCase() === storedName.toLowerCase(),
    );
    if (match) return match;
    const sort = sql`(select coalesce(max(${folders.sort}) + 1, 0) from ${folders})`;
    return transaction.insert(folders).values({ name: storedName, sort }).returning().get();
  });
}

export async function renameFolder(database: Database, id: number, name: string): Promise<void> {
  await database.update(folders).set({ name }).where(eq(folders.id, id));
}

export function swapFolders(database: Database, first: Folder, second: Folder): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(folders).set({ sort: second.sort }).where(eq(folders.id, first.id));
    await transaction.update(folders).set({ sort: first.sort }).where(eq(folders.id, second.id));
  });
}

/** Deletes the folder. Its feeds stay, in no folder. */
export async function deleteFolder(database: Database, id: number): Promise<void> {
  await database.delete(folders).where(eq(folders.id, id));
}
