import { takeWhile } from 'es-toolkit/array';
import { type Block, listLinks, type RelatedBlock } from '../blocks';
import { RELATED_LABELS } from './footerPhrases';

const LABEL_PATTERN = new RegExp(`^(?:${RELATED_LABELS.join('|')})\\s*[:：]?\\s*$`, 'i');

/** Returns the links of a block that has no other words, except for a label before them. */
function parseLinkLine(block: Block): { label: string; links: RelatedBlock['links'] } | null {
  if (block.type !== 'text') return null;
  const links = listLinks(block);
  const hasProse = links.some(({ endOffset }, index) =>
    /\p{L}/u.test(block.text.slice(endOffset, links[index + 1]?.startOffset)),
  );
  if (hasProse) return null;
  const label = block.text.slice(0, links[0]?.startOffset);
  return { label, links: links.map(({ title, url }) => ({ title, url })) };
}

/** Moves the links that follow a label such as "Related:" to one box at the end. */
export function gatherRelatedLinks(blocks: Block[]): Block[] {
  const lines = blocks.map(parseLinkLine);
  const relatedLines = lines.flatMap((line, index) => {
    if (!line || !LABEL_PATTERN.test(line.label)) return [];
    if (line.links.length > 0) return [line];
    const list = takeWhile(lines.slice(index + 1), (nextLine) => nextLine?.label === '');
    return list.length > 0 ? [line, ...list] : [];
  });
  if (relatedLines.length === 0) return blocks;
  const movedLines = new Set(relatedLines);
  return [
    ...blocks.filter((_block, index) => !movedLines.has(lines[index] ?? null)),
    { type: 'related', links: relatedLines.flatMap((line) => line?.links ?? []) },
  ];
}
