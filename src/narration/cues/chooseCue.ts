import { sumBy } from 'es-toolkit/math';
import type { Block } from '../../articles/blocks';
import type { SpokenBlock } from '../addCues';
import { describeSkippedBlocks, hasCue, listContentKinds } from '../describeSkippedBlocks';
import { isHeading } from '../omissions/paragraphs';
import type { Sound } from '../phrases/buildPhrase';
import { findExpectation, type Gap } from './findExpectation';

/** A cue that a story has had this often is repeated only where the text calls for it. */
const MAX_CUE_REPETITION_COUNT = 3;
/** A story with no more text than this only accompanies the video, recording or comic in it. */
const MAX_DESCRIPTION_LENGTH = 600;
const SUBJECT_KINDS = new Set(['video', 'audio', 'comic']);
/** The heading of one entry in a ranking. */
const ENTRY_HEADING_PATTERN = /^(?:number )?\d\d?[.):] /;

/** Returns the block that the story is about, if its text is only a description of one. */
export function findSubject(
  spokenBlocks: SpokenBlock[],
  blocks: Block[],
  isVideoDescription: boolean,
): Block | undefined {
  const length = sumBy(spokenBlocks, ({ sentences }) =>
    sumBy(sentences, ({ text }) => text.length),
  );
  if (length > MAX_DESCRIPTION_LENGTH && !isVideoDescription) return undefined;
  return blocks.find((block) => listContentKinds(block).some((kind) => SUBJECT_KINDS.has(kind)));
}

/** Returns a function that gives the cue, if any, for each gap of one story in turn. */
export function createCueChooser(
  subject: Block | undefined,
  language: string,
): (gap: Gap) => Sound | null {
  const cueCounts = new Map<string, number>();

  return (gap) => {
    const { skippedBlocks } = gap;
    if (subject && skippedBlocks.includes(subject)) {
      // A feed can give the same video as an enclosure and as a player.
      const otherBlocks = skippedBlocks.filter(({ type }) => type !== subject.type);
      return describeSkippedBlocks([subject, ...otherBlocks], language, {});
    }
    if (!skippedBlocks.some((block) => hasCue(block, true))) return null;
    const expectation = findExpectation(gap, language);
    const namedBlocks = expectation ? skippedBlocks : listNotableBlocks(gap);
    const cue = describeSkippedBlocks(namedBlocks, language, expectation);
    if (!cue) return null;

    const cueCount = cueCounts.get(cue.text) ?? 0;
    cueCounts.set(cue.text, cueCount + 1);
    // The prose around code explains it, in words that no pattern could list.
    if (expectation || namedBlocks.some(isCodeBlock)) return cue;
    // A tone means nothing unless the text explains it.
    return !cue.tone && cueCount < MAX_CUE_REPETITION_COUNT ? cue : null;
  };
}

function isCodeBlock(block: Block): boolean {
  return listContentKinds(block).includes('code');
}

/** Lists the blocks of `gap` that may be named although the text does not mention them. */
function listNotableBlocks({ previous, skippedBlocks, next }: Gap): Block[] {
  // A cue ends a story only if it completes the last sentence.
  if (!next) {
    const isUnfinished = /[a-z]$/.test(previous?.sentences.at(-1)?.text ?? '');
    return isUnfinished ? skippedBlocks.slice(0, 1).filter(isCodeBlock) : [];
  }
  // A story may comment on a post above it. A player or a table there only repeats or sums it up.
  if (!previous) return skippedBlocks.filter((block) => block.type === 'media' && block.post.text);
  // A table that opens an entry of a ranking is a box of facts beside its prose.
  const opensSection = previous.block.type === 'text' && isHeading(previous.block);
  return opensSection && ENTRY_HEADING_PATTERN.test(previous.sentences[0]?.text ?? '')
    ? skippedBlocks.filter(({ type }) => type !== 'table')
    : skippedBlocks;
}
