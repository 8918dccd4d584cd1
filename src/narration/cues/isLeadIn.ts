import type { Block } from '../../articles/blocks';
import type { SpokenBlock } from '../addCues';
import { hasCue } from '../describeSkippedBlocks';
import { isHeading, LEAD_IN_PATTERN } from '../omissions/paragraphs';

/** Words with which a sentence points at content that follows it. */
const POINTER_PATTERN = new RegExp(
  [
    '\\bbelow(?<!(?:%|far|well) below)(?! (?:\\W?\\d+|the|an?|its|his|her|my|y?our|their|that|those|what|average|zero|freezing|ground|normal|sea)\\b)',
    'like (?:this|so)\\W*$|as follows|take a look|have a look|check (?:it|this) out|see for yourself',
    '\\b(?:this|these|following|next) (?:chart|diagram|graph|graphic|illustration|image|infographic|map|photo|picture|screenshot)',
    "^here(?:['’]s| is) (?:an?|the|my|our|what) .{0,40}(?:look|example|result|chart|data|diagram|graph|map|photo|picture|shot|timeline)",
    '\\b(?:folgende|diese)[mnrs]? (?:abbildung|bild|diagramm|foto|grafik|karte|screenshot)|so aus\\W*$|wie folgt',
    'ci-dessous|a continuación|qui sotto|a seguir|hieronder',
  ].join('|'),
  'i',
);
/** These are as often about the prose after a decorative picture, so they count only before data. */
const WEAK_POINTER_PATTERN = /^here\b|\b(?:the following|folgende)/i;
/** A greeting also ends with a comma, but has fewer words. */
const OPEN_CLAUSE_PATTERN = /,$(?<=(?: \S+){4})/;

/** Whether a listener expects `skippedBlocks` after `current`, which `next` follows. */
export function isLeadIn(
  current: SpokenBlock,
  skippedBlocks: Block[],
  next: SpokenBlock | undefined,
): boolean {
  const { block, sentences } = current;
  if (block.type !== 'text') return false;
  const nextTag = next?.block.type === 'text' ? next.block.tag : 'h2';
  const isEmptySection = block.tag !== 'p' && nextTag !== 'p' && nextTag <= block.tag;
  const pointsAtContent =
    skippedBlocks[0]?.type !== 'text' &&
    sentences.slice(-2).some(({ text }) => POINTER_PATTERN.test(text));
  const lastText = sentences.at(-1)?.text ?? '';
  // The colon of a heading introduces the prose of its section.
  const headsProse = isHeading(block) && next?.block.type === 'text' && !isHeading(next.block);
  const isUnfinished =
    (LEAD_IN_PATTERN.test(lastText) && !headsProse) || OPEN_CLAUSE_PATTERN.test(lastText);
  const continuesInCode =
    block.tag === 'p' && skippedBlocks[0]?.type === 'code' && /[a-z]$/.test(lastText);
  const pointsAtData =
    WEAK_POINTER_PATTERN.test(lastText) && skippedBlocks.some((other) => hasCue(other, false));
  return isEmptySection || pointsAtContent || pointsAtData || isUnfinished || continuesInCode;
}
