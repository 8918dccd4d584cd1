import { upperFirst } from 'es-toolkit/string';
import type { CharacterRange, FormattedSpan, TextBlock } from '../../articles/blocks';
import { convertToSuperscript } from '../../articles/convertToSuperscript';
import { readInlineCode } from './readInlineCode';
import { SENTENCE_OPENER_PATTERN } from './rules/grammar';

/** Words that the voice says for a range of a block, which its formatting calls for. */
export interface Rewording extends CharacterRange {
  text: string;
}

const MAX_RUN_IN_HEADING_LENGTH = 80;
/** Longer text in a code font is prose that its author wanted to look typed. */
const MAX_INLINE_CODE_LENGTH = 200;
/** The name of a symbol at an end of inline code needs a space to separate it from a word. */
const WORD_THEN_SYMBOL_PATTERN = /\w[./\\@=*-]/;
const SYMBOL_THEN_WORD_PATTERN = /[./\\@=*-]\w/;
/** Other raised letters after a number are an ordinal's suffix or a unit of time. */
const EXPONENT_PATTERN = /^[-−]?(?:\d+|\d?[knx](?:[-−+]\d)?)$/;
/** A negative exponent, or the charge of an ion. */
const SIGNED_NUMBER_PATTERN = /^(?:[-−]\d|\d[-−+])$/;

/** Lists, in order, the inline code and the indices of `block`, and the full stop after a heading that opens it. */
export function listRewordings({ text, spans }: TextBlock, language: string): Rewording[] {
  return spans.flatMap(({ marks, startOffset, endOffset }, index) => {
    const spanText = text.slice(startOffset, endOffset);
    // Authors often leave the punctuation of their sentence inside its last piece of code.
    const words = spanText.trim().replace(/(?<=\w)[.,:]$/, '');
    if (!words || marks.includes('del')) return [];
    const wordsOffset = startOffset + spanText.indexOf(words);
    const range = { startOffset: wordsOffset, endOffset: wordsOffset + words.length };

    if (marks.includes('code') && words.length <= MAX_INLINE_CODE_LENGTH) {
      const getPair = (offset: number): string => text.charAt(offset - 1) + text.charAt(offset);
      const prefix = WORD_THEN_SYMBOL_PATTERN.test(getPair(range.startOffset)) ? ' ' : '';
      const suffix = SYMBOL_THEN_WORD_PATTERN.test(getPair(range.endOffset)) ? ' ' : '';
      return { ...range, text: `${prefix}${readInlineCode(words, language)}${suffix}` };
    }
    // Without a space, x<sub>i</sub> would be read as "xi".
    if (marks.includes('sub') && /^[a-z]{1,3}$/.test(words)) return { ...range, text: ` ${words}` };
    const isRunInHeading =
      index === 0 &&
      spans[1]?.marks.length === 0 &&
      spans[1].href === null &&
      endOffset <= MAX_RUN_IN_HEADING_LENGTH &&
      marks.includes('strong') &&
      /^.*\w ?$/.test(spanText) &&
      SENTENCE_OPENER_PATTERN.test(text.slice(endOffset));
    return isRunInHeading
      ? { startOffset: range.endOffset, endOffset: range.endOffset, text: '. ' }
      : [];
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
      /(?:[\d|]|\b\w{1,3}|[+−-] ?\w\))$/.test(before) && !/\d[,–-] ?\d/.test(mark);
    const isNumberOrSign = !/\p{L}/u.test(mark) || /[.,;:!?”"]$/.test(before);
    return !/\p{L}{5}/u.test(mark) && (href !== null || (isNumberOrSign && !followsBase));
  }
  if (/^\(\d{1,2}\)$/.test(mark)) return true;
  const isInParentheses = /^[\d, ]*\)/.test(after) && /\([\d, ]*$/.test(before);
  return /^\d{1,3}$/.test(mark) && (isInParentheses || /[a-z][.,;”"]+$|[a-z]{4}$/.test(before));
}
