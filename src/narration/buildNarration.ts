import { type Block, type TextRange, TITLE_BLOCK_INDEX } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { detectDocumentLanguage } from '../articles/detectLanguage';
import { estimateSpeechSec } from '../speech/listeningTime';
import { getPauseMs, type Pause, type PausePrefs } from '../speech/pauses';
import type { VoiceOption } from '../speech/voice';
import type { ScriptLine } from './addCues';
import { type AnnouncementOptions, buildAnnouncement } from './buildAnnouncement';
import { buildComparisonKey } from './buildComparisonKey';
import { buildScript, type ScriptOptions } from './buildScript';
import { maskItem } from './items/maskItem';
import { isHeading } from './omissions/paragraphs';
import { cleanSpokenText } from './wording/cleanSpokenText';

/** A character of a document, as an offset into the text of one block. */
export type TextPosition = Omit<TextRange, 'endOffset'>;

export interface Utterance extends ScriptLine {
  pause: Pause;
  /** Replaces the narration's, like `voice`, in a narration that has several sources. */
  language?: string;
  voice?: VoiceOption | null;
  /** An estimate at speed 1, like `Narration.durationSec`. */
  startSec: number;
  /** Set by `addOmittedSentences`. Such an utterance has no meaningful `startSec`. */
  isOmitted?: boolean;
}

/** An article or a summary, prepared for the voice. */
export interface Narration {
  document: ArticleDocument;
  /** An ISO 639 code. */
  language: string;
  /** The source's own voice, which reads unless it is for another language. */
  voice?: VoiceOption | null;
  /** The first is the announcement; each of the others is a sentence or a cue. */
  utterances: Utterance[];
  durationSec: number;
}

export interface NarrationOptions extends AnnouncementOptions, ScriptOptions {
  /** The language that the user has set for the source. A translation keeps its own. */
  language?: string | null;
  voice?: Narration['voice'];
  /** Without it, the times omit the pauses. */
  pausePrefs?: PausePrefs;
}

/** A shorter title, such as a name, can be a prefix of the body by coincidence. */
const MIN_PREFIX_LENGTH = 20;
/** A title that was cut from the body is no longer than this many of its sentences. */
const MAX_TITLE_SENTENCE_COUNT = 8;

/** A layout often puts the number of a list's item in a block of its own. */
const ITEM_NUMBER_PATTERN = /^(?:number )?\d\d?[.):]?$/i;

/** `expectedLanguage` is the language to assume if the text does not show its own. */
export function buildNarration(
  document: ArticleDocument,
  expectedLanguage: string | null,
  options: NarrationOptions = {},
): Narration {
  const fixedLanguage = document.translatedLanguage ? null : options.language;
  const language = fixedLanguage ?? detectDocumentLanguage(document, expectedLanguage);
  const item = maskItem(document, language, options.boilerplateKeys);
  const body = buildScript(item, language, options);
  const title = startsWithTitle(body, cleanSpokenText(item.title, language)) ? '' : item.title;
  const announcement = {
    blockIndex: TITLE_BLOCK_INDEX,
    startOffset: 0,
    endOffset: document.title.length,
    text: buildAnnouncement({ ...document, title }, language, options),
  };

  const utterances: Utterance[] = [];
  let durationSec = 0;
  for (const [index, line] of [announcement, ...body].entries()) {
    const pause = choosePause(line, body[index], document.blocks);
    utterances.push({ ...line, pause, startSec: durationSec });
    const pauseMs = options.pausePrefs ? getPauseMs(pause, options.pausePrefs) : 0;
    durationSec += estimateSpeechSec(line.text) + pauseMs / 1000;
  }
  return { document, language, voice: options.voice, utterances, durationSec };
}

function startsWithTitle(body: ScriptLine[], title: string): boolean {
  const titleKey = buildComparisonKey(title);
  const keys = body
    .slice(0, MAX_TITLE_SENTENCE_COUNT)
    .flatMap(({ text, isCue }) => (isCue ? [] : buildComparisonKey(text)));
  return titleKey.length < MIN_PREFIX_LENGTH
    ? keys[0] === titleKey
    : keys.join('').startsWith(titleKey);
}

function choosePause(line: ScriptLine, next: ScriptLine | undefined, blocks: Block[]): Pause {
  if (!next) return 'paragraph';
  if (next.blockIndex === line.blockIndex || ITEM_NUMBER_PATTERN.test(line.text)) return 'sentence';
  const startsSection = blocks
    .slice(line.blockIndex + 1, next.blockIndex + 1)
    .some((block) => block.type === 'divider' || (block.type === 'text' && isHeading(block)));
  if (startsSection) return 'section';
  const continuesSentence = /[\p{Ll},]$/u.test(line.text) && /^\p{Ll}{2}/u.test(next.text);
  const nextBlock = blocks[next.blockIndex];
  const startsItem = nextBlock?.type === 'text' && nextBlock.listMarker !== null;
  return continuesSentence && !startsItem ? 'sentence' : 'paragraph';
}
