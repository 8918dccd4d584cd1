import { and, eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { RefType } from './entities';
import { queueItems } from './schema';

/** Matches the current and the upcoming items. */
export const isUnfinished = ne(queueItems.state, 'done');

/** Matches the queue item that refers to the row whose id is in `idColumn`. */
export function refersToRow(refType: RefType, idColumn: SQLWrapper): SQL | undefined {
  return and(eq(queueItems.refType, refType), eq(queueItems.refId, idColumn));
}

/** Whether the row whose id is in `idColumn` is the current or an upcoming item of the queue. */
export function isUnfinishedItem(refType: RefType, idColumn: SQLWrapper): SQL {
  const condition = and(refersToRow(refType, idColumn), isUnfinished);
  return sql`exists (select 1 from ${queueItems} where ${condition})`;
}

/** Matches the rows whose id, in `idColumn`, is in the queue as `refType`. */
export function isInQueue(refType: RefType, idColumn: SQLWrapper): SQL {
  return sql`${idColumn} in
    (select ${queueItems.refId} from ${queueItems} where ${eq(queueItems.refType, refType)})`;
}

/** Evaluates, for each queue item, the expression of its `refType`. */
export function selectByRefType<Value>(
  expressions: Record<RefType, SQLWrapper | null>,
): SQL<Value> {
  const branches = Object.entries(expressions).map(
    ([refType, expression]) => sql`when ${refType} then ${expression}`,
  );
  return sql`case ${queueItems.refType} ${sql.join(branches, sql` `)} end`;
}
