import { countWords } from '../../utils/countWords';
import { getHostAndPath } from '../../utils/urlKeys';
import { type Block, listLinks, type TextBlock } from '../blocks';
import { splitIntoRuns } from '../splitIntoRuns';
import { ATTRIBUTION_LINES, READ_MORE_LABELS } from './footerPhrases';

const MAX_FOOTER_WORD_COUNT = 60;
const MAX_BUTTON_WORD_COUNT = 3;
const ATTRIBUTION_PATTERN = new RegExp(`^(?:${ATTRIBUTION_LINES.join('|')})$`, 'i');
const READ_MORE_PATTERN = new RegExp(`${READ_MORE_LABELS.join('|')}|(?:…|\\.{3}|[→»])\\]?$`, 'i');
const SENTENCE_END_PATTERN = /(?:[.!?…。！？]|…\])$/;
const BUTTON_PATTERN = /permalink|[ck]omment|discuss|share|tweet|^[^\p{L}\d]*$/iu;

/** A phrase is never enough: each kind of footer also has its links. */
function isFooter(block: Block): boolean {
  if (block.type !== 'text') return block.type === 'divider';
  const links = listLinks(block);
  if (links.length === 0 || countWords(block.text) > MAX_FOOTER_WORD_COUNT) return false;
  const hasOnlyButtons =
    block.spans.every(
      ({ href, startOffset, endOffset }) =>
        href || !/\p{L}/u.test(block.text.slice(startOffset, endOffset)),
    ) &&
    links.every(
      ({ title }) => BUTTON_PATTERN.test(title) && countWords(title) <= MAX_BUTTON_WORD_COUNT,
    );
  return hasOnlyButtons || ATTRIBUTION_PATTERN.test(block.text);
}

/** Splits off a final link to the article's own page. Returns null if `block` has none. */
function splitOwnLink(
  block: TextBlock,
  articleUrl: string,
): { blocks: TextBlock[]; isReadMoreLink: boolean } | null {
  const link = listLinks(block).at(-1);
  if (!link || /\p{L}/u.test(block.text.slice(link.endOffset))) return null;
  if (getHostAndPath(link.url) !== getHostAndPath(articleUrl)) return null;
  const text = block.text
    .slice(0, link.startOffset)
    .replace(/(?:[[(]|[-–—|] )$/, '')
    .trimEnd();
  const isReadMoreLink = READ_MORE_PATTERN.test(link.title);
  // In any language, a few linked words after the last sentence are a button.
  const isButton =
    countWords(link.title) <= MAX_BUTTON_WORD_COUNT &&
    SENTENCE_END_PATTERN.test(text) &&
    !SENTENCE_END_PATTERN.test(block.text) &&
    /\p{L}/u.test(link.title);
  if (!isReadMoreLink && !isButton) return null;
  const [run] = splitIntoRuns({ ...block, text }, []);
  return { blocks: run ? [{ ...block, text, spans: run.spans }] : [], isReadMoreLink };
}

/** Removes what a publishing system appends to the text of a feed's item. */
export function removeFooter(
  blocks: Block[],
  articleUrl: string | null,
): { blocks: Block[]; hasReadMoreLink: boolean } {
  // The first block stays, because an aggregator's item is only a link to its comments.
  const body = blocks.slice(
    0,
    blocks.findLastIndex((block, index) => index === 0 || !isFooter(block)) + 1,
  );
  // A counting pixel or an advertisement can follow the link.
  const lastIndex = body.findLastIndex(({ type }) => type === 'text');
  const lastBlock = body[lastIndex];
  const ending = lastBlock?.type === 'text' && articleUrl && splitOwnLink(lastBlock, articleUrl);
  if (!ending) return { blocks: body, hasReadMoreLink: false };
  return {
    blocks: [...body.slice(0, lastIndex), ...ending.blocks, ...body.slice(lastIndex + 1)],
    hasReadMoreLink: ending.isReadMoreLink,
  };
}
