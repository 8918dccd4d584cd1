import { containsText } from '../../articles/fullText/textSimilarity';
import { convertHtmlToText } from '../../utils/convertHtmlToText';

const MAX_SUMMARY_HTML_LENGTH = 400;
const TRUNCATION_PATTERN = /…|\.{3}|<a\s/;

/** Returns an item's summary, unless it is an excerpt of its content or repeats its title. */
export function findSubtitle(
  summaryHtml: string | undefined,
  { title, bodyText }: { title: string; bodyText: string },
): string | null {
  if (!summaryHtml || summaryHtml.length > MAX_SUMMARY_HTML_LENGTH) return null;
  const summary = convertHtmlToText(summaryHtml);
  if (TRUNCATION_PATTERN.test(summary + summaryHtml)) return null;
  const opening = `${title} ${bodyText.slice(0, 2 * MAX_SUMMARY_HTML_LENGTH)}`;
  return opening.includes(summary) || containsText(opening, summary) ? null : summary;
}
