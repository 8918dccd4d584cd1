import { findNearestIndex } from '../../src/playback/narrationPositions';
import { narrateHtml } from '../narration/narrationFixture';

const HTML = `<p>LONDON (AP) — The ferry sailed.</p><p>It cost $12.9bn to build.</p><p>Advertisement</p>
  <ol><li>Buy a ticket.</li></ol><p>The captain said that fog<br>would delay it.</p>`;

// Database version 3 stored each sentence as written, and no paragraph index.
test.each([
  ['It cost $12.9bn to build.', 'It cost 12.9 billion dollars to build.'],
  ['Advertisement', 'It cost 12.9 billion dollars to build.'],
  ['Buy a ticket.', '1. Buy a ticket.'],
  ['would delay it.', 'The captain said that fog would delay it.'],
])('resumes a position saved at %j with %j', (utteranceText, expectedText) => {
  const narration = narrateHtml(HTML);
  const position = {
    queueItemId: 1,
    utteranceIndex: 1,
    utteranceText,
    positionSec: 9,
    paragraphIndex: 0,
  };

  expect(narration.utterances[findNearestIndex(narration, position)]?.text).toBe(expectedText);
});
