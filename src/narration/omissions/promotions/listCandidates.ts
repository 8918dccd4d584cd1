import { listLinks } from '../../../articles/blocks';
import { getPatterns, normalizeText } from '../lexicons/getPatterns';
import { isHeading, type SpokenParagraph } from '../paragraphs';
import { buildNameMatcher } from './buildNameMatcher';
import { isEntryHeading } from './findPromotionalSections';
import { isPromotion } from './isPromotion';
import type { Candidate, Publisher } from './signals';

export interface Story {
  title: string;
  language: string;
  /** That of the publisher's site. */
  host: string;
}

const OPENING_PARAGRAPH_COUNT = 3;
const CLOSING_PARAGRAPH_COUNT = 3;
/** Of the paragraphs, those that name the publisher. */
const MIN_SUBJECT_FRACTION = 0.5;
const MAX_INCIDENTAL_FRACTION = 0.2;
/** What a sentence quotes or adds in parentheses is no evidence against the rest of it. */
const INSERTION_PATTERN = / \([^()]{1,200}\)| “[^“”]{30,300}”/g;

/** Lists the sentences of `paragraphs`, each with its position in the story. */
export function listCandidates(paragraphs: SpokenParagraph[], story: Story): Candidate[] {
  const publisher = describePublisher(paragraphs, story);
  const candidatesByParagraph: Candidate[][] = [];
  // Promotions and an appendix follow the story's last paragraphs, and so are not counted among them.
  let followingCount = 0;
  for (const [index, { block, sentences }] of [...paragraphs.entries()].reverse()) {
    const position = choosePosition(index, followingCount);
    const links = listLinks(block);
    const candidates = sentences.map((sentence) => ({
      sentence,
      text: normalizeText(sentence.text.replace(INSERTION_PATTERN, '')),
      block,
      links: links.filter(
        (link) => link.startOffset < sentence.endOffset && link.endOffset > sentence.startOffset,
      ),
      position,
      bordersPromotion: false,
      publisher,
    }));
    candidatesByParagraph.push(candidates);

    if (isHeading(block) && publisher.patterns.appendices.test(normalizeText(block.text))) {
      followingCount = 0;
    } else if (position !== 'closing' || !candidates.some(isPromotion)) followingCount += 1;
  }
  return candidatesByParagraph.reverse().flat();
}

function choosePosition(precedingCount: number, followingCount: number): Candidate['position'] {
  if (precedingCount < OPENING_PARAGRAPH_COUNT) return 'opening';
  return followingCount < CLOSING_PARAGRAPH_COUNT ? 'closing' : 'body';
}

function describePublisher(
  paragraphs: SpokenParagraph[],
  { title, language, host }: Story,
): Publisher {
  const hasName = buildNameMatcher(host, paragraphs.map(({ block }) => block.text).join('\n'));
  const mentions = paragraphs.filter(({ block }) => hasName(block.text));
  const mentionFraction =
    mentions.length > CLOSING_PARAGRAPH_COUNT ? mentions.length / paragraphs.length : 0;
  const isSubject = hasName(title) || mentionFraction > MIN_SUBJECT_FRACTION;
  const isEntry = mentions.some(({ block }) => isHeading(block) && isEntryHeading(block.text));
  return {
    host,
    hasName: mentions.length > 0 ? hasName : () => false,
    isSubject,
    isIncidental: !isSubject && !isEntry && mentionFraction <= MAX_INCIDENTAL_FRACTION,
    patterns: getPatterns(language),
  };
}
