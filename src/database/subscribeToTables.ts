import { getTableName, type Table } from 'drizzle-orm';
import type { Emitter } from '../utils/createEmitter';

/** Calls `listener` after each statement or transaction that writes to any of `tables`. */
export function subscribeToTables(
  tableChanges: Emitter<string[]>,
  tables: Table[],
  listener: () => void,
): void {
  const tableNames = tables.map(getTableName);
  tableChanges.subscribe((changedNames) => {
    if (changedNames.some((name) => tableNames.includes(name))) listener();
  });
}
