import { takeRightWhile } from 'es-toolkit/array';
import type { Segment } from './segments';

const MARK_PATTERN = /^(?:\[\^?\d{1,2}\]|[⁰¹²³⁴-⁹]{1,2}|\*{1,3}|†|‡)/;

/** Finds the final lines that start with a mark, such as "[1]" or "*", which the text refers to. */
export function findFootnotes(lines: Segment[]): Segment[] {
  const notes = takeRightWhile(lines, ({ text }) => MARK_PATTERN.test(text));
  const marks = notes.map(({ text }) => MARK_PATTERN.exec(text)?.[0] ?? '');
  const [firstMark] = marks;
  // The bullets of a list are all the same.
  if (!firstMark || new Set(marks).size < marks.length) return [];
  const isReferenced = lines
    .slice(0, -notes.length)
    // Asterisks that emphasize come in pairs.
    .some(({ text }) => !text.startsWith(firstMark) && text.split(firstMark).length === 2);
  return isReferenced ? notes : [];
}
