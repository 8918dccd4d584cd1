import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, type Database } from '../../src/database/createDatabase';
import { runWithRollbackJournal } from '../../src/database/runWithRollbackJournal';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'earshot-test-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function openDatabase(): Database {
  return createDatabase(createNodeSqlDriver(path.join(directory, 'library.db'))).database;
}

async function getJournalMode(database: Database): Promise<string> {
  return (await database.get<[string]>('PRAGMA journal_mode'))[0];
}

test('runs the operation without the write-ahead log', async () => {
  const database = openDatabase();
  let journalMode = '';

  await runWithRollbackJournal(database, async () => {
    journalMode = await getJournalMode(database);
  });

  expect(journalMode).toBe('delete');
});

test('returns to the write-ahead log after a failed operation', async () => {
  const database = openDatabase();
  const operation = jest.fn().mockRejectedValue(new Error('Injected fault'));

  await expect(runWithRollbackJournal(database, operation)).rejects.toThrow('Injected fault');

  expect(await getJournalMode(database)).toBe('wal');
});

test('runs the operation although another connection prevents the change of mode', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const database = openDatabase();
  await database.run('PRAGMA busy_timeout = 0');
  await getJournalMode(openDatabase());
  const operation = jest.fn();

  await runWithRollbackJournal(database, operation);

  expect(operation).toHaveBeenCalledTimes(1);
});
