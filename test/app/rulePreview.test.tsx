import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

test('the preview of a rule counts a match that is older than the newest 100 articles', async () => {
  const app = await createTestApp();
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  const { id: feedId } = await insertTestFeed(app.database);
  await insertTestArticle(app.database, feedId, { title: 'Otters', publishedAt: new Date(0) });
  for (let index = 0; index < 100; index += 1) {
    await insertTestArticle(app.database, feedId, { read: true });
  }
  await renderApp(app);
  await openScreen('FilterRule', { feedId });

  fireEvent.changeText(screen.getByLabelText('Word or phrase'), 'otters');
  await settleApp();

  expect(screen.getByText('Matches 1 of 101 stories')).toBeOnTheScreen();
});
