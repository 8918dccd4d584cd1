import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { findAll, findOne } from 'domutils';

// prettier-ignore
const BLOCK_TAGS = new Set([
  'address', 'article', 'aside', 'blockquote', 'caption', 'center', 'dd', 'details', 'div', 'dl',
  'dt', 'fieldset', 'figcaption', 'figure', 'footer', 'form', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6',
  'header', 'li', 'main', 'nav', 'ol', 'p', 'pre', 'section', 'summary', 'table', 'td', 'th', 'tr',
  'ul',
]);

export function isBlockElement(element: Element): boolean {
  return BLOCK_TAGS.has(element.name);
}

export function isLineBoundary(element: Element): boolean {
  return element.name === 'br' || isBlockElement(element);
}

export function findDescendant(parent: Element, tagName: string): Element | null {
  return findOne((element) => element.name === tagName, parent.children);
}

export function findDescendants(parent: Element, tagName: string): Element[] {
  return findAll((element) => element.name === tagName, parent.children);
}

export function findChildren(parent: Element, ...tagNames: string[]): Element[] {
  return parent.children.filter(isTag).filter((child) => tagNames.includes(child.name));
}

/** Returns the text of `node` with its whitespace, and a line break for each `br` or block. */
export function getRawText(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!isTag(node)) return '';
  const text = node.children.map(getRawText).join('');
  return isLineBoundary(node) ? `${text}\n` : text;
}

/** Returns the text of `element` on one line, or an empty string if there is no element. */
export function getText(element: Element | null | undefined): string {
  return element ? getRawText(element).replace(/\s+/g, ' ').trim() : '';
}

/** Returns null unless the attribute is a non-negative integer, so `100%` is null. */
export function getIntegerAttribute(element: Element, name: string): number | null {
  const digits = /^\s*(\d{1,9})(?:px)?\s*$/.exec(element.attribs[name] ?? '')?.[1];
  return digits ? Number(digits) : null;
}
