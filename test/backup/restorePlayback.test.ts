import { playEpisode } from '../playback/playEpisode';
import { flushPromises } from '../support/createListener';
import { addBackupHelpers } from './backupFixtures';

test('the player adopts the restored position of the episode that it was playing', async () => {
  const { app, playback, listener } = await playEpisode();
  const { exportBackup, restoreBackup } = addBackupHelpers(app);
  await listener.reportProgress(120);
  const filePath = await exportBackup();
  await listener.reportProgress(600);

  await restoreBackup(filePath);
  await flushPromises();

  expect(playback.store.getState().positionSec).toBe(120);
});
