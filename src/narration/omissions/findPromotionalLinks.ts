import { partition, takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { listLinks, type TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { completesSentence } from './completesSentence';
import { isCallToAction } from './matchBoilerplate';
import { getItemNumber, isInList, isLink, isMostlyLink, type Paragraph } from './paragraphs';

const MAX_NAME_WORD_COUNT = 6;
const MIN_HEADLINE_WORD_COUNT = 5;
const MIN_ROUNDUP_HOST_COUNT = 3;
const MIN_LINK_FRACTION = 0.7;

/** "MUST READ: " or "Opinion | ", in any language. */
const LABEL_PATTERN = /^(?!UPDATE|EDIT)(?:[A-ZÀ-Þ][A-ZÀ-Þ ’']{3,30}(?::|\n)|[^|]{3,30}\|) ?/;
/** "Timetable: https://…" */
const LABELLED_URL_PATTERN = /^(?!\d+[.)]).{1,40}[:\n]\s*https?:\/\/\S+$/;
const SOURCE_LABEL_PATTERN =
  /^\W?(?:sources?|link|via|more|mehr|quelle|fuente|fonte|bron)\W{0,3}$/i;
/** A sentence, as opposed to a headline, or a product with its price in a list of deals. */
const CONTENT_PATTERN = /[^.]\.["”]?$|.{10}(?::| [–—-]) [$£€]\d[\d,.]{0,10}(?:$|\n)/;

/** Finds the paragraphs that are only a button or a link to another story, and a final list of links. */
export function findPromotionalLinks(paragraphs: Paragraph[]): Paragraph[] {
  const [links, prose] = partition(paragraphs, ({ block }) => isLink(block));
  // A reading list consists of its links.
  if (sumBy(prose, ({ key }) => key.length) < sumBy(links, ({ key }) => key.length)) return [];
  const linkSet = new Set(links);
  const proseKeys = new Set(prose.map(({ key }) => key));
  const titles = new Set(
    paragraphs.filter((paragraph, index) => {
      const next = paragraphs[index + 1];
      // The tag `p` sorts after those of the headings, as the lowest level.
      const isSubordinate =
        next && (next.block.tag === 'p' || next.block.tag > paragraph.block.tag);
      return linkSet.has(paragraph) && isSubordinate && !linkSet.has(next);
    }),
  );
  const isRoundup = countHeadlineHosts([...titles]) >= MIN_ROUNDUP_HOST_COUNT;

  const standaloneLinks = paragraphs.filter((paragraph) => {
    const { block } = paragraph;
    const { text } = block;
    if (text.includes('://') && LABELLED_URL_PATTERN.test(text)) return true;
    if (isInList(block)) return false;
    if (!linkSet.has(paragraph)) return isLabelledHeadline(block);
    if (block.tag !== 'p') return !titles.has(paragraph) && isCallToAction(text);
    if (isCallToAction(text) || SOURCE_LABEL_PATTERN.test(text)) return true;
    // A name that the story has elsewhere without a link is its subject.
    if (CONTENT_PATTERN.test(text) || proseKeys.has(paragraph.key)) return false;
    const namesEntry =
      isRoundup || countWords(text) <= MAX_NAME_WORD_COUNT || getItemNumber(text) !== undefined;
    return !(titles.has(paragraph) && namesEntry);
  });
  return [...standaloneLinks, ...findClosingLinks(paragraphs)];
}

function findClosingLinks(paragraphs: Paragraph[]): Paragraph[] {
  const ending = takeRightWhile(
    paragraphs,
    ({ block }) => isInList(block) || (isLink(block) && !CONTENT_PATTERN.test(block.text)),
  );
  const linkCount = ending.filter(({ block }) => isMostlyLink(block)).length;
  if (linkCount < ending.length * MIN_LINK_FRACTION) return [];
  return completesSentence(ending, paragraphs.at(-ending.length - 1)) ? [] : ending;
}

/** A publisher's links to its other stories lead to one site, and the entries of a roundup to many. */
function countHeadlineHosts(links: Paragraph[]): number {
  const headlines = links.filter(
    ({ block }) => block.tag === 'p' && !isInList(block) && block.text.includes(' '),
  );
  return new Set(headlines.map(({ block }) => listLinks(block)[0]?.url.split('/')[2])).size;
}

function isLabelledHeadline(block: TextBlock): boolean {
  if (block.tag !== 'p' || block.spans.length === 1) return false;
  const labelLength = LABEL_PATTERN.exec(block.text)?.[0].length;
  if (!labelLength) return false;
  const spans = block.spans.filter(({ endOffset }) => endOffset > labelLength);
  return (
    countWords(block.text.slice(labelLength)) >= MIN_HEADLINE_WORD_COUNT &&
    isLink({ ...block, spans })
  );
}
