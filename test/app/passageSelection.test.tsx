import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

const TEXT = 'The pier at dawn.';

function buildFigure(caption: string) {
  return `<figure><img src="https://harbor.test/${caption.length}.jpg"><figcaption>${caption}</figcaption></figure>`;
}

async function openReader(html: string) {
  const app = await createTestApp();
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  const feed = await insertTestFeed(app.database);
  const excerptHtml = `<p>The ferry left on time.</p>${html}`;
  const articleId = await insertTestArticle(app.database, feed.id, { excerptHtml, url: null });
  const playPassage = jest.spyOn(app.playback, 'playPassage');
  await renderApp(app);
  await openScreen('Reader', { articleId });
  return { playPassage };
}

async function readSelection(text: string) {
  fireEvent(screen.getByText(text), 'longPress');
  await settleApp();
  fireEvent.press(screen.getByLabelText('Read selection'));
  await settleApp();
}

test.each([
  ['note', `<aside data-skip-tts>${TEXT}</aside>`],
  ['caption', buildFigure(TEXT)],
])('reads a selected %s', async (_kind, html) => {
  const { playPassage } = await openReader(html);

  await readSelection(TEXT);

  expect(playPassage.mock.calls).toMatchObject([[{ utterances: [{ text: TEXT }] }]]);
});

test('reads the selected caption of a gallery’s second photo', async () => {
  const { playPassage } = await openReader(
    `<figure>${buildFigure('The bow')}${buildFigure(TEXT)}</figure>`,
  );
  const slide = screen.getByLabelText('View photo 2 of 2');
  fireEvent.scroll(slide, {
    nativeEvent: {
      contentOffset: { x: 500, y: 0 },
      contentSize: { width: 1000, height: 300 },
      layoutMeasurement: { width: 500, height: 300 },
    },
  });

  await readSelection(TEXT);

  expect(playPassage.mock.calls).toMatchObject([[{ utterances: [{ text: TEXT }] }]]);
});
