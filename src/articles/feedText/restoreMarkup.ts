import { decodeHTML } from 'entities';

const TAG_PATTERN = /<[a-z/]/i;
/** An opening tag alone may be one that the text discusses. */
const ESCAPED_ELEMENT_PATTERN = /&lt;\/(?:p|a|div)&gt;/;
const BLANK_LINE_PATTERN = /\n[ \t\r]*\n/g;
/** A line that is too short or too long to have been wrapped, before one that starts anew. */
const LINE_END_PATTERN =
  /\n(?<=(?:^|\n)[ \t]*\S.{0,39}\r?\n|\S.{129}\r?\n)(?=[ \t]*[\p{Lu}\d*•-])/gu;

/** Gives markup to a text that has none, because it was escaped twice or is plain lines. */
export function restoreMarkup(html: string): string {
  if (TAG_PATTERN.test(html)) return html;
  if (ESCAPED_ELEMENT_PATTERN.test(html)) return decodeHTML(html);
  return html.replace(BLANK_LINE_PATTERN, '<p>\n').replace(LINE_END_PATTERN, '<br>');
}
