import { sortBy } from 'es-toolkit/array';
import { type Block, createTextBlock } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { addCues, type ScriptLine, type SpokenBlock } from './addCues';
import { removeFigureClauses } from './cues/removeFigureClauses';
import { replaceData } from './cues/replaceData';
import { listSentences } from './listSentences';
import { removePromotions } from './omissions/promotions/removePromotions';
import { removeEmptyIntroductions } from './omissions/removeEmptyIntroductions';
import { selectSpokenParagraphs } from './omissions/selectSpokenParagraphs';
import { rewordStory } from './wording/rewordStory';

export interface ScriptOptions {
  /** Whether cues name the skipped blocks and enclose long quotes. The default is true. */
  speaksCues?: boolean;
  /** Whether the text of an embedded post is read. The default is false. */
  readsPosts?: boolean;
  /** From `learnSource`. */
  boilerplateKeys?: ReadonlySet<string>;
  sourceHost?: string;
}

/** A standfirst and a byline can precede the paragraph with the dateline. */
const OPENING_PARAGRAPH_COUNT = 4;

/** Returns what the voice says for the body of `document`, in order. */
export function buildScript(
  document: ArticleDocument,
  language: string,
  { speaksCues = true, readsPosts = false, boilerplateKeys, sourceHost }: ScriptOptions,
): ScriptLine[] {
  const paragraphs = selectSpokenParagraphs(document, boilerplateKeys).flatMap(
    ({ block, blockIndex }, index) => {
      const isOpening = index < OPENING_PARAGRAPH_COUNT;
      const sentences = listSentences(block, { blockIndex, language, isOpening });
      return sentences.length > 0 ? { block, blockIndex, sentences } : [];
    },
  );
  // The source of a shared link is named after its host.
  const host = sourceHost || document.sourceName;
  const prose = removePromotions(paragraphs, { ...document, language, host });
  const { blocks, paragraphs: remaining } = replaceData(prose, document.blocks);
  const edited = removeEmptyIntroductions(removeFigureClauses(remaining, language), {
    blocks,
    language,
    isAudible: (block) => speaksCues || (readsPosts && block.type === 'media' && !!block.post.text),
  });
  const posts = readsPosts ? listPosts(blocks, language) : [];
  const spokenBlocks = sortBy([...rewordStory(edited, language), ...posts], ['blockIndex']);
  if (!speaksCues) return spokenBlocks.flatMap(({ sentences }) => sentences);
  return addCues(spokenBlocks, { ...document, blocks }, language);
}

function listPosts(blocks: Block[], language: string): SpokenBlock[] {
  return blocks.flatMap((block, blockIndex) => {
    if (block.type !== 'media') return [];
    const sentences = listSentences(createTextBlock(block.post.text), { blockIndex, language });
    return sentences.length > 0 ? { block, blockIndex, sentences } : [];
  });
}
