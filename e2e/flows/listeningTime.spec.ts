import type { APIRequestContext } from '@playwright/test';
import { sumBy } from 'es-toolkit/math';
import { getBodyText } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { parseFeed } from '../../src/feeds/parseFeed';
import { buildNarration } from '../../src/narration/buildNarration';
import { estimateListeningSec } from '../../src/speech/listeningTime';
import { getPauseMs } from '../../src/speech/pauses';
import { measureText } from '../../src/utils/measureText';
import { addresses } from '../support/addresses';
import { expect, test } from '../support/fixtures';

const PACES = [
  { speed: 1, sentencePauseMs: 250, paragraphPauseMs: 700 },
  { speed: 1.5, sentencePauseMs: 2000, paragraphPauseMs: 3000 },
];
const WAV_HEADER_BYTE_COUNT = 44;
const WAV_BYTE_RATE_OFFSET = 28;

async function extractNewestArticle(request: APIRequestContext, publisher: string) {
  const feedUrl = `${addresses.standInUrl}/publishers/${publisher}/feed`;
  const feed = parseFeed({ bytes: await (await request.get(feedUrl)).body(), feedUrl });
  const response = await request.post(`${addresses.serverUrl}/extract`, {
    data: { url: feed.items[0]?.url },
  });
  const { html, title } = await response.json();
  return { html, title, sourceName: feed.title! };
}

async function measureSpeechSec(request: APIRequestContext, input: string, voice: string) {
  const response = await request.post(`${addresses.standInUrl}/speech/v1/audio/speech`, {
    data: { model: 'any', voice, input },
  });
  const wav = await response.body();
  return (wav.length - WAV_HEADER_BYTE_COUNT) / wav.readUInt32LE(WAV_BYTE_RATE_OFFSET);
}

for (const [publisher, voice] of [
  ['harbor-post', 'alder'],
  ['field-notes', 'juniper'],
  ['kuestenblatt', 'linden'],
] as const) {
  test(`the estimate for ${publisher} is within 10% of the voice's time`, async ({ request }) => {
    const { html, ...names } = await extractNewestArticle(request, publisher);
    const document = {
      ...names,
      blocks: parseBlocks(html, null),
      isExcerpt: false,
      translatedLanguage: null,
    };
    const { utterances } = buildNarration(document, null);
    let speechSec = 0;
    for (const { text } of utterances) speechSec += await measureSpeechSec(request, text, voice);

    for (const pace of PACES) {
      const pauseSec = sumBy(utterances, ({ pause }) => getPauseMs(pause, pace)) / 1000;
      const actualSec = (speechSec + pauseSec) / pace.speed;
      const estimatedSec = estimateListeningSec(
        measureText(getBodyText(document.blocks), html),
        pace,
      );
      expect(Math.abs(estimatedSec / actualSec - 1)).toBeLessThan(0.1);
    }
  });
}
