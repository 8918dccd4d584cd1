import { createSystemMediaSession } from '../../src/adapters/createSystemMediaSession';
import { startNetworkMonitor } from '../../src/adapters/deviceNetworkMonitor';
import { changeNetwork } from '../fakes/native/expoNetwork';
import {
  mediaSessionModule,
  PLAYBACK_TASK_KEY,
  sendSessionEvent,
} from '../fakes/native/mediaSession';
import { headlessTaskProviders } from '../fakes/native/reactNative';
import { flushPromises } from '../support/createListener';

jest.mock('expo-network', () => jest.requireActual('../fakes/native/expoNetwork'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));
jest.mock('../../modules/media-session', () => jest.requireActual('../fakes/native/mediaSession'));

function connectSession() {
  const session = createSystemMediaSession();
  const handleCommand = jest.fn();
  session.setDelegate({
    handleCommand,
    listChildren: async (parentId) => [{ title: `Child of ${parentId}` }],
    searchItems: async (query) => [{ title: `Match of ${query}` }],
  });
  return { session, handleCommand };
}

test('delivers the command that started the app', () => {
  sendSessionEvent('transportCommand', { type: 'play' });

  const { handleCommand } = connectSession();

  expect(handleCommand).toHaveBeenCalledWith({ type: 'play' });
});

test.each([
  [{ type: 'children', parentId: 'feeds' }, 'Child of feeds'],
  [{ type: 'search', query: 'harbor' }, 'Match of harbor'],
])('answers the browse request %j', async (request, expectedTitle) => {
  connectSession();

  sendSessionEvent('browseRequest', { requestId: 7, ...request });
  await flushPromises();

  expect(mediaSessionModule.resolveRequest).toHaveBeenCalledWith(7, [{ title: expectedTitle }]);
});

test('reports the car that started the app', () => {
  sendSessionEvent('carConnection', { isConnected: true });

  const { session } = connectSession();

  expect(session.carConnection.getState().isConnected).toBe(true);
});

test('reports that the car has disconnected', () => {
  const { session } = connectSession();
  sendSessionEvent('carConnection', { isConnected: true });

  sendSessionEvent('carConnection', { isConnected: false });

  expect(session.carConnection.getState().isConnected).toBe(false);
});

test.each([
  ['carConnection', { isConnected: true }],
  ['browseRequest', { requestId: 1, type: 'children', parentId: 'root' }],
])('the event %s corrects an outdated offline state', async (eventName, body) => {
  changeNetwork('NONE');
  const networkMonitor = startNetworkMonitor();
  connectSession();
  changeNetwork('CELLULAR', { sendsEvent: false });

  sendSessionEvent(eventName, body);
  await flushPromises();

  expect(networkMonitor.getState().isOnline).toBe(true);
});

test('the headless playback task stays pending', async () => {
  connectSession();
  const onSettled = jest.fn();
  const runTask = headlessTaskProviders.get(PLAYBACK_TASK_KEY)!();

  runTask().then(onSettled, onSettled);
  await flushPromises();

  expect(onSettled).not.toHaveBeenCalled();
});
