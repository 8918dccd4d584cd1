import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { NarratedList } from '../../src/components/NarratedList';
import type { Services } from '../../src/createServices';
import { createPlaybackStore } from '../../src/playback/playbackStore';
import { ServicesContext } from '../../src/queries/servicesContext';

jest.useFakeTimers();

/** Renders a paragraph of `texts` before its sentences are known. */
function renderUnsegmentedList(texts: string[], separator = ' ') {
  const paragraph = texts.join(separator);
  const sentences = texts.map((text) => {
    const startOffset = paragraph.indexOf(text);
    return { text, blockIndex: 0, startOffset, endOffset: startOffset + text.length };
  });
  const services = { playback: { store: createPlaybackStore() } } as Services;
  const props = {
    blocks: parseBlocks(`<p>${paragraph}</p>`),
    fontSize: 19,
    selectSpokenRange: () => null,
    onPressSentence: jest.fn(),
    onLongPressSentence: jest.fn(),
  };
  render(<NarratedList {...props} sentences={undefined} />, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  act(() => jest.runOnlyPendingTimers());

  function provideSentences(blocks = props.blocks) {
    screen.rerender(<NarratedList {...props} blocks={blocks} sentences={[...sentences]} />);
  }

  return { ...props, provideSentences };
}

function touchText(text: string, eventName = 'press') {
  const run = screen.getByText(text, { exact: false });
  run.props.onStartShouldSetResponder();
  fireEvent(run, eventName);
}

test.each([
  ['a full stop', ['The ferry left.', 'Gulls followed.', 'It rained.'], ' '],
  ['an abbreviation', ['Dr. Ames left.', 'Gulls followed.', 'It rained.'], ' '],
  ['a quotation', ['He said “Go.”', 'Gulls followed.', 'It rained.'], ' '],
  ['an ideographic full stop', ['船が出た。', '鳥が来た。', '雨だった。'], ''],
])('defers a press on the sentence after %s', (_condition, texts, separator) => {
  const { onPressSentence, provideSentences } = renderUnsegmentedList(texts, separator);
  const [, text = ''] = texts;
  touchText(text);

  provideSentences();

  expect(onPressSentence.mock.calls).toMatchObject([[{ text }]]);
});

test('defers a long press', () => {
  const list = renderUnsegmentedList(['The ferry left.', 'Gulls followed.']);
  touchText('Gulls followed.', 'longPress');

  list.provideSentences();

  expect(list.onLongPressSentence.mock.calls).toMatchObject([[{ text: 'Gulls followed.' }]]);
});

test('defers only the last press', () => {
  const list = renderUnsegmentedList(['The ferry left.', 'Gulls followed.']);
  touchText('Gulls followed.');
  touchText('The ferry left.');

  list.provideSentences();

  expect(list.onPressSentence.mock.calls).toMatchObject([[{ text: 'The ferry left.' }]]);
});

test('does not repeat a deferred press when the sentences change again', () => {
  const list = renderUnsegmentedList(['The ferry left.']);
  touchText('The ferry left.');
  list.provideSentences();

  list.provideSentences();

  expect(list.onPressSentence).toHaveBeenCalledTimes(1);
});

test('discards a deferred press if the text is replaced', () => {
  const list = renderUnsegmentedList(['The ferry left.']);
  touchText('The ferry left.');

  list.provideSentences(parseBlocks('<p>The train left.</p>'));

  expect(list.onPressSentence).not.toHaveBeenCalled();
});
