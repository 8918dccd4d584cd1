import { MAX_EXCERPT_WORD_COUNT } from '../../database/articleExpressions';
import { countWords } from '../../utils/countWords';
import {
  applyDefaultCaption,
  type Block,
  createPlainText,
  getBodyText,
  listImages,
} from '../blocks';
import { convertToBlocks, parseDocument } from '../parseBlocks';
import { READ_MORE_LABELS } from './footerPhrases';
import { gatherRelatedLinks } from './gatherRelatedLinks';
import { markNotes } from './markNotes';
import { removeFooter } from './removeFooter';
import { restoreMarkup } from './restoreMarkup';

export interface FeedItem {
  title: string;
  url: string | null;
  content: { excerptHtml: string };
}

export interface FeedText {
  blocks: Block[];
  bodyText: string;
  /** Whether the text ends with an ellipsis or a link to its rest. */
  isTruncated: boolean;
  /** Whether the text is too long for an excerpt, and is not truncated. */
  isComplete: boolean;
}

const ELLIPSIS_PATTERN = /(?:…|\.{3})[\])]?$/;
/** Every truncated text has one of these among its last characters, which include any footer. */
const TRUNCATION_HINT_PATTERN = new RegExp(`${READ_MORE_LABELS.join('|')}|[…→»]|\\.{3}`, 'i');
const ENDING_LENGTH = 500;
/** Unlike a file's name, a phrase has a space or final punctuation. */
const PHRASE_PATTERN = /\s|[.!?。！？]$/;

/** A comic is one picture, whose hover text is part of it. A photo's `title` is only a label. */
function addComicCaption(blocks: Block[], articleTitle: string): Block[] {
  const [image, ...otherImages] = listImages(blocks);
  const title = image?.title;
  if (!title || otherImages.length > 0 || title === articleTitle || !PHRASE_PATTERN.test(title)) {
    return blocks;
  }
  return blocks.map((block) =>
    block.type === 'image'
      ? { ...block, image: applyDefaultCaption(block.image, createPlainText(title)) }
      : block,
  );
}

/** Parses the HTML of a feed's item, and does to it what the server's extraction does to a page. */
export function parseFeedText({ content, title, url }: FeedItem): FeedText {
  const document = parseDocument(restoreMarkup(content.excerptHtml));
  markNotes(document);
  const body = removeFooter(convertToBlocks(document, url), url);
  const blocks = gatherRelatedLinks(body.blocks);
  const bodyText = getBodyText(blocks);
  const isLong = countWords(bodyText) > MAX_EXCERPT_WORD_COUNT;
  const isTruncated = body.hasReadMoreLink || ELLIPSIS_PATTERN.test(bodyText);
  return {
    blocks: isLong ? blocks : addComicCaption(blocks, title),
    bodyText,
    isTruncated,
    isComplete: isLong && !isTruncated,
  };
}

/**
 * Whether `item` is truncated although `plainText` is too long for an excerpt. It runs on every stored
 * article, so it parses only the few that may be.
 */
export function isLongTruncatedText(item: FeedItem, plainText: string): boolean {
  return (
    TRUNCATION_HINT_PATTERN.test(plainText.slice(-ENDING_LENGTH)) &&
    countWords(plainText) > MAX_EXCERPT_WORD_COUNT &&
    parseFeedText(item).isTruncated
  );
}
