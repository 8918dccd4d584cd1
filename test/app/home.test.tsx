import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';
import { createPlaybackFixture } from '../support/createPlaybackFixture';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

const IMAGE_URL = 'https://harbor.test/ferry.jpg';
const SAVED_URI = 'file:///images/ferry';

async function createAppWithArticle() {
  const { app, addArticle } = await createPlaybackFixture();
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  return { app, articleRef: await addArticle('Ferry', { imageUrl: IMAGE_URL }) };
}

function listImages(source: string) {
  return screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.source === source);
}

test('says so when every source is kept off Home', async () => {
  const { app } = await createAppWithArticle();
  await app.feeds.setShowsOnHome(1, false);

  await renderApp(app);

  expect(screen.getByText('Your sources are kept off Home')).toBeOnTheScreen();
});

test("shows the result of a toast's action without waiting for the next periodic reload", async () => {
  const { app } = await createAppWithArticle();
  await renderApp(app);
  for (const showsOnHome of [true, false]) {
    await app.feeds.setShowsOnHome(1, showsOnHome);
    await act(() => jest.advanceTimersByTimeAsync(150));
  }
  const undoAction = { label: 'Undo', onPress: () => app.feeds.setShowsOnHome(1, true) };
  act(() => app.notices.showNotice('Kept off Home', undoAction));

  fireEvent.press(screen.getByText('Undo'));
  await act(() => jest.advanceTimersByTimeAsync(50));

  expect(screen.getByText('Ferry')).toBeOnTheScreen();
});

test.each([
  [1200, '100%'],
  [150, 76],
])('a lead image of %d pixels has the width %s', async (width, expected) => {
  await renderApp((await createAppWithArticle()).app);

  act(() => listImages(IMAGE_URL)[0].props.onLoad({ source: { width } }));

  expect(listImages(IMAGE_URL).map(({ props }) => props.style.width)).toEqual([expected]);
});

test('a lead image that was downscaled to a low-density column stays wide', async () => {
  await renderApp((await createAppWithArticle()).app);
  jest.spyOn(PixelRatio, 'get').mockReturnValueOnce(1);

  act(() => listImages(IMAGE_URL)[0].props.onLoad({ source: { width: 340 } }));

  expect(listImages(IMAGE_URL).map(({ props }) => props.style.width)).toEqual(['100%']);
});

test('the Playlist shows the saved copy of an image that fails to load', async () => {
  const { app, articleRef } = await createAppWithArticle();
  jest.spyOn(app.articles, 'findSavedImageUri').mockResolvedValue(SAVED_URI);
  await app.feeds.setShowsOnHome(1, false);
  await app.playback.appendItems([articleRef]);
  await renderApp(app);
  await openScreen('Tabs', { screen: 'Playlist' });

  listImages(IMAGE_URL)[0].props.onError();
  await settleApp();

  expect(listImages(SAVED_URI)).toHaveLength(1);
});
