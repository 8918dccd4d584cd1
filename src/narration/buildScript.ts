import { dropRightWhile, sortBy } from 'es-toolkit/array';
import { type Block, createTextBlock } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { countWords } from '../utils/countWords';
import { addCues, LEAD_IN_PATTERN, type ScriptLine, type SpokenBlock } from './addCues';
import { listSentences } from './listSentences';
import { selectSpokenParagraphs } from './omissions/selectSpokenParagraphs';

export interface ScriptOptions {
  /** Whether cues name the skipped blocks and enclose long quotes. The default is true. */
  speaksCues?: boolean;
  /** Whether the text of an embedded post is read. The default is false. */
  readsPosts?: boolean;
  /** From `learnSource`. */
  boilerplateKeys?: ReadonlySet<string>;
}

/** A standfirst and a byline can precede the paragraph with the dateline. */
const OPENING_PARAGRAPH_COUNT = 4;
const MAX_LABEL_WORD_COUNT = 12;

/** Returns what the voice says for the body of `document`, in order. */
export function buildScript(
  document: ArticleDocument,
  language: string,
  { speaksCues = true, readsPosts = false, boilerplateKeys }: ScriptOptions,
): ScriptLine[] {
  const { blocks } = document;
  const paragraphs = selectSpokenParagraphs(document, boilerplateKeys).map(
    ({ block, blockIndex }, index): SpokenBlock => {
      const isOpening = index < OPENING_PARAGRAPH_COUNT;
      return {
        block,
        blockIndex,
        sentences: listSentences(block, { blockIndex, language, isOpening }),
      };
    },
  );
  const posts = readsPosts ? listPosts(blocks, language) : [];
  const spokenBlocks = removeEmptyEnding(
    sortBy([...paragraphs, ...posts], ['blockIndex']).filter(
      ({ sentences }) => sentences.length > 0,
    ),
    blocks,
  );
  if (!speaksCues) return spokenBlocks.flatMap(({ sentences }) => sentences);
  return addCues(spokenBlocks, blocks, language);
}

function listPosts(blocks: Block[], language: string): SpokenBlock[] {
  return blocks.flatMap((block, blockIndex) => {
    if (block.type !== 'media') return [];
    const sentences = listSentences(createTextBlock(block.post.text), { blockIndex, language });
    return { block, blockIndex, sentences };
  });
}

/** Removes the headings and labels at the end of a story that nothing follows. */
function removeEmptyEnding(spokenBlocks: SpokenBlock[], blocks: Block[]): SpokenBlock[] {
  const lastContentIndex = blocks.findLastIndex(
    ({ type }) => !['text', 'related', 'note', 'divider'].includes(type),
  );
  const remaining = dropRightWhile(spokenBlocks, ({ block, blockIndex }) => {
    if (block.type !== 'text') return false;
    const isLabel =
      LEAD_IN_PATTERN.test(block.text) && countWords(block.text) <= MAX_LABEL_WORD_COUNT;
    return (isLabel || block.tag !== 'p') && blockIndex > lastContentIndex;
  });
  return remaining.length > 0 ? remaining : spokenBlocks;
}
