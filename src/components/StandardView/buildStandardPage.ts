import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { TITLE_BLOCK_INDEX } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { renderTextElement } from '../../articles/renderElement';
import { serializeBlocks } from '../../articles/serializeBlocks';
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

export function buildStandardPage(
  document: ArticleDocument,
  byline: string,
  styleSheet: string,
): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy()}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base target="_blank">
<style>${styleSheet}</style>
<script>${PAGE_SCRIPT}</script>
<header>
${renderTextElement('p', document.sourceName)}
${renderTextElement('h1', document.title, { 'data-index': TITLE_BLOCK_INDEX, dir: 'auto' })}
${renderTextElement('p', byline)}
</header>
<article dir="auto">${serializeBlocks(document.blocks)}</article>`;
}
