import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

const TEXT = 'The pier at dawn.';
const QUOTATION =
  'We have sailed this route in every kind of weather, and we intend to go on sailing it.';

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

async function touchText(text: string, eventName: 'press' | 'longPress') {
  const run = screen.getByText(text);
  run.props.onStartShouldSetResponder();
  fireEvent(run, eventName);
  await settleApp();
}

async function readSelection(firstText: string, lastText?: string) {
  await touchText(firstText, 'longPress');
  if (lastText) await touchText(lastText, 'press');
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

test('reads the selected rows of a list without the cue that replaces the list', async () => {
  const rows = Array.from({ length: 14 }, (_, index) => `<li>${index + 1} March – Town Hall</li>`);
  const { playPassage } = await openReader(`<p>The dates are:</p><ul>${rows.join('')}</ul>`);

  await readSelection('The dates are:', '1 March – Town Hall');

  expect(playPassage.mock.calls).toMatchObject([
    [{ utterances: [{ text: 'The dates are:' }, { text: expect.stringContaining('Town Hall') }] }],
  ]);
});

test('keeps the cue of a block that has no selectable text', async () => {
  const { playPassage } = await openReader(`<p>Run this:</p><pre>make all</pre><p>${TEXT}</p>`);

  await readSelection('Run this:', TEXT);

  expect(playPassage.mock.calls).toMatchObject([
    [{ utterances: [{ text: 'Run this:' }, { isCue: true }, { text: TEXT }] }],
  ]);
});

test('selects the last sentence of a quotation, not its cue, at a footnote mark', async () => {
  const { playPassage } = await openReader(
    `<p>The captain said:</p><blockquote>${QUOTATION}<br>*</blockquote><p>${TEXT}</p>`,
  );

  await readSelection('*');

  expect(playPassage.mock.calls).toMatchObject([[{ utterances: [{ text: QUOTATION }] }]]);
});
