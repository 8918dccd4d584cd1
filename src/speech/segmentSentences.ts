import segment from 'sentencex';
import type { OffsetRange } from '../articles/blocks';
import { parseLocale } from '../utils/locales';

/**
 * The time that sentencex takes is quadratic in the length of its input, so it is given one window
 * at a time. This is also the length of the longest sentence, which speech engines limit.
 */
const WINDOW_LENGTH = 1000;

/** sentencex never ends a sentence at a closing quotation mark. */
const SPACE_AFTER_QUOTE_PATTERN = /(?<=\.["”’])\s+(?=["“‘]?\p{Lu})/u;

/** It also takes "May.", "man." and "Co." for abbreviations, whichever word follows them. */
const SPACE_BEFORE_OPENING_WORD_PATTERN =
  /(?<=\.)(?<!\b(?:e\.g|i\.e|vs?)\.)\s+(?=(?:And|But|Did|He|How|If|In|It|She|That|The|There|They|This|We|What|When|Why|You) )/;

/** Returns the ranges of the sentences in `text`. Only whitespace lies outside them. */
export function segmentSentences(text: string, language: string): OffsetRange[] {
  const { languageCode } = parseLocale(language);
  const sentences: OffsetRange[] = [];
  let startOffset = 0;
  while (startOffset < text.length) {
    const endOffset = findWindowEnd(text, startOffset);
    const fragments = segmentWindow(text, { startOffset, endOffset }, languageCode);
    const ranges = joinAtAbbreviations(text, fragments);
    // The window may end inside its last sentence, so the next window starts with that sentence.
    const openSentence = endOffset < text.length && ranges.length > 1 ? ranges.pop() : undefined;
    sentences.push(...ranges);
    startOffset = openSentence?.startOffset ?? endOffset;
  }
  return sentences;
}

/** Ends the window between words, or at least between the code points of a text without spaces. */
function findWindowEnd(text: string, startOffset: number): number {
  const limit = startOffset + WINDOW_LENGTH;
  if (limit >= text.length) return text.length;
  const spaceOffset = text.slice(startOffset, limit).lastIndexOf(' ');
  if (spaceOffset > 0) return startOffset + spaceOffset;
  const splitsSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(limit));
  return splitsSurrogatePair ? limit - 1 : limit;
}

function segmentWindow(text: string, window: OffsetRange, languageCode: string): OffsetRange[] {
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

/** A short word with a full stop before a lower-case word is an abbreviation in any language. */
function joinAtAbbreviations(text: string, fragments: OffsetRange[]): OffsetRange[] {
  const sliceText = (range: OffsetRange): string => text.slice(range.startOffset, range.endOffset);
  const sentences: OffsetRange[] = [];
  for (const fragment of fragments) {
    const previous = sentences.at(-1);
    const isLowerCase = /^\p{Ll}(?!\p{Lu})/u.test(sliceText(fragment));
    if (previous && isLowerCase && /(^|\s)\S{1,4}\.$/.test(sliceText(previous))) {
      previous.endOffset = fragment.endOffset;
    } else {
      sentences.push(fragment);
    }
  }
  return sentences;
}
