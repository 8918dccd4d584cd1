import { uniq, uniqBy } from 'es-toolkit/array';
import type { Sentence } from '../listSentences';

/**
 * A clause's last word and the first of the numbers after it: "fog (1, 2)." or "fog1,2.". In spoken
 * text, a range can already have "to" in place of its dash.
 */
const CITATION_PATTERN =
  /\b(?!(?:and|by|[Ee]q\w*|from|in|is|of|see|to) )([\w%]{1,30}\)?) \((\d\d?)(?:(?:, ?|[–-]| to )\d\d?){0,9}\)(?=[.,;])|( [a-z]{4,30})(\d\d?)(?:(?:[,–-]| to )\d\d?){0,9}(?=[.,;](?: |$))/g;
/** The first two citations can each be a list of several numbers. */
const MAX_THIRD_NUMBER = 10;

function parseFirstCitation({ text }: Sentence): { word?: string; number: number }[] {
  const [match] = /(?:[a-z\d]\d|\d\)|[,–-]\d)[.,;](?: |$)/.test(text)
    ? text.matchAll(CITATION_PATTERN)
    : [];
  return match ? [{ word: match[1] ?? match[3], number: Number(match[2] ?? match[4]) }] : [];
}

/**
 * Removes the citation numbers that are plain text. One alone can be an age, a score or part of a
 * name, so they are removed only if those of three sentences count up from 1 after different words.
 */
export function removeCitationNumbers<Paragraph extends { sentences: Sentence[] }>(
  paragraphs: Paragraph[],
): Paragraph[] {
  const citations = paragraphs.flatMap(({ sentences }) => sentences.flatMap(parseFirstCitation));
  const numbers = uniqBy(citations, ({ word }) => word).map(({ number }) => number);
  const [first, second = 0, third = 0] = uniq(numbers);
  if (first !== 1 || third <= second || third > MAX_THIRD_NUMBER) return paragraphs;

  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => ({
      ...sentence,
      text: sentence.text.replace(CITATION_PATTERN, '$1$3'),
    })),
  }));
}
