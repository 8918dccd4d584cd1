import { Parser } from 'htmlparser2';

const NON_TEXT_TAGS = new Set(['script', 'style', 'template']);
// prettier-ignore
const INLINE_TAGS = new Set([
  'a', 'abbr', 'b', 'cite', 'code', 'del', 'em', 'font', 'i', 'ins', 'mark', 'q', 's', 'small',
  'span', 'strong', 'sub', 'sup', 'time', 'u', 'wbr',
]);

/** Returns the visible text of `html` on one line, with entities decoded. */
export function convertHtmlToText(html: string): string {
  let text = '';
  let nonTextDepth = 0;
  const parser = new Parser({
    onopentagname(tagName) {
      if (NON_TEXT_TAGS.has(tagName)) nonTextDepth += 1;
      if (!INLINE_TAGS.has(tagName)) text += ' ';
    },
    onclosetag(tagName) {
      if (NON_TEXT_TAGS.has(tagName)) nonTextDepth -= 1;
      if (!INLINE_TAGS.has(tagName)) text += ' ';
    },
    ontext(fragment) {
      if (nonTextDepth === 0) text += fragment;
    },
  });
  parser.end(html);
  return text.replace(/\s+/g, ' ').trim();
}
