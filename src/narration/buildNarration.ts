import type { TextRange } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { detectDocumentLanguage } from '../articles/detectLanguage';
import { countWords } from '../utils/countWords';
import { estimateSpeechSec } from '../utils/estimateSpeechSec';
import { buildAnnouncement } from './buildAnnouncement';
import { listSentences, type Sentence } from './listSentences';
import type { Pause } from './pauses';
import type { Sound } from './phrases/buildPhrase';

/** A character of a document, as an offset into the text of one block. */
export type TextPosition = Omit<TextRange, 'endOffset'>;

export interface Utterance extends Sentence, Sound {
  pause: Pause;
  /** An estimate at speed 1, like `Narration.durationSec`. */
  startSec: number;
}

/** An article or a summary, prepared for the voice. */
export interface Narration {
  document: ArticleDocument;
  /** An ISO 639 code. */
  language: string;
  /** The first is the announcement; each of the others is a sentence. */
  utterances: Utterance[];
  durationSec: number;
}

export function buildNarration(
  document: ArticleDocument,
  expectedLanguage: string | null,
): Narration {
  const language = detectDocumentLanguage(document, expectedLanguage);
  const sentences = document.blocks.flatMap((block, blockIndex) =>
    block.type === 'text' ? listSentences(block, blockIndex, language) : [],
  );

  const utterances: Utterance[] = [];
  let durationSec = 0;
  for (const [index, sentence] of [buildAnnouncement(document), ...sentences].entries()) {
    const pause = sentences[index]?.blockIndex === sentence.blockIndex ? 'sentence' : 'paragraph';
    utterances.push({ ...sentence, pause, startSec: durationSec });
    durationSec += estimateSpeechSec(countWords(sentence.text), 1);
  }
  return { document, language, utterances, durationSec };
}
