import type { ArticleOpening } from '../database/repositories/articleRepository';
import { convertHtmlToText } from '../utils/convertHtmlToText';
import { truncateText } from '../utils/truncateText';
import { ATTRIBUTION_LINES, READ_MORE_LABELS } from './feedText/footerPhrases';

const MIN_LENGTH = 20;
const MAX_LENGTH = 280;

const NON_PROSE_PATTERN = /<(figure|figcaption|h[1-6]|pre)[\s>][^]*?(?:<\/\1>|$)/gi;
const FOOTER_PATTERN = new RegExp(
  `\\b(?:${ATTRIBUTION_LINES.join('|')}|(?:${READ_MORE_LABELS.join('|')})[\\s.…»›→]*)$`,
  'i',
);
/** An aggregator's item has only addresses and counts: "Article URL: https://…". */
const LEADING_URL_PATTERN = /^.{0,30}https?:\/\//;

/** Returns the plain text that a list shows under `title`, or null if it would add nothing. */
export function buildListExcerpt(
  title: string,
  { subtitle, html }: Omit<ArticleOpening, 'articleId'>,
): string | null {
  const text =
    subtitle ??
    convertHtmlToText(html.replace(NON_PROSE_PATTERN, ' ')).replace(FOOTER_PATTERN, '').trim();
  // The title of an untitled item is the start of its text.
  const repeatsTitle = text.startsWith(title.replace(/…$/, '')) && text.length < 2 * title.length;
  if (text.length < MIN_LENGTH || repeatsTitle || LEADING_URL_PATTERN.test(text)) return null;
  return truncateText(text, MAX_LENGTH);
}
