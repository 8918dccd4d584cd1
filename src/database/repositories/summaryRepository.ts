import { eq } from 'drizzle-orm';
import type { Summary } from '../../types';
import type { Database } from '../createDatabase';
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
