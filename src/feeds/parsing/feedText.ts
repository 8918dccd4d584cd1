import { decodeHTMLStrict, escapeText } from 'entities';
import { convertHtmlToText } from '../../utils/convertHtmlToText';
import { MAX_HTML_LENGTH, MAX_TEXT_LENGTH } from '../limits';

/** A closing or void tag. An opening tag alone may be text, as in "Vec<T>". */
const MARKUP_PATTERN = /<\/[a-z][a-z\d]*>|<(?:br|img)[\s/>]/i;
/** A line break between a long line without final punctuation and a word in lower case. */
const WRAP_PATTERN = /\r?\n(?<=\S.{48}[\p{L},)]\r?\n)[ \t]*(?=\p{Ll}[\p{Ll}'’-]*[.,]?(?:\s|$))/gu;

/** Converts a title or name, which publishers send as text or as HTML, to one line of text. */
export function convertToPlainText(value: string | null | undefined): string | null {
  if (!value) return null;
  const source = value.slice(0, MAX_TEXT_LENGTH);
  const text = MARKUP_PATTERN.test(source) ? convertHtmlToText(source) : decodeHTMLStrict(source);
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;
}

/** Makes a paragraph of each line of `text`, except where a sentence was wrapped. */
export function convertTextToHtml(text: string | undefined): string | undefined {
  return text
    ?.slice(0, MAX_HTML_LENGTH)
    .replace(WRAP_PATTERN, ' ')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => `<p>${escapeText(line.trim())}</p>`)
    .join('');
}

/** For a field that is specified as text, but that publishers also fill with HTML. */
export function convertToHtml(value: string | undefined): string | undefined {
  return value && MARKUP_PATTERN.test(value) ? value : convertTextToHtml(value);
}
