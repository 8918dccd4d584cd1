import { normalizeText } from '../lexicons/getPatterns';
import { getQuoteId } from '../paragraphs';
import type { Candidate } from './signals';

/** A name with its title and degrees, as in "Dr. Ada van Marsh, PhD, ". */
const NAME_PATTERN =
  /^(?:(?:Dr|Prof)\.? )*((?:(?:[A-ZÀ-Þ][^\s,]*|van|von|der?) ){0,3}[A-ZÀ-Þ][^\s,]+)(?:(?:, [A-Z][A-Za-z.]{1,6})+,| \([^()]{1,40}\))? /;
const MAX_CREDIT_LENGTH = 200;
/** In sentences. Each name is searched for in the whole story, so the bound keeps the time linear. */
const MAX_END_DISTANCE = 50;
const PERSONAL_PRONOUN_PATTERN = /\b(?:s?he|his|her|who|er|sie|il|elle|sus?|ele|ela|hij|zij)\b/i;
const PRONOUN_PATTERN =
  /^(?:s?he|his|her|they|it|this|that|there|here|the|an?|er|sie|es|das|il|elle|hij|zij|when s?he)\b/i;

/** Finds the paragraphs at either end of a story that introduce a person who has no part in it. */
export function findBiographies(candidates: Candidate[]): Candidate[] {
  if (candidates.every(({ position }) => position !== 'body')) return [];
  let previous: Candidate | undefined;
  return candidates.filter((candidate, index) => {
    const { block, position, sentence } = candidate;
    const continuesBiography =
      previous !== undefined &&
      (previous.block === block || (position === 'closing' && PRONOUN_PATTERN.test(sentence.text)));
    const startsParagraph = block !== candidates[index - 1]?.block;
    const isAtEdge =
      position === 'opening' ||
      (position === 'closing' && candidates.length - index <= MAX_END_DISTANCE);
    const name = isAtEdge && startsParagraph ? readSubject(candidate) : null;
    const isStranger =
      name !== null &&
      !isMentioned(
        name,
        position === 'closing'
          ? candidates.slice(0, index)
          : candidates.filter((other) => other.block !== block),
      );
    previous = continuesBiography || isStranger ? candidate : undefined;
    return previous !== undefined;
  });
}

/** Returns the name with which a biography starts, or null if the sentence is something else. */
function readSubject({ sentence, block, publisher }: Candidate): string | null {
  const [prefix, name] = NAME_PATTERN.exec(sentence.text) ?? [];
  if (!prefix || !name || PRONOUN_PATTERN.test(name) || getQuoteId(block) !== undefined) {
    return null;
  }
  // "Quaylock is a password manager" has the form of a biography too.
  const isCredit = name.includes(' ') && block.text.length <= MAX_CREDIT_LENGTH;
  if (!isCredit && !PERSONAL_PRONOUN_PATTERN.test(block.text)) return null;
  return publisher.patterns.biographies.test(normalizeText(sentence.text.slice(prefix.length)))
    ? name
    : null;
}

/** A line with no full stop, such as the name above a biography, is not part of the story. */
function isMentioned(name: string, candidates: Candidate[]): boolean {
  const surname = name.slice(name.lastIndexOf(' ') + 1);
  return candidates.some(
    ({ sentence, block }) => /[.!?]/.test(block.text) && sentence.text.includes(surname),
  );
}
