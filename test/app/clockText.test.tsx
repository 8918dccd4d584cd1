import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { SHOW_URL } from '../podcasts/podcastFixture';
import { createTestApp } from '../support/createTestApp';
import { createFilledApp } from './createFilledApp';
import { openScreen, renderApp } from './renderApp';

jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });

test('updates the day of the PRO expiry on return to the app', async () => {
  const app = await createTestApp();
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  await app.entitlements.purchaseTier('week');
  await renderApp(app);
  await openScreen('Pro');
  act(() => app.appLifecycle.setState({ isForeground: false }));

  jest.setSystemTime(addDays(new Date(), 6));
  act(() => app.appLifecycle.setState({ isForeground: true }));

  expect(screen.getByText(/^Until .+ tomorrow$/)).toBeOnTheScreen();
});

test.each([
  ['Reader', { articleId: 1 }],
  ['Summary', { summaryId: 1 }],
  ['ShowDetail', { feedUrl: SHOW_URL }],
  ['Shows', {}],
])('%s updates its date when it stays open overnight', async (name, params) => {
  await renderApp(await createFilledApp());
  await openScreen(name, params);

  jest.setSystemTime(addDays(new Date(), 1));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
});
