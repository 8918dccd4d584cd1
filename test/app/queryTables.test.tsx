import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { getTableName } from 'drizzle-orm';
import { difference } from 'es-toolkit/array';
import { createFilledApp } from './createFilledApp';
import { openScreen, renderApp } from './renderApp';
import { SCREENS } from './screenRoutes';

jest.useFakeTimers();

/** "query: table" for each table that a query omits on purpose, with the reason beside the query. */
const INTENDED_OMISSIONS = ['articleFeeds: articles', 'shows: episodes', 'show: articles'];

test('each query of each screen declares the tables that its SQL reads', async () => {
  const app = await createFilledApp();
  await renderApp(app);
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const driverSpy = jest.spyOn(app.sqlDriver, 'executeStatement');
  const omissions = new Set<string>();

  for (const [name, params] of SCREENS) {
    await openScreen(name, params);
    for (const { meta, options, queryKey } of client.getQueryCache().findAll({ type: 'active' })) {
      if (!meta) continue;
      driverSpy.mockClear();
      await options.queryFn({});
      const sql = driverSpy.mock.calls.map(([statement]) => statement).join('\n');
      const readTables = [...sql.matchAll(/(?:from|join) "(\w+)"/g)].map(([, table]) => table);
      const undeclaredTables = difference(readTables, meta.tables.map(getTableName));
      undeclaredTables.forEach((table) => omissions.add(`${queryKey[0]}: ${table}`));
    }
  }

  expect([...omissions]).toEqual(INTENDED_OMISSIONS);
});
