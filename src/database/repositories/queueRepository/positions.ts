import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../cachePreparedQuery';
import type { Database } from '../../createDatabase';
import { isUnfinished } from '../../queueConditions';
import { narrationPositions, queueItems } from '../../schema';

export type NarrationPosition = typeof narrationPositions.$inferSelect;

const preparePositionQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(narrationPositions)
    .where(eq(narrationPositions.queueItemId, sql.placeholder('queueItemId')))
    .prepare(),
);

export function getNarrationPosition(
  database: Database,
  queueItemId: number,
): Promise<NarrationPosition | undefined> {
  return preparePositionQuery(database).get({ queueItemId });
}

/** Does nothing if the queue item has been finished or removed. */
export async function saveNarrationPosition(
  database: Database,
  { queueItemId, ...position }: NarrationPosition,
): Promise<void> {
  const { utteranceIndex, utteranceText, positionSec, paragraphIndex } = position;
  const isQueuedItem = and(eq(queueItems.id, queueItemId), isUnfinished);
  await database
    .insert(narrationPositions)
    .select(
      sql`select ${queueItems.id}, ${utteranceIndex}, ${utteranceText}, ${positionSec},
            ${paragraphIndex}
          from ${queueItems} where ${isQueuedItem}`,
    )
    .onConflictDoUpdate({ target: narrationPositions.queueItemId, set: position });
}
