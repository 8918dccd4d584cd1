import { decodeHTML } from 'entities';

// prettier-ignore
const INLINE_TAGS = new Set([
  'a', 'abbr', 'b', 'cite', 'code', 'del', 'em', 'font', 'i', 'ins', 'mark', 'q', 's', 'small',
  'span', 'strong', 'sub', 'sup', 'time', 'u', 'wbr',
]);

// Each pattern also matches if its construct is unterminated, which keeps the time linear.
const COMMENT_PATTERN = /<!--(?:-?>|[^]*?(?:-->|$))/;
/** The lookahead omits a self-closed tag, which SVG and XHTML allow. */
const NON_TEXT_ELEMENT_PATTERN = /<(script|style|template)(?![^>]*\/>)[\s>][^]*?(?:<\/\1[^>]*>?|$)/;
const DECLARATION_PATTERN = /<[!?][^>]*>?/;
/** The bound on the attribute count keeps the regex engine's backtracking stack small. */
const TAG_PATTERN = /<\/?([a-z][^\s/>]*)(?:[^>=]*=\s*(?:"[^"]*"|'[^']*')?){0,100}[^>]*>?/;

const MARKUP_PATTERN = new RegExp(
  [COMMENT_PATTERN, NON_TEXT_ELEMENT_PATTERN, DECLARATION_PATTERN, TAG_PATTERN]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

/**
 * Returns the visible text of `html` on one line, with entities decoded. It is not a sanitizer.
 * It runs on every stored article, and an interpreted HTML parser takes several times as long.
 */
export function convertHtmlToText(html: string): string {
  const text = html.replace(MARKUP_PATTERN, (_markup, _nonTextTagName, tagName?: string) =>
    tagName && !INLINE_TAGS.has(tagName.toLowerCase()) ? ' ' : '',
  );
  // On Hermes, one pattern with both alternatives takes twice as long as these two.
  return decodeHTML(text)
    .replace(/[^\S ]/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}
