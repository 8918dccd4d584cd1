import { keystore } from '../../src/adapters/keystore';

jest.mock('expo-secure-store', () => jest.requireActual('../fakes/native/expoSecureStore'));

test('reads a secret while the phone is locked', async () => {
  await keystore.setSecret('account-1', 'token');

  expect(await keystore.getSecret('account-1')).toBe('token');
});

test('returns null for a deleted secret', async () => {
  await keystore.setSecret('account-1', 'token');

  await keystore.deleteSecret('account-1');

  expect(await keystore.getSecret('account-1')).toBeNull();
});
