import { sumBy } from 'es-toolkit/math';
import type { Block, TextBlock } from '../../articles/blocks';
import { isBoilerplateHeading } from './matchBoilerplate';
import { isHeading, isInList, isLink, type Paragraph } from './paragraphs';

/** A longer paragraph of each kind is prose. */
const MAX_TITLE_LENGTH = 120;
const MAX_FOOTNOTE_LENGTH = 220;
const MAX_CITATION_LENGTH = 400;
/** Of the story's length. Before it, a paragraph under "Contents" is the story's introduction. */
const INTRODUCTION_FRACTION = 1 / 3;

/** These also head a topic, such as the sources of a vitamin or references in a language. */
const TOPIC_HEADING_PATTERN =
  /^[\d. ]*(?:references|sources?|citations|downloads|disclosures?):?$/i;
/** A year before punctuation, an address or a DOI. */
const CITATION_HINT_PATTERN = /\b(?:19|20)\d\d[).;,]|\(n\.d\.\)|https?:|\bdoi\b/;
const CITATION_PATTERNS = [
  // "2019;4(2):10"
  /\d{4}(?: \w{3}(?: \d\d?)?)?; ?\d+(?:\(\w+\))?:\w/,
  // "1. Marsh, A. (2019). "
  /^(?:\[?\d{1,3}[.\])]? )?[A-ZÀ-Þ][^\s,.]+, [A-Z]\.[^()]{0,150}\((?:\d{4}[a-z]?|n\.d\.)\)[.:] /,
  // ". Accessed March 3, 2025"
  /\. (?:Accessed|Retrieved) (?:on )?\w+\.? \w+,? \d{4}/,
];
/** "*Only in winter." A bullet has a space after it, and emphasis a second asterisk. */
const FOOTNOTE_PATTERN = /^(?:\*{1,3}|[†‡] ?)[A-ZÀ-Þ][^*\n]+$/;
/** A mark at the end of a word. German has an asterisk within words too. */
const FOOTNOTE_MARK_PATTERN = /[^\s*][*†‡](?![a-z])/;
const BACKLINK_PATTERN = /↩\S?$/;

/** Finds each heading such as "References" or "Related posts" with the entries under it. */
export function findReferenceSections(paragraphs: Paragraph[]): Paragraph[] {
  const introductionLength = sumBy(paragraphs, ({ key }) => key.length) * INTRODUCTION_FRACTION;
  let isInSection = false;
  let offset = 0;
  return paragraphs.filter(({ block, key }, index) => {
    isInSection &&=
      isInList(block) || isLink(block) || (offset > introductionLength && isReference(block));
    isInSection ||=
      (block.tag !== 'p' || !isInList(block)) &&
      isBoilerplateHeading(block.text) &&
      !headsTopic(block, paragraphs[index + 1]?.block);
    offset += key.length;
    return isInSection;
  });
}

function headsTopic(heading: TextBlock, next: TextBlock | undefined): boolean {
  if (!next || !TOPIC_HEADING_PATTERN.test(heading.text)) return false;
  return next.spans.every(({ href }) => !href) && !CITATION_HINT_PATTERN.test(next.text);
}

function isReference(block: TextBlock): boolean {
  const { text } = block;
  if (isHeading(block) || text.length > MAX_CITATION_LENGTH) return false;
  const isTitle = text.length <= MAX_TITLE_LENGTH && !/[.!?…]$/.test(text);
  return isTitle || CITATION_HINT_PATTERN.test(text);
}

/** Whether `block` has the form of an entry in a bibliography, whatever heading it is under. */
export function isCitation({ text }: TextBlock): boolean {
  return (
    text.length <= MAX_CITATION_LENGTH &&
    CITATION_HINT_PATTERN.test(text) &&
    CITATION_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** Finds the notes whose mark, in an earlier paragraph or a table, the listener has not heard. */
export function findFootnotes(paragraphs: Paragraph[], blocks: Block[]): Paragraph[] {
  const notes = paragraphs.filter(
    ({ block: { text } }) => text.length <= MAX_FOOTNOTE_LENGTH && FOOTNOTE_PATTERN.test(text),
  );
  const firstMark =
    notes[0] && paragraphs.find(({ block }) => FOOTNOTE_MARK_PATTERN.test(block.text));
  return [
    ...paragraphs.filter(({ block }) => BACKLINK_PATTERN.test(block.text.slice(-2))),
    ...notes.filter(
      ({ blockIndex }) =>
        blockIndex > (firstMark?.blockIndex ?? Infinity) ||
        blocks[blockIndex - 1]?.type === 'table',
    ),
  ];
}
