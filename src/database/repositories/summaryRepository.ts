import { and, desc, eq, not, notInArray } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import type { Summary } from '../entities';
import { isInQueue } from '../queueConditions';
import { summaries } from '../schema';

/** A draft is a summary that is neither saved nor queued. */
const MAX_DRAFT_COUNT = 10;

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

/** Also deletes the drafts beyond the newest `MAX_DRAFT_COUNT`. Returns the id of the new one. */
export function insertDraftSummary(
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
    const newestIds = transaction
      .select({ id: summaries.id })
      .from(summaries)
      .where(isDraft)
      .orderBy(desc(summaries.id))
      .limit(MAX_DRAFT_COUNT);
    await transaction.delete(summaries).where(and(isDraft, notInArray(summaries.id, newestIds)));
    return id;
  });
}

export async function deleteSummary(database: Database, id: number): Promise<void> {
  await database.delete(summaries).where(eq(summaries.id, id));
}
