import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { NarratedList } from '../../src/components/NarratedList';
import { Paragraph } from '../../src/components/Paragraph';
import type { Services } from '../../src/createServices';
import { buildNarration } from '../../src/narration/buildNarration';
import { createPlaybackStore, selectCurrentUtterance } from '../../src/playback/playbackStore';
import { ServicesContext } from '../../src/queries/servicesContext';
import { PALETTES } from '../../src/theme';

jest.mock('../../src/components/Paragraph', () => ({
  ...jest.requireActual('../../src/components/Paragraph'),
  Paragraph: jest.fn(jest.requireActual('../../src/components/Paragraph').Paragraph),
}));
jest.useFakeTimers();

/** Renders paragraphs of two sentences: "Part 1 begins. Part 1 ends." */
function renderList(paragraphCount: number) {
  const paragraphs = Array.from(
    { length: paragraphCount },
    (_, index) => `<p>Part ${index + 1} begins. Part ${index + 1} ends.</p>`,
  );
  const blocks = parseBlocks(paragraphs.join(''));
  const document = {
    blocks,
    title: 'Ferry',
    sourceName: 'Harbor Post',
    isExcerpt: false,
    translatedLanguage: null,
  };
  const narration = buildNarration(document, 'en');
  const store = createPlaybackStore();
  store.setState({ currentItem: { medium: 'speech', narration } });
  const playback: Partial<Services['playback']> = { store };
  jest.mocked(Paragraph).mockClear();

  render(
    <ServicesContext value={{ playback } as Services}>
      <NarratedList
        blocks={blocks}
        sentences={narration.utterances}
        fontSize={19}
        selectSpokenRange={selectCurrentUtterance}
        onPressSentence={({ text }) => moveToSentence(text)}
      />
    </ServicesContext>,
  );
  act(() => jest.runOnlyPendingTimers());

  function moveToSentence(text: string) {
    const utteranceIndex = narration.utterances.findIndex((utterance) => utterance.text === text);
    act(() => store.setState({ utteranceIndex }));
  }

  return { moveToSentence };
}

test.each([
  ['within a paragraph', 'Part 3 begins.', 'Part 3 ends.', 1],
  ['to the next paragraph', 'Part 3 ends.', 'Part 4 begins.', 2],
])('advancing %s re-renders only the blocks involved', (_condition, from, to, renderCount) => {
  const { moveToSentence } = renderList(8);
  moveToSentence(from);
  jest.mocked(Paragraph).mockClear();

  moveToSentence(to);

  expect(screen.getByTestId('spoken-sentence')).toHaveTextContent(to);
  expect(Paragraph).toHaveBeenCalledTimes(renderCount);
});

test('dims the text before the spoken sentence', () => {
  const dimmedStyle = { color: PALETTES.light.onSurfaceVariant };
  const { moveToSentence } = renderList(3);

  moveToSentence('Part 2 ends.');

  expect(screen.getByText('Part 1 ends.')).toHaveStyle(dimmedStyle);
  expect(screen.getByText('Part 2 begins.')).toHaveStyle(dimmedStyle);
  expect(screen.getByText('Part 3 begins.')).not.toHaveStyle(dimmedStyle);
});

test('renders only the first blocks of a long document', () => {
  renderList(1000);

  expect(screen.getAllByText(/^Part \d+ begins\.$/).length).toBeLessThan(20);
});

test('a screen reader starts the voice at the paragraph that it activates', () => {
  renderList(3);

  fireEvent(screen.getByText('Part 2 begins. Part 2 ends.'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(screen.getByTestId('spoken-sentence')).toHaveTextContent('Part 2 begins.');
});
