import { listLinks } from '../../../articles/blocks';
import { getPatterns, normalizeText } from '../lexicons/getPatterns';
import { isEmphasized, isHeading, type SpokenParagraph } from '../paragraphs';
import { type Candidate, hasPhrase, type Sentences } from './candidate';
import { describePublisher, type Story } from './describePublisher';
import { isPromotion, isSelfPraise } from './isPromotion';

const OPENING_PARAGRAPH_COUNT = 3;
const CLOSING_PARAGRAPH_COUNT = 3;
/** What a sentence quotes or adds in parentheses is no evidence against the rest of it. */
const INSERTION_PATTERN = / \([^()]{1,200}\)| “[^“”]{1,300}”/g;
/** A bracket, an asterisk or an arrow. */
const NOTE_START_PATTERN = /^(?:[([*>→⇒►▶➤➔➜➡]|👉)/;

/** Lists the sentences of each of `paragraphs`, with their positions in the story. */
export function listCandidates(paragraphs: SpokenParagraph[], story: Story): Sentences[] {
  const publisher = describePublisher(paragraphs, story);
  const patterns = getPatterns(story.language);
  const candidatesByParagraph: Sentences[] = [];
  // Promotions and an appendix follow the story's last paragraphs, and so are not counted among them.
  let followingCount = 0;
  let precedesPitch = false;
  for (const [index, { block, sentences }] of [...paragraphs.entries()].reverse()) {
    const position = choosePosition(index, followingCount);
    const blockLinks = listLinks(block);
    const hasName = !publisher.isSubject && publisher.hasName(block.text);
    const isSetApart =
      block.tag === 'p' && (isEmphasized(block) || NOTE_START_PATTERN.test(block.text));
    const candidates = sentences.map((sentence): Candidate => {
      const { text, startOffset, endOffset } = sentence;
      const writtenText = block.text.slice(startOffset, endOffset);
      const links = blockLinks.filter(
        (link) => link.startOffset < endOffset && link.endOffset > startOffset,
      );
      return {
        sentence,
        text: normalizeText(text.replace(INSERTION_PATTERN, '')),
        block,
        links,
        position,
        isSetApart,
        linksToPublisher: story.host !== '' && links.some(({ url }) => url.includes(story.host)),
        namesPublisher: hasName && publisher.hasName(writtenText),
        isPublisherSubject: publisher.isSubject,
        hasPublisherAddress: story.host !== '' && writtenText.includes(`@${story.host}`),
        precedesPitch,
        patterns,
        matchByKind: {},
      };
    });
    candidatesByParagraph.push(candidates as Sentences);

    const promotions = position === 'closing' ? candidates.filter(isPromotion) : [];
    precedesPitch ||= promotions.some((other) => other.namesPublisher && isSelfPraise(other));
    if (isHeading(block) && candidates.some((candidate) => hasPhrase(candidate, 'appendices'))) {
      followingCount = 0;
    } else if (promotions.length === 0) {
      followingCount += 1;
    }
  }
  return candidatesByParagraph.reverse();
}

function choosePosition(precedingCount: number, followingCount: number): Candidate['position'] {
  if (precedingCount < OPENING_PARAGRAPH_COUNT) return 'opening';
  return followingCount < CLOSING_PARAGRAPH_COUNT ? 'closing' : 'body';
}
