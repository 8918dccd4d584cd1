import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import type { Block, Container } from './blocks';
import { convertElement } from './parsing/convertElement';
import { createTextBuffer, type TextBuffer } from './parsing/createTextBuffer';
import { findChildren, getText, isBlockElement } from './parsing/elements';
import { mergeFigure } from './parsing/mergeFigure';
import { parseVisibleHtml } from './parsing/parseVisibleHtml';
import { enterBlock, getChildFormat, ROOT_CONTEXT, type TextContext } from './parsing/textContext';

interface ParserState {
  baseUrl: string | undefined;
  blocks: Block[];
  textBuffer: TextBuffer;
  /** The list items whose marker is already on a block. */
  markedItems: Set<Container>;
  nextElementId: number;
}

/** The children of these elements are shown only by a browser that lacks the element. */
const FALLBACK_CONTENT_TAGS = new Set(['audio', 'iframe', 'video']);
const EMOJI_CLASS_PATTERN = /\b(?:emoji|wp-smiley)\b/;

/**
 * Converts any HTML to a flat list of blocks, in time linear in its length. URLs are resolved
 * against `baseUrl`, and dropped unless they are http(s).
 */
export function parseBlocks(html: string, baseUrl?: string | null): Block[] {
  const state: ParserState = {
    baseUrl: baseUrl ?? undefined,
    blocks: [],
    textBuffer: createTextBuffer(),
    markedItems: new Set(),
    nextElementId: 0,
  };
  visitBlockContent(parseVisibleHtml(html).children, ROOT_CONTEXT, state);
  return state.blocks;
}

function visitBlockContent(nodes: AnyNode[], context: TextContext, state: ParserState): void {
  visitNodes(nodes, context, state);
  flushText(context, state);
}

function visitNodes(nodes: AnyNode[], context: TextContext, state: ParserState): void {
  for (const node of nodes) {
    if (isText(node)) state.textBuffer.appendText(node.data, context.format);
    else if (isTag(node)) visitElement(node, context, state);
  }
}

function visitElement(element: Element, context: TextContext, state: ParserState): void {
  if (element.name === 'br') return visitLineBreak(context, state);
  if (element.name === 'img' && EMOJI_CLASS_PATTERN.test(element.attribs.class ?? '')) {
    return state.textBuffer.appendText(element.attribs.alt ?? '', context.format);
  }
  const block = convertElement(element, state.baseUrl);
  if (block) return appendBlock(block, context, state);
  if (FALLBACK_CONTENT_TAGS.has(element.name) || 'data-skip-tts' in element.attribs) return;

  const inlineContext = {
    ...context,
    format: getChildFormat(element, context.format, state.baseUrl),
  };
  if (!isBlockElement(element)) return visitNodes(element.children, inlineContext, state);

  flushText(context, state);
  const blockContext = enterBlock(element, inlineContext, state.nextElementId++);
  if (element.name === 'figure') visitFigure(element, blockContext, state);
  else visitBlockContent(element.children, blockContext, state);
}

/** Two consecutive line breaks end a paragraph. */
function visitLineBreak(context: TextContext, state: ParserState): void {
  if (state.textBuffer.endsWithLineBreak()) flushText(context, state);
  else state.textBuffer.appendLineBreak();
}

function visitFigure(figure: Element, context: TextContext, state: ParserState): void {
  const [caption] = findChildren(figure, 'figcaption');
  const content = figure.children.filter((child) => child !== caption);
  const startIndex = state.blocks.length;
  visitBlockContent(content, context, state);

  const mergedBlocks = mergeFigure(state.blocks.slice(startIndex), getText(caption));
  if (mergedBlocks) {
    state.blocks.length = startIndex;
    mergedBlocks.forEach((block) => state.blocks.push(block));
  } else if (caption) {
    visitBlockContent(caption.children, context, state);
  }
}

function appendBlock(block: Block, context: TextContext, state: ParserState): void {
  flushText(context, state);
  const lastBlock = state.blocks.at(-1);
  // A lazy-loaded image is followed by a copy of itself inside `noscript`.
  const isDuplicate =
    block.type === 'image' &&
    lastBlock?.type === 'image' &&
    block.image.url === lastBlock.image.url;
  if (!isDuplicate) state.blocks.push(block);
}

function flushText({ tag, containers }: TextContext, state: ParserState): void {
  const content = state.textBuffer.takeContent();
  if (!content) return;
  const listMarker = takeListMarker(containers, state);
  state.blocks.push({ type: 'text', tag, ...content, containers, listMarker });
}

function takeListMarker(containers: Container[], { markedItems }: ParserState): string | null {
  const item = containers.findLast((container) => container.tag === 'li');
  if (!item || markedItems.has(item)) return null;
  markedItems.add(item);
  return item.itemNumber === undefined ? '•' : `${item.itemNumber}.`;
}
