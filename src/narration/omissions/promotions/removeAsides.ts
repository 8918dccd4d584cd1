import type { Sentence } from '../../listSentences';
import { normalizeText } from '../lexicons/getPatterns';
import type { Candidate } from './candidate';

/** Words in parentheses, or a last clause after a dash or a semicolon. */
const ASIDE_PATTERN = / \([^()]{1,100}\)|(?<=\w) ?[—–;][^—–;]{1,100}(?=[.!]$)/g;
/** Says what kind of link precedes it. */
const LINK_NOTE_PATTERN =
  /^ \((?:[^()]{0,25}\b(?:affiliate|referral|paid|gift) links?|pdf|paywall(?:ed)?|sub(?:scription)? req\w*|anzeige|werbung)\)$/i;
/** The text of a link that names nothing. */
const LINK_LABEL_PATTERN = /^ \((?:link|source|quelle|like this|[^()]{0,20}\b(?:here|hier))\)$/i;

/** Removes "(see our guide)" and "– read the review" from a sentence that says more. */
export function removeAsides({ sentence, patterns, links }: Candidate): Sentence {
  if (links.length === 0) return sentence;
  const isPointer = (aside: string): boolean =>
    links.some(({ title }) => aside.includes(title)) &&
    (LINK_LABEL_PATTERN.test(aside) || normalizeText(aside).search(patterns.pointers) === 0);
  const text = sentence.text.replace(ASIDE_PATTERN, (aside) =>
    LINK_NOTE_PATTERN.test(aside) || isPointer(aside) ? '' : aside,
  );
  return { ...sentence, text };
}
