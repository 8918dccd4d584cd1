import type { Block } from '../../../articles/blocks';
import { getPatterns } from '../lexicons/getPatterns';
import { isHeading, type SpokenParagraph } from '../paragraphs';
import { buildNameMatcher } from './buildNameMatcher';
import { isEntryHeading } from './findPromotionalSections';
import type { Publisher } from './signals';

export interface Story {
  title: string;
  language: string;
  /** That of the publisher's site. */
  host: string;
  blocks: Block[];
}

/** Fewer mentions of the publisher are incidental, however short the story is. */
const MIN_MENTION_COUNT = 4;
/** Of the paragraphs, those that name the publisher. */
const MIN_SUBJECT_FRACTION = 0.5;
const MAX_INCIDENTAL_FRACTION = 0.2;

/** `mentions` are the `paragraphs` that name the publisher. */
export function describePublisher(
  paragraphs: SpokenParagraph[],
  { title, language, host }: Story,
): { publisher: Publisher; mentions: Set<SpokenParagraph> } {
  const hasName = buildNameMatcher(host, paragraphs.map(({ block }) => block.text).join('\n'));
  const mentions = paragraphs.filter(({ block }) => hasName(block.text));
  const mentionFraction =
    mentions.length >= MIN_MENTION_COUNT ? mentions.length / paragraphs.length : 0;
  const isSubject = hasName(title) || mentionFraction > MIN_SUBJECT_FRACTION;
  const isEntry = mentions.some(({ block }) => isHeading(block) && isEntryHeading(block.text));
  const isIncidental = !isSubject && !isEntry && mentionFraction <= MAX_INCIDENTAL_FRACTION;
  return {
    publisher: { host, hasName, isSubject, isIncidental, patterns: getPatterns(language) },
    mentions: new Set(mentions),
  };
}
