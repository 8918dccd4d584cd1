import type { CharacterRange } from '../articles/blocks';
import { parseLocale } from '../utils/locales';
import { endsSentence } from './sentences/endsSentence';
import { splitLongSentence } from './sentences/splitLongSentence';

/** Those of the Latin, Chinese, Arabic, Indic, Armenian, Ethiopic, Burmese and Khmer scripts. */
const TERMINATORS = '.!?…‼⁇-⁉。！？．｡؟۔।॥։።፧။។';

/**
 * Captures a spaced ellipsis or a run of `terminators`, the marks that close a quotation or a
 * bracket after it, and the whitespace. A footnote mark such as "[12]" stays with its sentence.
 */
function buildEndingPattern(terminators: string): RegExp {
  const closer = '[”’)\\]）」』》]|["\'“‘»«›‹](?![\\wÀ-ӿ\\u3040-\\ud7af])|\\s»(?=[\\s.,]|$)';
  return new RegExp(
    `((?:\\. ){2,5}\\.|[${terminators}]+)((?:${closer}){0,4})(?:\\[\\d{1,3}\\]|[*†¹²³⁰-₉\\u200b\\u2060]){0,20}(\\s*)`,
    'g',
  );
}

const ENDING_PATTERN = buildEndingPattern(TERMINATORS);
const ENDING_PATTERNS_BY_LANGUAGE: Record<string, RegExp | undefined> = {
  el: buildEndingPattern(`${TERMINATORS};\u037e`),
  hy: buildEndingPattern('!?:։՜'),
  my: buildEndingPattern(`${TERMINATORS}၏`),
};

const ENCLOSURE_PATTERN =
  /\([^()]*\)|\[[^[\]]*\]|（[^（）]*）|「[^「」]*」|《[^《》]*》|„[^„“”"]*[“”"]|“[^“”]*”|(?<![^\s(—–])(?:"[^"]*"|«[^«»]*»|»[^«»]*«|›[^‹›]*‹|['‘](?:[^'‘’]|['’](?=[a-z])){1,100}['’])/g;
/** A quotation or a parenthesis up to this length is a title, a slogan or an aside, and stays whole. */
const MAX_ENCLOSURE_LENGTH = 120;
/** How much text `endsSentence` is given on each side, which keeps the time linear. */
const CONTEXT_LENGTH = 40;

/** Returns the ranges of the sentences in `text`. Only whitespace lies outside them. */
export function segmentSentences(text: string, language: string): CharacterRange[] {
  const { languageCode } = parseLocale(language);
  const sentences: CharacterRange[] = [];
  let startOffset = text.length - text.trimStart().length;
  let enclosureMask: Uint8Array | undefined;

  for (const match of text.matchAll(ENDING_PATTERNS_BY_LANGUAGE[languageCode] ?? ENDING_PATTERN)) {
    const [{ length }, terminator = '', closers = '', space = ''] = match;
    const nextOffset = match.index + length;
    if (nextOffset === text.length) break;
    const before = text.slice(Math.max(startOffset, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(nextOffset, nextOffset + CONTEXT_LENGTH);
    const firstCharacter = text.charAt(startOffset);
    if (
      !endsSentence({ firstCharacter, before, terminator, closers, space, after }, languageCode)
    ) {
      continue;
    }
    const endOffset = nextOffset - space.length;
    enclosureMask ??= buildEnclosureMask(text);
    if (enclosureMask[endOffset]) continue;
    sentences.push({ startOffset, endOffset });
    startOffset = nextOffset;
  }

  const endOffset = text.trimEnd().length;
  if (startOffset < endOffset) sentences.push({ startOffset, endOffset });
  return sentences.flatMap((sentence) => splitLongSentence(text, sentence));
}

/** Has 1 at each offset of `text` that is inside a short quotation or parenthesis. */
function buildEnclosureMask(text: string): Uint8Array {
  const mask = new Uint8Array(text.length);
  for (const { 0: enclosure, index } of text.matchAll(ENCLOSURE_PATTERN)) {
    if (enclosure.length <= MAX_ENCLOSURE_LENGTH) mask.fill(1, index + 1, index + enclosure.length);
  }
  return mask;
}
