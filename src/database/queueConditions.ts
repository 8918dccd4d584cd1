import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { QueueRef } from '../types';
import { queueItems } from './schema';

/** Matches the queue item that refers to the row whose id is in `idColumn`. */
export function refersToRow(refType: QueueRef['refType'], idColumn: SQLWrapper): SQL | undefined {
  return and(eq(queueItems.refType, refType), eq(queueItems.refId, idColumn));
}

/** Whether the row whose id is in `idColumn` is the current or an upcoming item of the queue. */
export function isUnfinishedItem(refType: QueueRef['refType'], idColumn: SQLWrapper): SQL {
  const condition = and(refersToRow(refType, idColumn), eq(queueItems.state, 'queued'));
  return sql`exists (select 1 from ${queueItems} where ${condition})`;
}

/** Matches the rows whose id, in `idColumn`, is in the queue as `refType`. */
export function isInQueue(refType: QueueRef['refType'], idColumn: SQLWrapper): SQL {
  return sql`${idColumn} in
    (select ${queueItems.refId} from ${queueItems} where ${eq(queueItems.refType, refType)})`;
}
