import { type TextRange, TITLE_BLOCK_INDEX } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { detectDocumentLanguage } from '../articles/detectLanguage';
import { estimateSpeechSec } from '../speech/listeningTime';
import { getPauseMs, type Pause, type PausePrefs } from '../speech/pauses';
import type { VoiceOption } from '../speech/voice';
import type { ScriptLine } from './addCues';
import { type AnnouncementOptions, buildAnnouncement } from './buildAnnouncement';
import { buildScript, type ScriptOptions } from './buildScript';
import { maskItem } from './items/maskItem';
import { removeRepeatedTitle } from './items/removeRepeatedTitle';
import { addItemNumbers } from './structure/addItemNumbers';
import { listPauses } from './structure/listPauses';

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

/** `expectedLanguage` is the language to assume if the text does not show its own. */
export function buildNarration(
  document: ArticleDocument,
  expectedLanguage: string | null,
  options: NarrationOptions = {},
): Narration {
  const fixedLanguage = document.translatedLanguage ? null : options.language;
  const language = fixedLanguage ?? detectDocumentLanguage(document, expectedLanguage);
  const item = maskItem(document, language, options.boilerplateKeys);
  const script = addItemNumbers(buildScript(item, language, options), item.blocks);
  const { title, body } = removeRepeatedTitle({ title: item.title, body: script }, language);
  const announcement = {
    blockIndex: TITLE_BLOCK_INDEX,
    startOffset: 0,
    endOffset: document.title.length,
    text: buildAnnouncement({ ...document, title }, language, options),
  };

  const lines = [announcement, ...body];
  const pauses = listPauses(lines, document.blocks);
  const utterances: Utterance[] = [];
  let durationSec = 0;
  for (const [index, line] of lines.entries()) {
    const pause = pauses[index] ?? 'paragraph';
    utterances.push({ ...line, pause, startSec: durationSec });
    const pauseMs = options.pausePrefs ? getPauseMs(pause, options.pausePrefs) : 0;
    durationSec += estimateSpeechSec(line.text) + pauseMs / 1000;
  }
  return { document, language, voice: options.voice, utterances, durationSec };
}
