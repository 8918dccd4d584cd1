import { countBy, groupBy, maxBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { createTextBlock, TITLE_BLOCK_INDEX } from '../articles/blocks';
import { detectLanguage } from '../articles/detectLanguage';
import { estimateSpeechSec, HEADLINE_PAUSE_MS } from '../speech/listeningTime';
import { buildAnnouncement } from './buildAnnouncement';
import type { Narration, NarrationOptions, Utterance } from './buildNarration';
import { translatePhrase, type Translations } from './phrases/buildPhrase';
import { HEADLINE_PHRASES } from './phrases/headlines';

export interface HeadlineText {
  blockIndex: number;
  title: string;
  sourceName: string;
  siteName?: string | null;
  /** The language to assume if the titles of the source do not show their own. */
  expectedLanguage: string | null;
  options: NarrationOptions;
}

type Line = Pick<Utterance, 'text' | 'voice'> & { language: string };

/**
 * Returns an introduction, one utterance for each of `headlines`, and a closing note. The
 * document has a block for each of `articleIds`, so that a saved position outlives a deletion.
 */
export function buildHeadlineNarration(
  headlines: HeadlineText[],
  { articleIds, explainsButtons }: { articleIds: number[]; explainsButtons: boolean },
): Narration {
  const lines = buildHeadlineLines(headlines);
  const language = findMainLanguage(lines);
  const { closing, explanation, introduction } = HEADLINE_PHRASES;
  const opening = buildOwnLine(explainsButtons ? explanation : introduction, language);

  const utterances: Utterance[] = [];
  let durationSec = 0;
  for (const [index, line] of [opening, ...lines, buildOwnLine(closing, language)].entries()) {
    const headline = headlines[index - 1];
    const blockIndex =
      index === 0 ? TITLE_BLOCK_INDEX : (headline?.blockIndex ?? articleIds.length);
    const range = { blockIndex, startOffset: 0, endOffset: headline?.title.length ?? 0 };
    utterances.push({ ...line, ...range, pause: 'sentence', startSec: durationSec });
    durationSec += estimateSpeechSec(line.text) + (headline ? HEADLINE_PAUSE_MS / 1000 : 0);
  }

  const titlesByIndex = new Map(headlines.map(({ blockIndex, title }) => [blockIndex, title]));
  const blocks = articleIds.map((_id, index) => createTextBlock(titlesByIndex.get(index) ?? ''));
  const document = {
    title: 'Headlines',
    sourceName: '',
    blocks,
    isExcerpt: false,
    translatedLanguage: null,
  };
  return { document, language, utterances, durationSec };
}

/** One title is too short to show its language, so those of a source are detected together. */
function buildHeadlineLines(headlines: HeadlineText[]): Line[] {
  const languageBySource = mapValues(
    groupBy(headlines, ({ sourceName }) => sourceName),
    (group) =>
      detectLanguage(group.map(({ title }) => title).join(' '), group[0]?.expectedLanguage ?? null),
  );
  return headlines.map((headline) => {
    const { options, sourceName } = headline;
    const language = options.language ?? languageBySource[sourceName] ?? 'en';
    return { text: buildAnnouncement(headline, language, options), language, voice: options.voice };
  });
}

function findMainLanguage(lines: Line[]): string {
  const lineCounts = Object.entries(countBy(lines, ({ language }) => language));
  return maxBy(lineCounts, ([, lineCount]) => lineCount)?.[0] ?? 'en';
}

/** Falls back to the language of the app, because a tone cannot explain the buttons. */
function buildOwnLine(translations: Translations, language: string): Line {
  const text = translatePhrase(translations, language);
  return text === null ? { text: translations.en, language: 'en' } : { text, language };
}
