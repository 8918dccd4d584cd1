import { type AnyNode, type Document, type Element, isTag, isText } from 'domhandler';
import type { Block } from './blocks';
import { convertElement } from './parsing/convertElement';
import { type BlockBuffer, createBlockBuffer } from './parsing/createBlockBuffer';
import { findChildren, isBlockElement } from './parsing/elements';
import { mergeFigure } from './parsing/mergeFigure';
import { parseVisibleHtml } from './parsing/parseVisibleHtml';
import { readRichText } from './parsing/readRichText';
import { enterBlock, getChildFormat, ROOT_CONTEXT, type TextContext } from './parsing/textContext';
import { truncateHtml } from './parsing/truncateHtml';
import { splitAtUrls } from './textUrls';

interface ParserState extends BlockBuffer {
  baseUrl: string | undefined;
  nextElementId: number;
}

/** The children of these elements are shown only by a browser that lacks the element. */
const FALLBACK_CONTENT_TAGS = new Set(['audio', 'iframe', 'video']);
const EMOJI_CLASS_PATTERN = /\b(?:emoji|wp-smiley)\b/;

/**
 * Converts any HTML, up to the limits of `truncateHtml`, to a flat list of blocks. URLs are
 * resolved against `baseUrl`, and dropped unless they are http(s).
 */
export function parseBlocks(html: string, baseUrl?: string | null): Block[] {
  return convertToBlocks(parseDocument(html), baseUrl);
}

/** The first step of `parseBlocks`, for a caller that annotates the elements. */
export function parseDocument(html: string): Document {
  return parseVisibleHtml(truncateHtml(html).html);
}

export function convertToBlocks(document: Document, baseUrl?: string | null): Block[] {
  const state = { ...createBlockBuffer(), baseUrl: baseUrl ?? undefined, nextElementId: 0 };
  visitBlockContent(document.children, ROOT_CONTEXT, state);
  return state.blocks;
}

function visitBlockContent(nodes: AnyNode[], context: TextContext, state: ParserState): void {
  visitNodes(nodes, context, state);
  state.flushText(context);
}

function visitNodes(nodes: AnyNode[], context: TextContext, state: ParserState): void {
  for (const node of nodes) {
    if (isText(node)) visitText(node.data, context, state);
    else if (isTag(node)) visitElement(node, context, state);
  }
}

/** A URL that is written as text, as in a video's description, becomes a link. */
function visitText(source: string, { format }: TextContext, { textBuffer }: ParserState): void {
  if (format.href || format.marks.includes('code')) return textBuffer.appendText(source, format);
  for (const { text, href } of splitAtUrls(source)) {
    textBuffer.appendText(text, { marks: format.marks, href });
  }
}

function visitElement(element: Element, context: TextContext, state: ParserState): void {
  if (element.name === 'br') return visitLineBreak(context, state);
  if (element.name === 'img' && EMOJI_CLASS_PATTERN.test(element.attribs.class ?? '')) {
    return state.textBuffer.appendText(element.attribs.alt ?? '', context.format);
  }
  const block = convertElement(element, state.baseUrl);
  if (block) {
    state.flushText(context);
    return state.appendBlock(block);
  }
  if (FALLBACK_CONTENT_TAGS.has(element.name)) return;

  const inlineContext = {
    ...context,
    format: getChildFormat(element, context.format, state.baseUrl),
  };
  if (!isBlockElement(element)) return visitNodes(element.children, inlineContext, state);

  state.flushText(context);
  const blockContext = enterBlock(element, inlineContext, state.nextElementId++);
  if (element.name === 'figure') visitFigure(element, blockContext, state);
  else visitBlockContent(element.children, blockContext, state);
}

/** Two consecutive line breaks end a paragraph. */
function visitLineBreak(context: TextContext, state: ParserState): void {
  if (state.textBuffer.endsWithLineBreak()) state.flushText(context);
  else state.textBuffer.appendLineBreak();
}

function visitFigure(figure: Element, context: TextContext, state: ParserState): void {
  const { baseUrl, blocks } = state;
  const [caption] = findChildren(figure, 'figcaption');
  const content = figure.children.filter((child) => child !== caption);
  const startIndex = blocks.length;
  visitBlockContent(content, context, state);

  const mergedBlocks = mergeFigure(blocks.slice(startIndex), readRichText(caption, baseUrl));
  if (mergedBlocks) {
    // `splice` would take each block as an argument, and a figure can have thousands.
    blocks.length = startIndex;
    mergedBlocks.forEach((block) => blocks.push(block));
  } else if (caption) {
    visitElement(caption, context, state);
  }
}
