import { fireEvent, screen } from '@testing-library/react-native';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

test.each([
  ['Folder', 'Home'],
  ['Fill my commute', 'Playlist'],
])('"%s" offers only the folders that have articles', async (buttonName, tabName) => {
  const app = await createTestApp();
  const { database } = app;
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  const news = await getOrCreateFolder(database, 'My news');
  await insertTestArticle(database, (await insertTestFeed(database, { folderId: news.id })).id);
  const shows = await getOrCreateFolder(database, 'My shows');
  await insertTestFeed(database, { folderId: shows.id, kind: 'podcast' });
  await getOrCreateFolder(database, 'My empty folder');
  await renderApp(app);
  await openScreen('Tabs', { screen: tabName });

  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await settleApp();

  expect(screen.getByRole('radio', { name: /^My / })).toHaveTextContent('My news');
});
