import { parseBlocks } from '../../src/articles/parseBlocks';
import { buildNarration } from '../../src/narration/buildNarration';
import { estimateArticleSec, type MeasuredArticle } from '../../src/speech/listeningTime';
import { convertHtmlToText } from '../../src/utils/convertHtmlToText';
import { countWords } from '../../src/utils/countWords';
import { formatDuration, formatTotalDuration } from '../../src/utils/formatting';
import { measureText } from '../../src/utils/measureText';

const PREFS = { speed: 1, sentencePauseMs: 250, paragraphPauseMs: 700 };
const LONG_PAUSES = { speed: 1.5, sentencePauseMs: 2000, paragraphPauseMs: 3000 };
const HTML = Array.from(
  { length: 20 },
  (_, index) =>
    `<p>Ferry ${index} left the harbour at dawn. Nobody on the quay waved. “Why not?” she asked.</p>`,
).join('');

function buildArticle(html: string, overrides: Partial<MeasuredArticle> = {}): MeasuredArticle {
  const text = convertHtmlToText(html);
  return {
    ...measureText(text, html),
    videoOnly: false,
    isExcerpt: false,
    wordCount: countWords(text),
    isPreview: false,
    feedSpeed: null,
    ...overrides,
  };
}

test.each([PREFS, LONG_PAUSES])('a list agrees with the Player within 5% at %j', (prefs) => {
  const document = {
    title: 'Ferries leave the harbour earlier',
    sourceName: 'Harbor Post',
    blocks: parseBlocks(HTML, null),
    isExcerpt: false,
    translatedLanguage: null,
  };
  const { durationSec } = buildNarration(document, 'en', { pausePrefs: prefs });

  const ratio = estimateArticleSec(buildArticle(HTML), prefs)! / (durationSec / prefs.speed);

  expect(ratio).toBeCloseTo(1, 1);
});

test('adds the pause after each sentence that does not end a paragraph', () => {
  const article = buildArticle(HTML);

  const durationSec = estimateArticleSec(article, { ...PREFS, sentencePauseMs: 1250 });

  expect(durationSec).toBe(estimateArticleSec(article, PREFS)! + 40);
});

test('prefers the speed of the feed to that of the voice', () => {
  expect(estimateArticleSec(buildArticle(HTML, { feedSpeed: 2 }), PREFS)).toBe(
    estimateArticleSec(buildArticle(HTML), { ...PREFS, speed: 2 }),
  );
});

test.each([
  ['Chinese', '渡轮今天早上准时离开了港口。', '6 min'],
  ['Japanese', 'フェリーは今朝、定刻に港を出ました。', '5 min'],
  ['Thai', 'เรือข้ามฟากออกจากท่าเรือตรงเวลาเมื่อเช้านี้', '4 min'],
])('times 100 sentences of %s, which has no spaces', (_language, sentence, expected) => {
  const durationSec = estimateArticleSec(buildArticle(sentence.repeat(100)), PREFS);

  expect(formatDuration(durationSec!)).toBe(expected);
});

test.each([{ isExcerpt: true }, { videoOnly: true }, { isPreview: true }] as const)(
  'has no estimate for a short text with %j',
  (status) => {
    expect(estimateArticleSec(buildArticle('<p>The ferry left.</p>', status), PREFS)).toBeNull();
  },
);

test.each([
  [[600, 300], '15 min'],
  [[600, null], 'over 10 min'],
  [[null], null],
])('formats the total of %j as %s', (durations, expected) => {
  expect(formatTotalDuration(durations)).toBe(expected);
});
