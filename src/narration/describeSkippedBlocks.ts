import { groupBy, partition } from 'es-toolkit/array';
import type { Block } from '../articles/blocks';
import { resolvePlayer } from '../articles/resolvePlayer';
import type { Reference } from './cues/findReference';
import { MIN_ROW_COUNT } from './cues/isDataList';
import { isCode, isLink } from './omissions/paragraphs';
import { buildPhrase, type Sound, translatePhrase } from './phrases/buildPhrase';
import { BLOCK_CUES, COUNT_WORDS } from './phrases/cues';

type ContentKind = keyof typeof BLOCK_CUES;

interface SkippedContent {
  kind: ContentKind;
  provider?: string;
  rowCount?: number;
}

/** The voice passes over other content in silence, unless the text has introduced it. */
const ALWAYS_NAMED_KINDS = new Set(['table', 'list', 'code', 'post', 'video', 'audio']);
/** Only the text can tell that one of these is a chart, a table or a video's poster. */
const AMBIGUOUS_KINDS = new Set(['image', 'content']);
const COMIC_URL_PATTERN = /\/(?:web)?(?:comic|cartoon|strip)(?:s|_?images)?\//i;
const FINAL_URL_PATTERN = /\shttps?:\S+$/;

function listContents(block: Block): SkippedContent[] {
  switch (block.type) {
    case 'table': {
      // A table with a link in each cell is a menu.
      const isMenu = block.rows.every((row) =>
        row.every(({ spans }) => spans.every(({ href }) => href)),
      );
      if (isMenu) return block.rows.map(() => ({ kind: 'link' }));
      const rowCount = block.rows.length;
      const isList = rowCount >= MIN_ROW_COUNT && block.rows.every((row) => row.length === 1);
      return [{ kind: isList ? 'list' : 'table', rowCount }];
    }
    case 'code':
    case 'product':
      return [{ kind: block.type }];
    case 'image':
      return [{ kind: COMIC_URL_PATTERN.test(block.image.url) ? 'comic' : 'image' }];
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

export function listContentKinds(block: Block): ContentKind[] {
  return listContents(block).map(({ kind }) => kind);
}

/** Whether `block` is something that prose can refer to: a picture, a player, a table or code. */
export function isMedia(block: Block): boolean {
  return listContents(block).some(({ kind }) => kind !== 'link');
}

/** Whether `block` has a cue. `isIntroduced` is whether the text makes the listener expect it. */
export function hasCue(block: Block, isIntroduced: boolean): boolean {
  return listContents(block).some(({ kind }) => isIntroduced || ALWAYS_NAMED_KINDS.has(kind));
}

/**
 * Returns the cue for consecutive `blocks` that are not spoken, or null if they need none.
 * `expectation` comes from `findExpectation`.
 */
export function describeSkippedBlocks(
  blocks: Block[],
  language: string,
  expectation: Reference | null,
): Sound | null {
  const contents = blocks.flatMap(listContents);
  const [mainContents, otherContents] = partition(contents, ({ kind }) =>
    ALWAYS_NAMED_KINDS.has(kind),
  );
  const namedContents =
    mainContents.length === 0 && expectation
      ? selectExpectedContents(otherContents, expectation)
      : mainContents;
  const groups = groupBy(namedContents, ({ kind, provider }) => `${kind} ${provider}`);
  const phrases = Object.values(groups).flatMap(([content, ...others]) =>
    content ? describeContent(content, others.length + 1, language) : [],
  );
  const [firstPhrase] = phrases;
  if (!firstPhrase || firstPhrase.tone) return firstPhrase ?? null;
  return { text: phrases.map(({ text }) => text).join(' ') };
}

function selectExpectedContents(contents: SkippedContent[], { kind }: Reference): SkippedContent[] {
  return contents
    .filter((content) => content.kind === contents[0]?.kind)
    .map((content) => (kind && AMBIGUOUS_KINDS.has(content.kind) ? { kind } : content));
}

function describeContent(
  { kind, provider = '', rowCount = 0 }: SkippedContent,
  count: number,
  language: string,
): Sound {
  const countWords = translatePhrase(COUNT_WORDS, language)?.split(' ') ?? [];
  const countWord = countWords[count - 2] ?? countWords.at(-1);
  const translations = BLOCK_CUES[kind][count === 1 ? 'one' : 'other'];
  return buildPhrase(translations, language, { provider, rowCount, count: countWord ?? count });
}
