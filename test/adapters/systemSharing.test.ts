import { systemSharing } from '../../src/adapters/systemSharing';
import { sharedPayloads } from '../fakes/native/expoSharing';
import { changeAppState, openUrl } from '../fakes/native/reactNative';

jest.mock('expo-sharing', () => jest.requireActual('../fakes/native/expoSharing'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

const { shareReceiver } = systemSharing;
const TEXT_PAYLOAD = { shareType: 'text', value: 'Ferry returns' };
const URL_PAYLOAD = { shareType: 'url', value: 'https://harbor.test/ferry' };

test.each([
  ['nothing', [], null],
  ['a text', [TEXT_PAYLOAD], TEXT_PAYLOAD.value],
  ['a text and a URL', [TEXT_PAYLOAD, URL_PAYLOAD], URL_PAYLOAD.value],
])('reads a share of %s', (_description, payloads, expectedText) => {
  sharedPayloads.push(...payloads);

  expect(shareReceiver.getSharedText()).toBe(expectedText);
});

describe.each([
  ['the URL of the share extension', () => openUrl('earshot://expo-sharing')],
  ['a return to the app', () => changeAppState('active')],
])('%s', (_description, sendEvent) => {
  test('notifies a subscriber', () => {
    const listener = jest.fn();
    shareReceiver.subscribe(listener);

    sendEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not notify a former subscriber', () => {
    const listener = jest.fn();
    const unsubscribe = shareReceiver.subscribe(listener);
    unsubscribe();

    sendEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});
