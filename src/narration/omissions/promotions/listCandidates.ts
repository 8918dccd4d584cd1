import { listLinks } from '../../../articles/blocks';
import type { Sentence } from '../../listSentences';
import { normalizeText } from '../lexicons/getPatterns';
import { isEmphasized, isHeading, type SpokenParagraph } from '../paragraphs';
import { describePublisher, type Story } from './describePublisher';
import { isPromotion } from './isPromotion';
import { type Candidate, hasPhrase, type Sentences } from './signals';

const OPENING_PARAGRAPH_COUNT = 3;
const CLOSING_PARAGRAPH_COUNT = 3;
const MIN_GAP_LENGTH = 10;
/** What a sentence quotes or adds in parentheses is no evidence against the rest of it. */
const INSERTION_PATTERN = / \([^()]{1,200}\)| “[^“”]{30,300}”/g;

/** Lists the sentences of `paragraphs`, each with its position in the story. */
export function listCandidates(paragraphs: SpokenParagraph[], story: Story): Sentences[] {
  const { publisher, mentions } = describePublisher(paragraphs, story);
  const candidatesByParagraph: Sentences[] = [];
  // Promotions and an appendix follow the story's last paragraphs, and so are not counted among them.
  let followingCount = 0;
  for (const [index, paragraph] of [...paragraphs.entries()].reverse()) {
    const { block, sentences } = paragraph;
    const position = choosePosition(index, followingCount);
    const links = listLinks(block);
    const isSetApart = block.tag === 'p' && (isEmphasized(block) || /^[([*]/.test(block.text));
    const buildCandidate = (sentence: Sentence): Candidate => ({
      sentence,
      text: normalizeText(sentence.text.replace(INSERTION_PATTERN, '')),
      block,
      links: links.filter(
        (link) => link.startOffset < sentence.endOffset && link.endOffset > sentence.startOffset,
      ),
      position,
      bordersPromotion: false,
      namesPublisher:
        mentions.has(paragraph) &&
        publisher.hasName(block.text.slice(sentence.startOffset, sentence.endOffset)),
      isSetApart,
      publisher,
      matchByKind: {},
    });

    // A request that an earlier step has removed is still evidence against its neighbours.
    const removedRequests = listGaps(paragraph)
      .map((gap) => ({
        ...buildCandidate(gap),
        sentence: { ...gap, text: '' },
        bordersPromotion: true,
      }))
      .filter(isPromotion);
    const candidates = [...sentences.map(buildCandidate), ...removedRequests].sort(
      (first, second) => first.sentence.startOffset - second.sentence.startOffset,
    );
    candidatesByParagraph.push(candidates as Sentences);

    if (isHeading(block) && candidates.some(hasPhrase('appendices'))) followingCount = 0;
    else if (position !== 'closing' || !candidates.some(isPromotion)) followingCount += 1;
  }
  return candidatesByParagraph.reverse();
}

/** Lists the parts of a paragraph that are in none of its sentences. */
function listGaps({ block, blockIndex, sentences }: SpokenParagraph): Sentence[] {
  const gaps: Sentence[] = [];
  for (let index = 0; index <= sentences.length; index += 1) {
    const startOffset = sentences[index - 1]?.endOffset ?? 0;
    const endOffset = sentences[index]?.startOffset ?? block.text.length;
    if (endOffset - startOffset < MIN_GAP_LENGTH) continue;
    const text = block.text.slice(startOffset, endOffset).trim();
    if (text) gaps.push({ blockIndex, startOffset, endOffset, text });
  }
  return gaps;
}

function choosePosition(precedingCount: number, followingCount: number): Candidate['position'] {
  if (precedingCount < OPENING_PARAGRAPH_COUNT) return 'opening';
  return followingCount < CLOSING_PARAGRAPH_COUNT ? 'closing' : 'body';
}
