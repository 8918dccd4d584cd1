import { partition, takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { listLinks, type TextBlock } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { completesSentence } from './completesSentence';
import { isCallToAction } from './matchBoilerplate';
import { isInList, isLink, isMostlyLink, type Paragraph } from './paragraphs';

/** A story with less text outside its links, such as a reading list, consists of those links. */
const MIN_PROSE_KEY_LENGTH = 120;
const MAX_NAME_WORD_COUNT = 6;
const MIN_HEADLINE_WORD_COUNT = 5;
/** An author links one sentence. A headline has no full stop, and a teaser has several. */
const MIN_PROSE_WORD_COUNT = 12;
const LABEL_PATTERN =
  /^(?!UPDATE|EDIT\b)(?:[A-ZÀ-Þ][A-ZÀ-Þ ’']{3,30}(?::| [–—-]|\n)|[^|]{3,30}\|) ?/;
const LABELLED_URL_PATTERN = /^(?!\d+[.)])(?:.{1,80}:\s*|.{1,80}(?:\n|\d ))https?:\/\/\S+$/;
const SOURCE_LABEL_PATTERN =
  /^\W?(?:sources?|link|via|proof|more|mehr|quelle|fuente|fonte|bron)\W{0,3}$/i;
/** A product with its price is an entry in a list of deals. */
const OFFER_PATTERN = /^.{10,120}(?::| [–—-]) [$£€]\d[\d,.]*$/m;
const MIN_ROUNDUP_HOST_COUNT = 3;
const MIN_LINK_FRACTION = 0.7;

/** Finds the paragraphs that are only a button or a link to another story, and a final list of links. */
export function findPromotionalLinks(paragraphs: Paragraph[]): Paragraph[] {
  const [links, prose] = partition(paragraphs, ({ block }) => isLink(block));
  if (sumBy(prose, ({ key }) => key.length) < MIN_PROSE_KEY_LENGTH) return [];
  const linkSet = new Set(links);
  const proseKeys = new Set(prose.map(({ key }) => key));
  const titles = new Set(
    paragraphs.filter((paragraph, index) => {
      const next = paragraphs[index + 1];
      return linkSet.has(paragraph) && next?.block.tag === 'p' && !linkSet.has(next);
    }),
  );
  const isLinkRoundup = countHeadlineHosts([...titles]) >= MIN_ROUNDUP_HOST_COUNT;

  const standaloneLinks = paragraphs.filter((paragraph, index) => {
    const { block } = paragraph;
    if (block.text.includes('://') && LABELLED_URL_PATTERN.test(block.text)) return true;
    if (isInList(block)) return false;
    if (!linkSet.has(paragraph)) return isLabelledHeadline(block);
    const next = paragraphs[index + 1];
    const introducesProse = titles.has(paragraph);
    if (block.tag !== 'p') {
      const hasContent = next !== undefined && !linkSet.has(next) && next.block.tag > block.tag;
      return !hasContent && isCallToAction(block.text);
    }
    const isProse = /^[^.]+\.$/.test(block.text) && countWords(block.text) >= MIN_PROSE_WORD_COUNT;
    const isName = countWords(block.text) <= MAX_NAME_WORD_COUNT || /^\d+[.)]/.test(block.text);
    if (isCallToAction(block.text) || SOURCE_LABEL_PATTERN.test(block.text)) return true;
    if (
      isProse ||
      ((isName || isLinkRoundup) && introducesProse) ||
      OFFER_PATTERN.test(block.text)
    ) {
      return false;
    }
    // A name that the story has elsewhere without a link is its subject, not a menu's entry.
    return !(isName && /^[A-ZÀ-Þ]\S+ /.test(block.text) && proseKeys.has(paragraph.key));
  });

  const ending = takeRightWhile(paragraphs, (item) => linkSet.has(item) || isInList(item.block));
  const linkCount = ending.filter(({ block }) => isMostlyLink(block)).length;
  const isLinkList =
    linkCount >= ending.length * MIN_LINK_FRACTION &&
    !completesSentence(ending, paragraphs.at(-ending.length - 1));
  return [...standaloneLinks, ...(isLinkList ? ending : [])];
}

/** A publisher's teasers lead to its own site, and the entries of a roundup to many. */
function countHeadlineHosts(links: Paragraph[]): number {
  const headlines = links.filter(
    ({ block }) => block.tag === 'p' && !isInList(block) && block.text.includes(' '),
  );
  return new Set(headlines.map(({ block }) => listLinks(block)[0]?.url.split('/')[2])).size;
}

/** As in "MUST READ: " before the linked headline of another story, in any language. */
function isLabelledHeadline(block: TextBlock): boolean {
  const labelLength = LABEL_PATTERN.exec(block.text)?.[0].length;
  if (!labelLength || block.tag !== 'p') return false;
  const spans = block.spans.filter(({ endOffset }) => endOffset > labelLength);
  return (
    countWords(block.text.slice(labelLength)) >= MIN_HEADLINE_WORD_COUNT &&
    isLink({ ...block, spans })
  );
}
