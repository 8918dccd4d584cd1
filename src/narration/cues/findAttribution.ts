import { takeRightWhile } from 'es-toolkit/array';
import type { Sentence } from '../listSentences';
import { isHeading, type SpokenParagraph } from '../omissions/paragraphs';

const MAX_ATTRIBUTION_LENGTH = 140;
/** What precedes an attribution in its block: the end of a sentence, and a line break or a dash. */
const SEPARATOR_PATTERN = /[.!?…"”“»](?<! [A-Z]\.)(?:\n ?([–—―~-])?| ?([–—―~]|--? ))\s*(?=[^\n]+$)/;
const DASH_PATTERN = /^[–—―~-]+ ?/;
const SENTENCE_END_PATTERN = /[.!?…"”“»]$/;
/** Punctuation that no name ends with. A full stop may belong to an initial or a degree. */
const PROSE_END_PATTERN = /(?:[a-z]{3}\.|[!?:,…])["”)]?$/;
/** Two to four capitalized words, which are all of the line or precede a role or a work. */
const NAME_PATTERN =
  /^[A-ZÀ-Þ][^\s,:]*(?: (?:(?:de|v[ao]n|der|d[aiu]|l[ae]) )?[A-ZÀ-Þ][^\s,:]*){1,3}(?:$|[,\n]| [(|–—-])/;

/** Returns the last sentences of `paragraph` if they name the speaker of the text before them. */
export function findAttribution(
  paragraph: SpokenParagraph | undefined,
  previous: SpokenParagraph | undefined,
): Sentence[] {
  if (!paragraph) return [];
  const { block, sentences } = paragraph;
  const ending = block.text.slice(-MAX_ATTRIBUTION_LENGTH);
  if (PROSE_END_PATTERN.test(ending.slice(-5)) || isHeading(block)) return [];

  const separator = SEPARATOR_PATTERN.exec(ending);
  if (separator) {
    const line = ending.slice(separator.index + separator[0].length);
    const offset = block.text.length - ending.length + separator.index;
    return isName(line, Boolean(separator[1] ?? separator[2]))
      ? takeRightWhile(sentences.slice(1), ({ startOffset }) => startOffset > offset)
      : [];
  }
  const isOwnBlock =
    ending === block.text &&
    SENTENCE_END_PATTERN.test(previous?.block.text.slice(-1) ?? '') &&
    isName(ending.replace(DASH_PATTERN, ''), DASH_PATTERN.test(ending));
  return isOwnBlock ? sentences : [];
}

function isName(line: string, followsDash: boolean): boolean {
  return followsDash ? /^[A-ZÀ-Þ@]/.test(line) : NAME_PATTERN.test(line);
}
