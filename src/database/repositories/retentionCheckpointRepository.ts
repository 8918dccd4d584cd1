import { startOfDay } from 'date-fns/startOfDay';
import { desc, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../createDatabase';
import { articles, retentionCheckpoints } from '../schema';

export type RetentionCheckpoint = typeof retentionCheckpoints.$inferSelect;

const { recordedAt } = retentionCheckpoints;

/** Adds a checkpoint unless the day has one. Those after `now` came from a wrong clock, and are deleted. */
export function recordCheckpoint(database: Database, now: Date): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(retentionCheckpoints).where(gt(recordedAt, now));
    const isFromToday = gte(recordedAt, startOfDay(now));
    if ((await transaction.$count(retentionCheckpoints, isFromToday)) > 0) return;
    await transaction.insert(retentionCheckpoints).values({
      recordedAt: now,
      lastArticleId: sql`(select ifnull(max(${articles.id}), 0) from ${articles})`,
    });
  });
}

/** Newest first. */
export function listCheckpoints(database: Database): Promise<RetentionCheckpoint[]> {
  return database.select().from(retentionCheckpoints).orderBy(desc(recordedAt));
}

export async function deleteCheckpointsBefore(database: Database, time: Date): Promise<void> {
  await database.delete(retentionCheckpoints).where(lt(recordedAt, time));
}
