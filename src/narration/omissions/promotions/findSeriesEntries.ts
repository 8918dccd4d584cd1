import { takeWhile } from 'es-toolkit/array';
import { getItemNumber, isHeading } from '../paragraphs';
import { type Candidate, isQuestion, type Sentences } from './signals';

/** The bound keeps the time linear. */
const MAX_ENTRY_PARAGRAPH_COUNT = 20;

/**
 * Finds the `omitted` sentences without which a numbered series would have a gap. A listener takes
 * a missing number for lost text, so an entry is spoken even if it is a promotion.
 */
export function findSeriesEntries(
  paragraphs: Sentences[],
  omitted: ReadonlySet<Candidate>,
): Candidate[] {
  const entries = paragraphs.flatMap((sentences, index) => {
    const [{ block }] = sentences;
    const number = getItemNumber(block.listMarker ?? block.text);
    if (number === undefined) return [];
    const following = paragraphs.slice(index + 1, index + 1 + MAX_ENTRY_PARAGRAPH_COUNT);
    const body = isHeading(block)
      ? takeWhile(following, ([other]) => !isHeading(other.block) || other.block.tag > block.tag)
      : [];
    const content = body[0] ? body.flat() : sentences;
    const isSpoken = content.some((candidate) => !omitted.has(candidate));
    return { number, isSpoken, sentences: [...sentences, ...(body[0] ?? [])] };
  });
  return entries.flatMap(({ number, isSpoken, sentences }, index) => {
    const [previous, next] = [entries[index - 1], entries[index + 1]];
    const leavesGap = next?.isSpoken && next.number === number + 1;
    // A title counts its tips, but not its frequent questions.
    const endsSeries =
      previous?.isSpoken &&
      previous.number === number - 1 &&
      sentences.some(({ block }) => isHeading(block)) &&
      !sentences.some(isQuestion);
    return !isSpoken && (leavesGap || endsSeries) ? sentences : [];
  });
}
