import { uniqBy } from 'es-toolkit/array';
import { listMatches, listSpans, type Segment } from './segments';

const CHANGE_ID =
  '(?:[\\w.-]{1,40}/[\\w.-]{1,40})?#\\d+|\\b(?=[a-f]{0,39}\\d)(?=\\d{0,39}[a-f])[\\da-f]{7,40}\\b';

/** What a publisher's own site would have rendered or hidden, unless it is marked as code. */
// prettier-ignore
const UNRENDERED_PATTERN = new RegExp([
  // The rules of a style sheet, and a script's call, whose element the feed has stripped.
  '(?<!\\S)[.#][A-Za-z][\\w\\s.#:,>-]{0,80}\\{\\s*[a-z-]+ ?:[^{}]{1,800}\\}',
  '\\(\\w+ ?= ?window\\.\\w+ ?\\|\\| ?\\[\\]\\)\\.push\\(\\{\\}\\);?',
  // Shortcodes, the fields of a mailing, and the names of custom emoji.
  '\\[(?:gallery|embed|audio|video|playlist|toc|[a-z]{2,20}(?:_[a-z\\d]{1,20}){1,4})\\]',
  ' ?\\*\\|[A-Z_:\\d]{1,30}\\|\\*',
  '(?<!\\S):[a-z][a-z\\d_]{2,30}:(?!\\S)',
].join('|'), 'g');

/** The linked author, number and commit of a change in release notes. */
// prettier-ignore
const CHANGE_REFERENCE_PATTERN = new RegExp([
  `(?: by @[\\w[\\]-]{1,40}|(?<=first contribution)) in (?:${CHANGE_ID}|https?:\\S+)$`,
  ` ?[([](?:(?:${CHANGE_ID}|@[\\w-]{1,40})(?:, | by | )?){1,6}[)\\]]`,
  `, (?:closes|fixes|refs) (?:${CHANGE_ID})(?:,? #\\d+){0,6}$`,
  `^(?:(?:${CHANGE_ID})(?::| -)? ){1,2}(?=[A-Z]|\\w+[:(])`,
].join('|'), 'g');

/** Finds what is meant for software and not for a reader, anywhere in a feed's text. */
export function findMarkupRemains(lines: Segment[]): Segment[] {
  const listItems = lines.filter(({ block }) => block.listMarker !== null);
  // A rule of a style sheet can have several lines.
  const paragraphs = uniqBy(lines, ({ block }) => block).map((line) => {
    const { text } = line.block;
    return { ...line, text, startOffset: 0, endOffset: text.length };
  });
  return [
    ...paragraphs
      .filter(({ text }) => /[{[|]|:[a-z]/.test(text))
      .flatMap((line) => listMatches(line, UNRENDERED_PATTERN))
      .filter((match) => listSpans(match).every(({ marks }) => !marks.includes('code'))),
    ...listItems
      .flatMap((line) => listMatches(line, CHANGE_REFERENCE_PATTERN))
      .filter((match) => listSpans(match).some(({ href }) => href !== null)),
  ];
}
