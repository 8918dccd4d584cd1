import { parseNotes, parseTimestampHref } from '../../src/podcasts/parseNotes';

function parseTextBlocks(notesHtml: string) {
  return parseNotes({ notesHtml, siteUrl: null, durationSec: 4000 }).filter(
    (block) => block.type === 'text',
  );
}

test.each([
  ['plain text', 'Ice &amp; snow\nRadar\n\nCredits', ['Ice & snow\nRadar', 'Credits']],
  ['plain text with a link', 'Ice\r\n<a href="https://slow.test">Radar</a>', ['Ice\nRadar']],
  ['HTML', '<p>Ice\nand snow</p>', ['Ice and snow']],
])('notes in %s have their author’s line breaks', (_format, notesHtml, expectedTexts) => {
  expect(parseTextBlocks(notesHtml).map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  ['00:00 Intro (7:30) Radar [1:02:03] End', [0, 450, 3723]],
  ['<b>12:05</b>: Snow', [725]],
  ['Live at 7:30 pm, in 16:9', []],
  ['After the end: 2:00:00', []],
])('"%s" links to the seconds %j', (notesHtml, expectedSeconds) => {
  const spans = parseTextBlocks(notesHtml).flatMap((block) => block.spans);

  expect(spans.flatMap(({ href }) => (href ? parseTimestampHref(href) : []))).toEqual(
    expectedSeconds,
  );
});
