import * as Notifications from 'expo-notifications';
import { systemNotifier } from '../../src/adapters/systemNotifier';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

function setResult(mockedFunction: unknown, result: unknown) {
  (mockedFunction as jest.Mock).mockReturnValue(result);
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not asked on iOS', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['not asked on Android 13', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', canAskAgain: false }, 'denied'],
  ['disabled on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps a permission that is %s', async (_description, response, expected) => {
  setResult(Notifications.getPermissionsAsync, response);

  expect(await systemNotifier.getPermission()).toBe(expected);
});

test('treats a blocked channel as a denied permission', async () => {
  setResult(Notifications.getPermissionsAsync, { status: 'granted' });
  setResult(Notifications.setNotificationChannelAsync, {
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await systemNotifier.getPermission()).toBe('denied');
});

describe('the tap that launched the app', () => {
  beforeEach(() =>
    setResult(Notifications.getLastNotificationResponse, {
      notification: { request: { content: { data: { feedId: 7 } } } },
    }),
  );

  test('is reported to a subscriber', () => {
    const listener = jest.fn();

    systemNotifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[7]]);
  });

  test('is cleared once it is reported', () => {
    systemNotifier.subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
