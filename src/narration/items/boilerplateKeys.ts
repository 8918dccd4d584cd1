import { READ_MORE_LABELS } from '../../articles/feedText/footerPhrases';
import { buildComparisonKey } from '../buildComparisonKey';
import { SENTENCE_END_PATTERN } from '../sentences/textEndings';

/** It also splits after an abbreviation, which is harmless, and is far faster than `segmentSentences`. */
export const ROUGH_SENTENCE_PATTERN = /\S.*?(?:[.!?…\]](?= )|[。！？]|$)/gm;

/** An encoding that lacks the ellipsis turns "[…]" into "[?]". */
export const CUT_MARK_PATTERN = /\s?(?:[[(] ?(?:…|\.{3}) ?[\])]\.?|\[\?\]|…{1,2}|\.{3,4})$/;
const LABELLED_CUT_PATTERN = new RegExp(
  `(?:…|\\.{3})\\W{0,4}(?:${READ_MORE_LABELS.join('|')})`,
  'i',
);
export const TITLE_SUFFIX_PATTERN = /(?: [-–—»·•] | ?[|｜] ?)(?!.{0,60} - )[^–—»·•|｜]{2,60}$/;
/** The lengths, in characters, at which feeds cut a text without marking it. */
const CUT_LENGTHS = [100, 120, 140, 150, 160, 200, 250, 255, 300, 350, 400, 500, 1000];

/** A shorter sentence, such as "Free.", recurs in the stories themselves. */
const MIN_SENTENCE_KEY_LENGTH = 12;
/** No comparison key has punctuation. */
const TITLE_PLACEHOLDER = '*';
export const ELLIPSIS_KEY = '…';

/** Returns the key of a paragraph that may be a template with the story's title in it. */
export function buildTemplateKey(text: string, titleKey: string): string {
  const key = buildComparisonKey(text);
  return titleKey && key !== titleKey ? key.replace(titleKey, TITLE_PLACEHOLDER) : key;
}

/** Returns an empty string if `sentence` is too short to be boilerplate. */
export function buildSentenceKey(sentence: string): string {
  const key = buildComparisonKey(sentence);
  return key.length >= MIN_SENTENCE_KEY_LENGTH ? key : '';
}

/** Returns a key for the part of `title` after its last separator, or else an empty string. */
export function buildTitleSuffixKey(title: string): string {
  const suffix = TITLE_SUFFIX_PATTERN.exec(title)?.[0];
  return suffix ? `|${buildComparisonKey(suffix)}` : '';
}

/** Returns a key for the way in which `lastParagraph` may have been cut, or else an empty string. */
export function buildCutKey(lastParagraph: string): string {
  if (CUT_MARK_PATTERN.test(lastParagraph) || LABELLED_CUT_PATTERN.test(lastParagraph)) {
    return ELLIPSIS_KEY;
  }
  // A space at the cut has been trimmed.
  const cutLength = CUT_LENGTHS.find((length) => [0, 1].includes(length - lastParagraph.length));
  return cutLength && !SENTENCE_END_PATTERN.test(lastParagraph) ? `…${cutLength}` : '';
}
