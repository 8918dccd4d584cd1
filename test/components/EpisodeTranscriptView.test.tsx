import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Paragraph } from '../../src/components/Paragraph';
import { EpisodeTranscriptView } from '../../src/components/PlayerSheet/EpisodeTranscriptView';
import { createPlaybackStore } from '../../src/playback/playbackStore';
import { buildParagraphs } from '../../src/podcasts/transcripts/buildParagraphs';
import { buildTranscript } from '../../src/podcasts/transcripts/episodeTranscript';
import { ServicesContext } from '../../src/queries/servicesContext';

jest.mock('../../src/components/Paragraph', () => {
  const exports = jest.requireActual('../../src/components/Paragraph');
  return { ...exports, Paragraph: jest.fn(exports.Paragraph) };
});
jest.useFakeTimers();

/** Renders three hours in which the speaker changes every 10 s, after two sentences. */
function renderTranscript() {
  const cues = Array.from({ length: 2160 }, (_, index) => ({
    startSec: index * 5,
    endSec: index * 5 + 5,
    speaker: index % 4 < 2 ? 'Imogen' : 'Tomas',
    text: `Second ${index * 5} begins.`,
  }));
  const data = buildTranscript([...buildParagraphs(cues, 'en')]);
  const store = createPlaybackStore();
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ServicesContext value={{ playback: { store } }}>
        <EpisodeTranscriptView episodeId={1} query={{ data }} />
      </ServicesContext>
    </QueryClientProvider>,
  );
  act(() => jest.runOnlyPendingTimers());
  jest.mocked(Paragraph).mockClear();
  return store;
}

test.each([
  ['within a sentence', 4, 'Second 0 begins.', 0],
  ['to the next sentence', 5, 'Second 5 begins.', 1],
  ['to the next speaker', 10, 'Second 10 begins.', 2],
])('playing on %s re-renders only the blocks involved', (_name, positionSec, text, renderCount) => {
  const store = renderTranscript();

  act(() => store.setState({ positionSec }));

  expect(screen.getByTestId('spoken-sentence')).toHaveTextContent(text);
  expect(Paragraph).toHaveBeenCalledTimes(renderCount);
});

test('renders only the first speakers of three hours', () => {
  renderTranscript();

  expect(screen.getAllByText('Imogen').length).toBeLessThan(10);
});
