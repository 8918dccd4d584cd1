import { and, desc, eq, ne, not } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import type { Summary } from '../entities';
import { isInQueue } from '../queueConditions';
import { summaries } from '../schema';

export function getSummary(database: Database, id: number): Promise<Summary | undefined> {
  return database.select().from(summaries).where(eq(summaries.id, id)).get();
}

export async function setSummarySaved(
  database: Database,
  id: number,
  saved: boolean,
): Promise<void> {
  await database.update(summaries).set({ saved }).where(eq(summaries.id, id));
}

export function listSummaries(database: Database): Promise<Summary[]> {
  return database.select().from(summaries).orderBy(desc(summaries.id));
}

/** A draft is a summary that is neither saved nor queued. Returns the id of the new one. */
export function replaceDraftSummary(
  database: Database,
  draft: Omit<Summary, 'id' | 'saved' | 'createdAt'>,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const { id } = await transaction
      .insert(summaries)
      .values({ ...draft, createdAt: new Date() })
      .returning({ id: summaries.id })
      .get();
    const isDraft = and(eq(summaries.saved, false), not(isInQueue('summary', summaries.id)));
    await transaction.delete(summaries).where(and(isDraft, ne(summaries.id, id)));
    return id;
  });
}

export async function deleteSummary(database: Database, id: number): Promise<void> {
  await database.delete(summaries).where(eq(summaries.id, id));
}
