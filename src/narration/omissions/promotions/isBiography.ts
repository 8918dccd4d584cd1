import { normalizeText } from '../lexicons/getPatterns';
import { isItalic } from '../paragraphs';
import type { Sentences } from './candidate';

/** In paragraphs. The bound keeps the time linear. */
const MAX_END_DISTANCE = 10;
/** Two to four words of a name, with its title and degrees, as in "Dr. Ada van Marsh, PhD, ". */
const NAME_PATTERN =
  /^(?!The |An? )(?:(?:Dr|Prof)\.? ){0,2}(?:(?:[A-ZÀ-Þ][^\s,]*|van|von|der?) ){1,3}([A-ZÀ-Þ][^\s,]+)(?:(?:, [A-Z][A-Za-z.]{1,6})+,| \([^()]{1,40}\))? /;
/** In italics, the present tense is enough: "is", "teaches", "schreibt". */
const PRESENT_TENSE_PATTERN = /^(?!was )(?:[a-z]+s|ist|est|schreibt|è|é) /;

/** Whether `paragraphs[index]` closes the story and introduces a person who has no part in it. */
export function isBiography([first]: Sentences, index: number, paragraphs: Sentences[]): boolean {
  const { position, block, patterns } = first;
  if (index < paragraphs.length - MAX_END_DISTANCE) return false;
  if (position !== 'closing' || block.containers.length > 0) return false;
  const [name, surname] = NAME_PATTERN.exec(block.text) ?? [];
  if (!name || !surname) return false;
  const predicate = normalizeText(block.text.slice(name.length));
  return (
    (patterns.biographies.test(predicate) ||
      (isItalic(block) && PRESENT_TENSE_PATTERN.test(predicate))) &&
    paragraphs.findIndex(([other]) => other.block.text.includes(surname)) === index
  );
}
