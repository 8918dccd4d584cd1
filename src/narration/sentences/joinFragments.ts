import type { CharacterRange } from '../../articles/blocks';
import { isPhraseLanguage } from '../phrases/buildPhrase';
import { expandPrefix } from '../wording/rules/abbreviationRules';
import { isAbbreviation } from './abbreviations';

/** These write "19th" as "19.". */
// prettier-ignore
const DOTTED_ORDINAL_LANGUAGES = [
  'cs', 'da', 'de', 'et', 'fi', 'hr', 'hu', 'is', 'lv', 'no', 'pl', 'sk', 'sl', 'sr', 'tr',
];

const LAST_WORD_PATTERN = /(?:^|[\s(„“«"-])([\p{L}\d.]{1,6})\.$/u;
const LAST_WORD_SEARCH_LENGTH = 8;
const INITIALS_PATTERN = /^(?:\p{Lu}\.)*\p{Lu}$/u;
const NUMBER_PATTERN = /^\d{1,3}$/;
const LIST_MARKER_PATTERN = /^(?:\d{1,3}(?:\.\d\d?){0,3}|[IVX]{1,4}|[QA]\d{0,2}|Ans)\.$/;
/** As in "4 lbs. 10 oz." and "Huntington, W. Va.". */
const SPLIT_TERM_PATTERN = /\b(?:(?:ft|hrs?|lbs?|oz)\. [\d(]|W\. Va\.)/;
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}(?!\p{Lu})/u;
/** Unlike a full stop, these also occur inside a sentence. */
const EXPRESSIVE_ENDING_PATTERN = /(?:[?!…]|\.\.)\W?$/;
/** A mark that closes or continues the sentence, as in `“Stop!” she said` and `It sank.(2)`. */
const TRAILING_PUNCTUATION_PATTERN = /^[.?!…](?:[”’)\]:;,]|['"“«»](?![\p{L}\d])|\(\d)/u;
/** As in "ASP.NET", "Mon.-Fri.", "<!--" and "/search?Q=1". A capitalized word there is a sentence that lacks its space. */
const PUNCTUATION_IN_WORD_PATTERN =
  /^[.?!](?!\p{Lu}\p{Ll})[\p{Lu}\p{Ll}\d/ºª]|^\.[-–]\p{Lu}\p{Ll}{1,4}\.|^!(?:--|\[CDATA)/u;
/** Code in prose, where the name before the dot is no word or the one after it is called: "fmt.Print". */
const PACKAGE_NAME_PATTERN = /\b(?:io|os|[A-Z]{2}|[b-df-hj-np-tv-xz]{3,5})\.$/;
const METHOD_CALL_PATTERN = /^\.\w+\(/;

/**
 * Removes the false boundaries between `fragments`. A doubtful one is removed too: a speech engine
 * still pauses at a full stop inside its text, but cannot join two texts.
 */
export function joinFragments(
  text: string,
  fragments: CharacterRange[],
  languageCode: string,
): CharacterRange[] {
  const sliceText = (range: CharacterRange): string =>
    text.slice(range.startOffset, range.endOffset);

  function continuesSentence(sentence: CharacterRange, fragment: CharacterRange): boolean {
    const boundary = text.slice(sentence.endOffset - 1, fragment.endOffset);
    return (
      PUNCTUATION_IN_WORD_PATTERN.test(boundary) ||
      TRAILING_PUNCTUATION_PATTERN.test(boundary) ||
      METHOD_CALL_PATTERN.test(boundary) ||
      (sentence.endOffset === fragment.startOffset &&
        PACKAGE_NAME_PATTERN.test(sliceText(sentence))) ||
      (LOWER_CASE_WORD_PATTERN.test(sliceText(fragment)) &&
        EXPRESSIVE_ENDING_PATTERN.test(sliceText(sentence))) ||
      endsWithAbbreviation(sliceText(sentence), sliceText(fragment), languageCode)
    );
  }

  const sentences: CharacterRange[] = [];
  for (const fragment of fragments) {
    const sentence = sentences.at(-1);
    if (sentence && continuesSentence(sentence, fragment)) sentence.endOffset = fragment.endOffset;
    else sentences.push({ ...fragment });
  }
  return sentences;
}

function endsWithAbbreviation(sentence: string, nextText: string, languageCode: string): boolean {
  const word = LAST_WORD_PATTERN.exec(sentence.slice(-LAST_WORD_SEARCH_LENGTH))?.[1];
  if (!word) return false;
  const isOrdinal =
    LIST_MARKER_PATTERN.test(sentence) ||
    (NUMBER_PATTERN.test(word) && DOTTED_ORDINAL_LANGUAGES.includes(languageCode));
  // sentencex recognizes English initials, and `segmentSentences` splits "plan B. The" on purpose.
  const isInitial = languageCode !== 'en' && INITIALS_PATTERN.test(word);
  return (
    isInitial ||
    isOrdinal ||
    isAbbreviation(word, languageCode) ||
    (isPhraseLanguage(languageCode) && expandPrefix(word, nextText, languageCode) !== undefined) ||
    SPLIT_TERM_PATTERN.test(`${word}. ${nextText.slice(0, 3)}`) ||
    LOWER_CASE_WORD_PATTERN.test(nextText)
  );
}
