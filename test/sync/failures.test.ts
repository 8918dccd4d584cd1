import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { installFakeTimers } from './installFakeTimers';
import { createAccountFixture, createSyncedFixture } from './syncFixture';

installFakeTimers();

test('logs in again when the session has expired', async () => {
  const { sync, server, getAccount } = await createSyncedFixture();
  server.sessionNumber += 1;

  await sync.syncAccounts();

  expect(server.calls).toEqual(['pullChanges', 'login', 'pullChanges']);
  expect(await getAccount()).toMatchObject({ status: 'ok' });
});

describe('after the password changed on the service', () => {
  async function createSignedOutFixture() {
    const fixture = await createSyncedFixture();
    fixture.server.password = 'changed';
    await fixture.setRead('Ferry');
    await fixture.sync.syncAccounts();
    return fixture;
  }

  test('sets authError', async () => {
    const { getAccount } = await createSignedOutFixture();

    expect(await getAccount()).toMatchObject({ status: 'authError' });
  });

  test('keeps the outbox', async () => {
    const { listOutbox } = await createSignedOutFixture();

    expect(await listOutbox()).toHaveLength(1);
  });

  test('does not send the old password again', async () => {
    const { sync, server } = await createSignedOutFixture();
    server.calls = [];

    await sync.syncAccounts();
    await jest.advanceTimersByTimeAsync(minutesToMilliseconds(60));

    expect(server.calls).toEqual([]);
  });

  test('sends the outbox after the next sign-in', async () => {
    const { sync, account, item } = await createSignedOutFixture();

    await sync.updatePassword(account, 'changed');
    await jest.advanceTimersByTimeAsync(0);

    expect(item.read).toBe(true);
  });
});

test('sets authError when the keystore has no password', async () => {
  const { sync, secrets, getAccount } = await createAccountFixture();
  secrets.clear();

  await sync.syncAccounts();

  expect(await getAccount()).toMatchObject({ status: 'authError' });
});

test.each(['forbidden', 'rateLimited', 'apiDisabled', 'invalidResponse', 'unreachable'])(
  'does not report %s as authError',
  async (errorCode) => {
    const { sync, server, getAccount } = await createSyncedFixture();
    server.errorCode = errorCode;

    await sync.syncAccounts();

    expect(await getAccount()).toMatchObject({ status: 'unreachable', errorCode });
  },
);

describe('while the server is unreachable', () => {
  async function createUnreachableFixture() {
    const fixture = await createSyncedFixture();
    fixture.server.errorCode = 'unreachable';
    await fixture.sync.syncAccounts();
    return fixture;
  }

  async function measureMinutesUntilRetry(server) {
    const callCount = server.calls.length;
    let minutes = 0;
    while (server.calls.length === callCount && minutes < 60) {
      await jest.advanceTimersByTimeAsync(minutesToMilliseconds(1));
      minutes += 1;
    }
    return minutes;
  }

  test('retries after 1, 5 and then every 30 minutes', async () => {
    const { server } = await createUnreachableFixture();

    const delays = [];
    while (delays.length < 4) delays.push(await measureMinutesUntilRetry(server));

    expect(delays).toEqual([1, 5, 30, 30]);
  });

  test('returns to ok when a retry succeeds', async () => {
    const { server, getAccount } = await createUnreachableFixture();
    server.errorCode = null;

    await measureMinutesUntilRetry(server);

    expect(await getAccount()).toMatchObject({ status: 'ok', errorCode: null });
  });

  test('starts again at 1 minute after a success', async () => {
    const { sync, server } = await createUnreachableFixture();
    server.errorCode = null;
    await sync.syncAccounts();
    server.errorCode = 'unreachable';

    await sync.syncAccounts();

    expect(await measureMinutesUntilRetry(server)).toBe(1);
  });
});
