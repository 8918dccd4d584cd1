import { type AnyNode, isTag, isText, type ParentNode } from 'domhandler';
import { NO_FORMAT, type RichText, type TextFormat } from '../blocks';
import { createTextBuffer } from './createTextBuffer';
import { isLineBoundary } from './elements';
import { getChildFormat } from './textContext';

/** Returns the content of `parent` as one text, with a line break for each `br` or block. */
export function readRichText(parent: ParentNode | null | undefined, baseUrl?: string): RichText {
  const textBuffer = createTextBuffer();

  function appendNode(node: AnyNode, format: TextFormat): void {
    if (isText(node)) textBuffer.appendText(node.data, format);
    if (!isTag(node)) return;
    const childFormat = getChildFormat(node, format, baseUrl);
    if (isLineBoundary(node)) textBuffer.appendLineBreak();
    node.children.forEach((child) => appendNode(child, childFormat));
    if (isLineBoundary(node)) textBuffer.appendLineBreak();
  }

  parent?.children.forEach((child) => appendNode(child, NO_FORMAT));
  return textBuffer.takeContent();
}
