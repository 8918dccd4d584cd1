import { upperFirst } from 'es-toolkit/string';
import type { CharacterRange, FormattedSpan, Mark, TextBlock } from '../../articles/blocks';
import { convertToSuperscript } from '../../articles/convertToSuperscript';
import { translatePhrase } from '../phrases/buildPhrase';
import { readInlineCode } from './readInlineCode';
import { LINKING_WORDS } from './vocabulary/signWords';

/** Words that the voice says for a range of a block, which its formatting calls for. */
export interface Rewording extends CharacterRange {
  text: string;
}

/** Longer text in a code font is prose that its author wanted to look typed. */
const MAX_INLINE_CODE_LENGTH = 200;
const EXPONENT_PATTERN = /^[-−]?\d+$/;
/** An exponent with a variable: "n", "2k+1". A raised "e", "o", "a" or "h" ends an ordinal or an hour. */
const VARIABLE_EXPONENT_PATTERN = /^(?![aeho]$)[-−–]?\d?[A-Za-z](?: ?[-−–+/] ?\w)?$/;
/** A negative exponent, or the charge of an ion. */
const SIGNED_NUMBER_PATTERN = /^(?:[-−]\d|\d[-−+])$/;

/** Joins the spans of one piece of code or one exponent whose emphasis changes. */
function mergeSpans(spans: FormattedSpan[]): FormattedSpan[] {
  const mergedSpans: FormattedSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    const continuesPrevious =
      previous?.href === span.href &&
      previous.marks.includes('del') === span.marks.includes('del') &&
      span.marks.some((mark) => /code|sup/.test(mark) && previous.marks.includes(mark));
    if (previous && continuesPrevious) previous.endOffset = span.endOffset;
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** A symbol at an end of `range` needs a space to separate its name, or the word that it hid, from the next word. */
function readCodeRange(text: string, range: CharacterRange, language: string): string {
  const code = text.slice(range.startOffset, range.endOffset);
  const prefix = /^\w\W/.test(text.charAt(range.startOffset - 1) + code.charAt(0)) ? ' ' : '';
  const suffix = /^\W(?!s\b)\w/.test(text.slice(range.endOffset - 1, range.endOffset + 2))
    ? ' '
    : '';
  return `${prefix}${readInlineCode(code, language)}${suffix}`;
}

/** Returns null unless `words`, which are raised or lowered after `base`, would merge with it. */
function readIndex(words: string, marks: Mark[], base: string, language: string): string | null {
  if (marks.includes('sup')) {
    const isExponent = VARIABLE_EXPONENT_PATTERN.test(words) && /(?:[\d)]|\b[A-Za-z])$/.test(base);
    const power = translatePhrase(LINKING_WORDS.power, language) ?? '';
    return isExponent ? ` ${power} ${words.replace(/[-–]/g, '−')}` : null;
  }
  const joinsNumbers = /^\d+$/.test(words) && /\d$/.test(base);
  return joinsNumbers || /^[a-z]{1,3}$/.test(words) ? ` ${words}` : null;
}

/** Lists, in order, the inline code and the indices of `block`. */
export function listRewordings({ text, spans }: TextBlock, language: string): Rewording[] {
  return mergeSpans(spans).flatMap(({ marks, href, startOffset, endOffset }) => {
    if (marks.length === 0) return [];
    const spanText = text.slice(startOffset, endOffset);
    // Authors often leave the punctuation of their sentence inside its last piece of code.
    const words = spanText.trim().replace(/(?<=\w)[.,:]$/, '');
    if (!words || marks.includes('del')) return [];
    const wordsOffset = startOffset + spanText.indexOf(words);
    const range = { startOffset: wordsOffset, endOffset: wordsOffset + words.length };

    if (marks.includes('code') && words.length <= MAX_INLINE_CODE_LENGTH) {
      return { ...range, text: readCodeRange(text, range, language) };
    }
    if (href !== null || !(marks.includes('sup') || marks.includes('sub'))) return [];
    // The numerator of a fraction is neither an exponent nor a footnote mark.
    if (/^\d\d?[/⁄]\d/.test(text.slice(wordsOffset, endOffset + 2))) {
      return { ...range, text: ` ${words}` };
    }
    const base = text.slice(Math.max(0, wordsOffset - 2), wordsOffset);
    const indexText = readIndex(words, marks, base, language);
    return indexText ? { ...range, text: indexText } : [];
  });
}

/** Hides the text of `rewordings`, whose punctuation ends no sentence. Every offset stays valid. */
export function maskRewordings(text: string, rewordings: Rewording[]): string {
  const masks = rewordings.map((rewording) => ({
    ...rewording,
    text: upperFirst('x'.repeat(rewording.endOffset - rewording.startOffset)),
  }));
  return applyRewordings(text, { startOffset: 0, endOffset: text.length }, masks);
}

/** Returns `range` of `text`, with the words of each of `rewordings` that starts in it. */
export function applyRewordings(
  text: string,
  range: CharacterRange,
  rewordings: Rewording[],
): string {
  let result = '';
  let offset = range.startOffset;
  for (const rewording of rewordings) {
    if (rewording.startOffset < offset || rewording.startOffset >= range.endOffset) continue;
    result += text.slice(offset, rewording.startOffset) + rewording.text;
    offset = rewording.endOffset;
  }
  return result + text.slice(offset, range.endOffset);
}

/** The characters of an exponent are raised, or 2<sup>16</sup> would be read as 216. */
export function getSpanText(
  { marks, startOffset, endOffset }: FormattedSpan,
  text: string,
): string {
  const spanText = text.slice(startOffset, endOffset);
  if (!marks.includes('sup')) return spanText;
  return EXPONENT_PATTERN.test(spanText) ? convertToSuperscript(spanText) : spanText;
}

export function isFootnoteMark(span: FormattedSpan, text: string): boolean {
  const { marks, href, startOffset, endOffset } = span;
  if (href === null && !marks.includes('sup')) return false;
  const mark = text.slice(startOffset, endOffset);
  const before = text.slice(Math.max(0, startOffset - 40), startOffset);
  const after = text.slice(endOffset, endOffset + 40);
  if (marks.includes('sup')) {
    const isIsotope = /(?:^|[ ([])$/.test(before) && /^[B-HK-Z]\b/.test(after);
    if (href === null && (isIsotope || SIGNED_NUMBER_PATTERN.test(mark))) return false;
    // An exponent or an ordinal's suffix follows a number or a symbol. Some authors raise whole words.
    const followsBase =
      /(?:[\d|]|\b\w{1,3}|feet|meters|metres|miles|[+−-] ?\w\))$/.test(before) &&
      !/\d[,–-] ?\d/.test(mark);
    const isNumberOrSign = !/\p{L}/u.test(mark) || /[.,;:!?”"]$/.test(before);
    return !/\p{L}{5}/u.test(mark) && (href !== null || (isNumberOrSign && !followsBase));
  }
  if (/^\(\d{1,2}\)$/.test(mark)) return true;
  const isInParentheses = /^[\d, ]*\)/.test(after) && /\([\d, ]*$/.test(before);
  return /^\d{1,3}$/.test(mark) && (isInParentheses || /[a-z][.,;”"]+$|[a-z]{4}$/.test(before));
}
