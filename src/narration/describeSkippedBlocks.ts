import { groupBy, partition } from 'es-toolkit/array';
import type { Block } from '../articles/blocks';
import { resolvePlayer } from '../articles/resolvePlayer';
import { isCode, isLink } from './omissions/paragraphs';
import { buildPhrase, type Sound, translatePhrase } from './phrases/buildPhrase';
import { BLOCK_CUES, COUNT_WORDS } from './phrases/cues';

interface SkippedContent {
  kind: keyof typeof BLOCK_CUES;
  provider?: string;
}

/** The voice passes over other content in silence, unless the text has introduced it. */
const ALWAYS_NAMED_KINDS = new Set(['table', 'code', 'post', 'video', 'audio']);
const FINAL_URL_PATTERN = /\shttps?:\S+$/;

function listContents(block: Block): SkippedContent[] {
  switch (block.type) {
    case 'table':
    case 'code':
    case 'product':
    case 'image':
      return [{ kind: block.type }];
    case 'gallery':
      return block.images.map(() => ({ kind: 'image' }));
    case 'media': {
      const { format, providerName } = resolvePlayer(block);
      const provider = format === 'post' ? providerName.replace(/ \(.*/, '') : undefined;
      return [{ kind: format, provider }];
    }
    case 'text':
      if (isCode(block)) return [{ kind: 'code' }];
      return isLink(block) || FINAL_URL_PATTERN.test(block.text) ? [{ kind: 'link' }] : [];
    default:
      return [];
  }
}

/** Whether `block` has a cue. `isIntroduced` is as for `describeSkippedBlocks`. */
export function hasCue(block: Block, isIntroduced: boolean): boolean {
  return listContents(block).some(({ kind }) => isIntroduced || ALWAYS_NAMED_KINDS.has(kind));
}

/**
 * Returns the cue for consecutive `blocks` that are not spoken, or null if they need none.
 * `isIntroduced` is whether the text before them would otherwise lead to nothing.
 */
export function describeSkippedBlocks(
  blocks: Block[],
  language: string,
  isIntroduced: boolean,
): Sound | null {
  const contents = blocks.flatMap(listContents);
  const [mainContents, otherContents] = partition(contents, ({ kind }) =>
    ALWAYS_NAMED_KINDS.has(kind),
  );
  const namedContents =
    mainContents.length === 0 && isIntroduced
      ? otherContents.filter(({ kind }) => kind === otherContents[0]?.kind)
      : mainContents;
  const groups = groupBy(namedContents, ({ kind, provider }) => `${kind} ${provider}`);
  const phrases = Object.values(groups).flatMap(([content, ...others]) =>
    content ? describeContent(content, others.length + 1, language) : [],
  );
  const [firstPhrase] = phrases;
  if (!firstPhrase || firstPhrase.tone) return firstPhrase ?? null;
  return { text: phrases.map(({ text }) => text).join(' ') };
}

function describeContent(
  { kind, provider = '' }: SkippedContent,
  count: number,
  language: string,
): Sound {
  const countWords = translatePhrase(COUNT_WORDS, language)?.split(' ') ?? [];
  const countWord = countWords[count - 2] ?? countWords.at(-1);
  const translations = BLOCK_CUES[kind][count === 1 ? 'one' : 'other'];
  return buildPhrase(translations, language, { provider, count: countWord ?? count });
}
