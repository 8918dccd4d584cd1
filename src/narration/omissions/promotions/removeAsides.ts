import { countBy } from 'es-toolkit/array';
import type { Sentence } from '../../listSentences';
import { normalizeText } from '../lexicons/getPatterns';
import { isCallToAction } from '../matchBoilerplate';
import {
  type Candidate,
  DEICTIC_LINK_PATTERN,
  endsParagraph,
  hasLink,
  startsParagraph,
} from './signals';

const ASIDE_PATTERN = / \([^()]{1,200}\)|(?<=\w) ?[—–;][^—–;]{1,200}(?=[.!]$)/g;
const LABEL_PATTERN = /^[^\d:]{1,20}:$/;
/** Says what kind of link precedes it, or is the link itself. */
const LINK_NOTE_PATTERN =
  /^ ?\((?:[^()]{0,25}\b(?:affiliate|referral|paid|gift) links?|link\b[^()]{0,30}|source|quelle|pdf\b[^()]{0,20}|paywall(?:ed)?|sub(?:scription)?\.? req\w*\.?|like this|this one[^()]{0,20}|archived?|screenshot|anzeige|werbung)\)$/i;
/** A label that follows a value, as "Where to buy:" follows a price. */
const FINAL_LABEL_PATTERN = /(?<=\d) [A-Z][^\d:]{1,20}:$/;
const MIN_RECURRENCE_COUNT = 4;

/** Lists, in parentheses, the texts that many links have, such as "(Review)" after each item. */
export function listRecurringAsides(candidates: Candidate[]): Set<string> {
  const titles = candidates.flatMap(({ links }) => links).map(({ title }) => `(${title})`);
  const countByTitle = countBy(titles, (title) => title);
  return new Set(titles.filter((title) => (countByTitle[title] ?? 0) >= MIN_RECURRENCE_COUNT));
}

/** Removes "(see our guide)", "– read the review" and buttons from a sentence that says more. */
export function removeAsides(candidate: Candidate, recurringAsides: Set<string>): Sentence {
  const { sentence, publisher, links } = candidate;
  if (!hasLink(candidate)) return sentence;
  if (recurringAsides.has(sentence.text) || LINK_NOTE_PATTERN.test(sentence.text)) {
    return { ...sentence, text: '' };
  }
  const isPointer = (aside: string): boolean =>
    LINK_NOTE_PATTERN.test(aside) ||
    (links.some(({ title }) => aside.includes(title)) &&
      (recurringAsides.has(aside.trim()) ||
        aside === ' (sources)' ||
        DEICTIC_LINK_PATTERN.test(aside) ||
        normalizeText(aside).search(publisher.patterns.pointers) === 0));
  const text = removeButtons(candidate).replace(ASIDE_PATTERN, (aside) =>
    isPointer(aside) ? '' : aside,
  );
  return { ...sentence, text };
}

/** A button is an unpunctuated link after a line break, a label, a price or a bracket. */
function removeButtons(candidate: Candidate): string {
  const { sentence, links } = candidate;
  const button = links.find(({ title }) => /^[A-Z]/.test(title) && isCallToAction(title));
  if (!button || !endsParagraph(candidate) || !/\w$/.test(sentence.text)) return sentence.text;
  const prose = sentence.text
    .split(button.title, 1)
    .join('')
    .trimEnd()
    .replace(FINAL_LABEL_PATTERN, '');
  const isOwnLine = prose === '' && !startsParagraph(candidate);
  if (isOwnLine || LABEL_PATTERN.test(prose)) return '';
  return /[\d),]$/.test(prose) ? prose : sentence.text;
}
