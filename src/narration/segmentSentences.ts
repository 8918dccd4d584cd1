import segment from 'sentencex';
import type { CharacterRange } from '../articles/blocks';
import { parseLocale } from '../utils/locales';
import { joinFragments } from './sentences/joinFragments';
import { splitLongSentence } from './sentences/splitLongSentence';

/**
 * The time that sentencex takes is quadratic in the length of its input, so it is given at most
 * 1,000 code points at a time, ending between two words if there is a space.
 */
const WINDOW_PATTERN = /.{1,1000}(?=\s|$)|.{1000}/suy;

/** sentencex never ends a sentence at a closing quotation mark. */
const SPACE_AFTER_QUOTE_PATTERN = /(?<=\.["”’])\s+(?=["“‘]?\p{Lu})/u;

/** It also takes "May.", "man." and "Co." for abbreviations, whichever word follows them. */
const SPACE_BEFORE_OPENING_WORD_PATTERN =
  /(?<=\.)(?<!\b(?:e\.?g|i\.?e|vs?)\.)\s+(?=(?:And|As|But|Did|Her?|His|How|If|In|It|Now|She|That|The|There|They|This|We|What|When|Why|You)[ '’])/;

/** A heading or a single sentence in the Latin alphabet, which needs no segmenter. */
const SINGLE_SENTENCE_PATTERN =
  /^[^\s.!?\u0250-\u200f\u2024-\uffff][^.!?\n\u0250-\u200f\u2024-\uffff]*[\w.!?:]$/;

/** Returns the ranges of the sentences in `text`. Only whitespace lies outside them. */
export function segmentSentences(text: string, language: string): CharacterRange[] {
  if (SINGLE_SENTENCE_PATTERN.test(text)) {
    return splitLongSentence(text, { startOffset: 0, endOffset: text.length });
  }
  const { languageCode } = parseLocale(language);
  const sentences: CharacterRange[] = [];
  let startOffset = 0;
  while (startOffset < text.length) {
    const endOffset = findWindowEnd(text, startOffset);
    const fragments = segmentWindow(text, { startOffset, endOffset }, languageCode);
    const ranges = joinFragments(text, fragments, languageCode);
    // The window may end inside its last sentence, so the next window starts with that sentence.
    const openSentence = endOffset < text.length && ranges.length > 1 ? ranges.pop() : undefined;
    sentences.push(...ranges);
    startOffset = openSentence?.startOffset ?? endOffset;
  }
  return sentences.flatMap((sentence) => splitLongSentence(text, sentence));
}

function findWindowEnd(text: string, startOffset: number): number {
  WINDOW_PATTERN.lastIndex = startOffset;
  return WINDOW_PATTERN.test(text) ? WINDOW_PATTERN.lastIndex : text.length;
}

function segmentWindow(
  text: string,
  window: CharacterRange,
  languageCode: string,
): CharacterRange[] {
  let endOffset = window.startOffset;
  return segment(languageCode, text.slice(window.startOffset, window.endOffset))
    .flatMap((sentence) => sentence.split(SPACE_AFTER_QUOTE_PATTERN))
    .flatMap((sentence) => sentence.split(SPACE_BEFORE_OPENING_WORD_PATTERN))
    .map((sentence) => sentence.trim())
    .filter(Boolean)
    .map((sentence) => {
      const startOffset = text.indexOf(sentence, endOffset);
      endOffset = startOffset + sentence.length;
      return { startOffset, endOffset };
    });
}
