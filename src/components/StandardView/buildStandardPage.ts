import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { type ArticleImage, type Block, TITLE_BLOCK_INDEX } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { renderElement, renderTextElement } from '../../articles/renderElement';
import { serializeBlocks } from '../../articles/serializeBlocks';
import type { TextPosition } from '../../narration/buildNarration';
import { getBlockLength } from '../NarratedList/textPositions';
import { PAGE_SCRIPT } from './pageScript';

/** Allows media, the inline style sheet and, by its hash, `PAGE_SCRIPT` alone. */
function buildContentSecurityPolicy(): string {
  const scriptHash = btoa(String.fromCharCode(...sha256(utf8ToBytes(PAGE_SCRIPT))));
  return [
    "default-src 'none'",
    'img-src http: https:',
    'media-src http: https:',
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${scriptHash}'`,
  ].join('; ');
}

/** Lets a position lie in a gallery, a table or code, as it can in a text block's own element. */
function addPositionWrapper(html: string, block: Block, index: number): string {
  if (block.type === 'text') return html;
  return renderElement('div', html, { 'data-index': index, 'data-length': getBlockLength(block) });
}

interface PageOptions {
  byline: string;
  leadImage: ArticleImage | null;
  styleSheet: string;
  /** The page opens at this position. */
  position: TextPosition;
}

export function buildStandardPage(
  document: ArticleDocument,
  { byline, leadImage, styleSheet, position }: PageOptions,
): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy()}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base target="_blank">
<style>${styleSheet}</style>
${renderElement('script', PAGE_SCRIPT, { 'data-position': JSON.stringify(position) })}
<header>
${renderTextElement('p', document.sourceName)}
${renderTextElement('h1', document.title, { 'data-index': TITLE_BLOCK_INDEX, dir: 'auto' })}
${renderTextElement('p', byline)}
</header>
${leadImage ? serializeBlocks([{ type: 'image', image: leadImage }]) : ''}
<article dir="auto">${serializeBlocks(document.blocks, addPositionWrapper)}</article>`;
}
