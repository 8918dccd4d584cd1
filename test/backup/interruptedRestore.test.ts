import { syncAccounts } from '../../src/database/schema';
import type { TestApp } from '../support/createTestApp';
import { ACCOUNT, createDevice } from './backupFixtures';

/** A device whose restore stopped after the transaction, before the settings were applied. */
async function createInterruptedDevice() {
  const [source, target] = [await createDevice(), await createDevice()];
  source.settingsStore.setState({ retentionDays: null });
  await target.database.insert(syncAccounts).values(ACCOUNT);
  await target.secretStore.setSecret(ACCOUNT.secretRef, 'stored-password');
  jest.spyOn(target.settingsStore, 'setState').mockImplementation(() => {
    throw new Error('Injected fault');
  });
  await expect(target.restoreBackup(await source.exportBackup())).rejects.toThrow('Injected fault');
  return target;
}

async function restartDevice(device: TestApp) {
  const restartedDevice = await createDevice(device);
  // Any operation of the service waits for its startup work.
  await restartedDevice.exportBackup();
  return restartedDevice;
}

test('applies the settings at the next start', async () => {
  const { settingsStore } = await restartDevice(await createInterruptedDevice());

  expect(settingsStore.getState().retentionDays).toBeNull();
});

test('deletes the replaced passwords at the next start', async () => {
  const { secrets } = await restartDevice(await createInterruptedDevice());

  expect(secrets.size).toBe(0);
});

test('applies the settings only once', async () => {
  const device = await restartDevice(await createInterruptedDevice());
  device.settingsStore.setState({ retentionDays: 30 });

  const { settingsStore } = await restartDevice(device);

  expect(settingsStore.getState().retentionDays).toBe(30);
});
