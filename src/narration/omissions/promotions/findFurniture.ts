import { takeRightWhile } from 'es-toolkit/array';
import type { Block } from '../../../articles/blocks';
import { completesSentence, MAX_NAME_COUNT } from '../completesSentence';
import { isStoryLine } from '../findFragments';
import { getQuoteId, isHeading, isInList, isLink, LEAD_IN_PATTERN } from '../paragraphs';
import {
  type Candidate,
  hasContactDetails,
  hasLink,
  hasPhrase,
  isClosing,
  isDigression,
  isQuestion,
  isSetApart,
  linksToPublisher,
  measureLength,
  namesPublisher,
  requireAll,
  requireAny,
  type Sentences,
} from './signals';

interface Surroundings {
  followsOmission: boolean;
  precedesOmission: boolean;
  /** Whether the paragraph before is several sentences long, as opposed to a heading or a verse. */
  followsProse: boolean;
}

const MAX_FURNITURE_LENGTH = 260;
const MAX_LABEL_LENGTH = 70;
const MAX_SLOGAN_LENGTH = 45;
const MIN_PROSE_LENGTH = 150;
const MIN_EVIDENCE_COUNT = 3;
/** The text before one of these introduces it. */
const CONTENT_BLOCK_TYPES: Block['type'][] = ['table', 'code', 'media', 'gallery'];
/** Words alone, with no number and no punctuation. */
const LABEL_PATTERN = /^[a-zß-ÿ -]+$/;

const namesOwnBrand = requireAll(namesPublisher, isDigression);
const isRequest = requireAny(hasPhrase('requests'), hasPhrase('pointers'));
const isPrompt = requireAll(isQuestion, requireAny(hasPhrase('reader'), hasPhrase('headings')));

/**
 * Finds what follows the story's last paragraph. It goes backwards from the end, past the `omitted`
 * sentences, and stops at the first paragraph that reads as the story.
 */
export function findFurniture(
  paragraphs: Sentences[],
  omitted: ReadonlySet<Candidate>,
  blocks: Block[],
): Candidate[] {
  // A story without prose, such as a poem or a reading list, consists of short lines.
  if (!paragraphs.some(([{ block }]) => block.text.length >= MIN_PROSE_LENGTH)) return [];
  const isSpoken = (candidate: Candidate): boolean => !omitted.has(candidate);
  const furniture: Candidate[] = [];
  for (const [index, paragraph] of [...paragraphs.entries()].reverse()) {
    const sentences = paragraph.filter(isSpoken);
    const [first] = sentences;
    if (!first) continue;
    const { block } = first;
    const { blockIndex } = first.sentence;
    const nextBlocks = blocks.slice(blockIndex + 1, blockIndex + 3);
    if (nextBlocks.some(({ type }) => CONTENT_BLOCK_TYPES.includes(type))) break;
    if (block.tag !== 'p') continue;
    if (isInList(block) && endsAuthorList(paragraphs, index)) break;

    const previous = paragraphs[index - 1]?.findLast(isSpoken);
    const surroundings = {
      followsOmission:
        blocks[blockIndex - 1]?.type === 'text' && previous?.sentence.blockIndex !== blockIndex - 1,
      precedesOmission: nextBlocks[0]?.type === 'text' || sentences.length < paragraph.length,
      followsProse: (previous?.block.text.length ?? 0) >= MIN_PROSE_LENGTH,
    };
    if (!isFurniture(sentences, previous, surroundings)) break;
    furniture.push(...sentences);
  }
  return furniture;
}

function endsAuthorList(paragraphs: Sentences[], index: number): boolean {
  const lines = paragraphs
    .slice(Math.max(0, index - MAX_NAME_COUNT), index + 1)
    .map(([first]) => first);
  const items = takeRightWhile(lines, ({ block }) => isInList(block));
  return completesSentence(items, lines.at(-items.length - 1));
}

function isFurniture(
  sentences: Candidate[],
  previous: Candidate | undefined,
  surroundings: Surroundings,
): boolean {
  const [first] = sentences;
  if (!first || getQuoteId(first.block) !== undefined) return false;
  if (isLink(first.block) && linksToPublisher(first) && !first.text.endsWith('.')) return true;
  const isAnswer =
    previous !== undefined &&
    !isHeading(previous.block) &&
    (isQuestion(previous) || isLeadIn(previous));
  return (
    isClosing(first) &&
    !isAnswer &&
    !isInList(first.block) &&
    measureLength(sentences) <= MAX_FURNITURE_LENGTH &&
    !sentences.some(hasPhrase('exemptions')) &&
    (isStrayLine(sentences, surroundings) || isAboutPage(sentences, surroundings))
  );
}

function isLeadIn({ text }: Candidate): boolean {
  return LEAD_IN_PATTERN.test(text);
}

/** A prompt to comment, a name or a slogan. */
function isStrayLine(sentences: Candidate[], surroundings: Surroundings): boolean {
  const { followsOmission, precedesOmission, followsProse } = surroundings;
  const isEmphasized = sentences.some(isSetApart);
  if (sentences.some(isPrompt) && sentences.every(requireAny(isQuestion, isLeadIn))) {
    return (
      isEmphasized ||
      followsOmission ||
      precedesOmission ||
      sentences.some(requireAny(isLeadIn, hasPhrase('headings')))
    );
  }
  return sentences.every(({ text, block }) =>
    LABEL_PATTERN.test(text)
      ? block.text.length <= MAX_LABEL_LENGTH &&
        (precedesOmission || followsProse) &&
        !isStoryLine(block.text)
      : block.text.length <= MAX_SLOGAN_LENGTH && precedesOmission && isEmphasized,
  );
}

/** A story has each of the circumstances too, so one of the subjects is required. */
function isAboutPage(sentences: Candidate[], surroundings: Surroundings): boolean {
  const addressesReader = sentences.some(hasPhrase('reader'));
  const speaksAsPublisher = sentences.some(hasPhrase('publisher'));
  const subjects = [
    sentences.some(hasPhrase('pageReferences')),
    sentences.some(namesOwnBrand) &&
      (addressesReader || speaksAsPublisher || sentences.some(hasContactDetails)),
    sentences.some(requireAll(hasLink, isRequest)),
    sentences.some(hasContactDetails) && speaksAsPublisher,
  ];
  const circumstances = [
    surroundings.followsOmission,
    surroundings.precedesOmission,
    addressesReader && speaksAsPublisher,
    sentences.some(isSetApart),
    sentences.some(linksToPublisher),
    sentences.some(hasPhrase('products')),
    sentences.some((candidate) => !hasLink(candidate) && isRequest(candidate)),
  ];
  return (
    subjects.includes(true) &&
    [...subjects, ...circumstances].filter(Boolean).length >= MIN_EVIDENCE_COUNT
  );
}
