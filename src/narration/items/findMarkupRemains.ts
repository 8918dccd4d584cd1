import { uniqBy } from 'es-toolkit/array';
import { listMatches, listSpans, type Segment } from './segments';

/** What a publisher's own site would have rendered or hidden, unless it is marked as code. */
// prettier-ignore
const UNRENDERED_PATTERN = new RegExp([
  // The rules of a style sheet, and a script's call, whose element the feed has stripped.
  '(?<!\\S)[.#][A-Za-z][\\w\\s.#:,>-]{0,80}\\{\\s*[a-z-]+ ?:[^{}]{1,800}\\}',
  '\\(\\w+ ?= ?window\\.\\w+ ?\\|\\| ?\\[\\]\\)\\.push\\(\\{\\}\\);?',
  // A shortcode, and the name of a custom emoji.
  '\\[(?:gallery|embed|audio|video|playlist|toc|[a-z]{2,20}(?:_[a-z\\d]{1,20}){1,4})\\]',
  '(?<!\\S):[a-z][a-z\\d_]{2,30}:(?!\\S)',
  // Escaped line breaks that have lost their backslashes: "It sank.nnThe crew swam."
  '(?:nn|(?:rn){1,2})(?<=[a-z)][.!?]\\w{2,4})(?=[A-Z][a-z])',
  // The delimiters of a list item, a heading or small capitals in a preprint's abstract.
  '(?:(?<=\\.)n)?[OC]_(?:LI(?!NK|ST|MIT)|SCPLOW|SCPCAP|ST_ABS)',
].join('|'), 'g');

/** Finds what is meant for software and not for a reader, anywhere in a feed's text. */
export function findMarkupRemains(lines: Segment[]): Segment[] {
  // A rule of a style sheet can have several lines.
  const paragraphs = uniqBy(lines, ({ block }) => block).map((line) => {
    const { text } = line.block;
    return { ...line, text, startOffset: 0, endOffset: text.length };
  });
  return paragraphs
    .filter(({ text }) => /[{[]|:[a-z]|[OC]_|[.!?][nr]n/.test(text))
    .flatMap((line) => listMatches(line, UNRENDERED_PATTERN))
    .filter((match) => listSpans(match).every(({ marks }) => !marks.includes('code')));
}
