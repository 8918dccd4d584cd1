import { startNetworkMonitor } from '../../src/adapters/deviceNetworkMonitor';
import { changeNetwork } from '../fakes/native/expoNetwork';
import { changeAppState } from '../fakes/native/reactNative';
import { flushPromises } from '../support/createListener';

jest.mock('expo-network', () => jest.requireActual('../fakes/native/expoNetwork'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

test.each([
  ['WIFI', { isOnline: true, isWifi: true }],
  ['ETHERNET', { isOnline: true, isWifi: true }],
  ['CELLULAR', { isOnline: true, isWifi: false }],
  ['NONE', { isOnline: false, isWifi: false }],
])('maps a change to the network type %s', async (type, expectedState) => {
  const networkMonitor = startNetworkMonitor();
  await flushPromises();

  changeNetwork(type);

  expect(networkMonitor.getState()).toEqual(expectedState);
});

test('reads the state at start', async () => {
  changeNetwork('CELLULAR');

  const networkMonitor = startNetworkMonitor();
  await flushPromises();

  expect(networkMonitor.getState()).toEqual({ isOnline: true, isWifi: false });
});

test('a return to the app corrects an outdated offline state', async () => {
  changeNetwork('NONE');
  const networkMonitor = startNetworkMonitor();
  changeNetwork('WIFI', { sendsEvent: false });

  changeAppState('active');
  await flushPromises();

  expect(networkMonitor.getState().isOnline).toBe(true);
});
