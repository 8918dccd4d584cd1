import { ATTRIBUTION_LINES, READ_MORE_LABELS } from '../articles/feedText/footerPhrases';
import type { ArticleOpening } from '../database/repositories/articleRepository';
import { isBoilerplateLine, removeBoilerplate } from '../narration/omissions/matchBoilerplate';
import { convertHtmlToText } from '../utils/convertHtmlToText';
import { truncateText } from '../utils/truncateText';

const MIN_LENGTH = 20;
const MAX_LENGTH = 280;

const NON_PROSE_PATTERN = /<(figure|figcaption|h[1-6]|pre|script|style)[\s>][^]*?(?:<\/\1>|$)/gi;
const COMMENT_PATTERN = /<!--[^]*?(?:-->|$)/g;
const PARAGRAPH_END_PATTERN = /<\/(?:p|div|li|td)>|(?:<br ?\/?>\s*){2}/i;
const FOOTER_PATTERN = new RegExp(
  `\\b(?:${ATTRIBUTION_LINES.join('|')}|(?:${READ_MORE_LABELS.join('|')})[\\s.…»›→]*)$`,
  'i',
);
/** An address with its label, as aggregators and video descriptions have: "Support us: https://…". */
const LABELLED_URL_PATTERN = /^.{0,80}https?:\/\/\S+$/;

/** Joins the first paragraphs of `html`, without the boilerplate that the voice omits too. */
function extractOpeningText(html: string): string {
  const proseHtml = html.replace(COMMENT_PATTERN, '').replace(NON_PROSE_PATTERN, ' ');
  let text = '';
  for (const paragraphHtml of proseHtml.split(PARAGRAPH_END_PATTERN)) {
    const paragraph = convertHtmlToText(paragraphHtml);
    if (isBoilerplateLine(paragraph) || LABELLED_URL_PATTERN.test(paragraph)) continue;
    text = `${text} ${removeBoilerplate(paragraph)}`.trim();
    if (text.length > MAX_LENGTH) break;
  }
  return text.replace(FOOTER_PATTERN, '').trim();
}

/** Returns the plain text that a list shows under `title`, or null if it would add nothing. */
export function buildListExcerpt(
  title: string,
  { subtitle, html }: Omit<ArticleOpening, 'articleId'>,
): string | null {
  const text = subtitle ?? extractOpeningText(html);
  // The title of an untitled item is the start of its text.
  const repeatsTitle = text.startsWith(title.replace(/…$/, '')) && text.length < 2 * title.length;
  return text.length < MIN_LENGTH || repeatsTitle ? null : truncateText(text, MAX_LENGTH);
}
