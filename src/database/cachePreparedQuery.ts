import type { Database } from './createDatabase';

/**
 * Returns a function that calls `prepareQuery` once for a database, and once for its transactions.
 * Building the SQL of a query with many columns takes several times as long as running it.
 */
export function cachePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
