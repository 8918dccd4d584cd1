import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { createDatabaseFile, createDevice } from './backupFixtures';

async function restoreVersion1() {
  const device = await createDevice();
  const statements = readFileSync(path.join(__dirname, 'backupVersion1.sql'), 'utf8');
  await device.restoreBackup(createDatabaseFile(statements));
  return device;
}

test('restores the library of a version 1 backup', async () => {
  const { database } = await restoreVersion1();

  expect(await listQueueEntries(database)).toMatchObject([
    { title: 'Night ferry' },
    { title: 'Owls' },
    { title: 'Ferry summary' },
  ]);
});

test('restores the settings of a version 1 backup', async () => {
  const { settingsStore } = await restoreVersion1();

  expect(settingsStore.getState().theme).toBe('amoled');
});
