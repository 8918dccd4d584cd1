import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../createDatabase';
import { articles, readingPositions } from '../../schema';

export type ReadingPosition = Omit<typeof readingPositions.$inferSelect, 'articleId'>;

export function getReadingPosition(
  database: Database,
  id: number,
): Promise<ReadingPosition | undefined> {
  const { articleId, blockIndex, startOffset } = readingPositions;
  return database
    .select({ blockIndex, startOffset })
    .from(readingPositions)
    .where(eq(articleId, id))
    .get();
}

/** Does nothing if the article has been deleted. */
export async function saveReadingPosition(
  database: Database,
  id: number,
  { blockIndex, startOffset }: ReadingPosition,
): Promise<void> {
  await database
    .insert(readingPositions)
    .select(
      sql`select ${articles.id}, ${blockIndex}, ${startOffset} from ${articles}
      where ${eq(articles.id, id)}`,
    )
    .onConflictDoUpdate({ target: readingPositions.articleId, set: { blockIndex, startOffset } })
    // `run` queues the statement at once. `await` alone would queue it a microtask later, after the
    // `getReadingPosition` of a Reader that mounts at the same time.
    .run();
}
