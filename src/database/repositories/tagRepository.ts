import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import type { Tag } from '../entities';
import { articleTags, tags } from '../schema';

export type TagWithCount = Tag & { articleCount: number };

export function listTags(database: Database): Promise<TagWithCount[]> {
  const articleCount = database.$count(articleTags, eq(articleTags.tagId, tags.id));
  return database
    .select({ ...getTableColumns(tags), articleCount })
    .from(tags)
    .orderBy(sql`${tags.name} collate nocase`);
}

/** Inserts `tag`, or updates it if it has an id. */
export function upsertTag(database: Database, tag: typeof tags.$inferInsert): Promise<Tag> {
  return database
    .insert(tags)
    .values(tag)
    .onConflictDoUpdate({ target: tags.id, set: tag })
    .returning()
    .get();
}

export async function deleteTag(database: Database, id: number): Promise<void> {
  await database.delete(tags).where(eq(tags.id, id));
}

export async function listArticleTagIds(database: Database, articleId: number): Promise<number[]> {
  const rows = await database
    .select()
    .from(articleTags)
    .where(eq(articleTags.articleId, articleId));
  return rows.map(({ tagId }) => tagId);
}

export async function addArticleTag(
  database: Database,
  articleId: number,
  tagId: number,
): Promise<void> {
  await database.insert(articleTags).values({ articleId, tagId }).onConflictDoNothing();
}

export async function removeArticleTag(
  database: Database,
  articleId: number,
  tagId: number,
): Promise<void> {
  await database
    .delete(articleTags)
    .where(and(eq(articleTags.articleId, articleId), eq(articleTags.tagId, tagId)));
}
