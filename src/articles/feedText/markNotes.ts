import { type Document, Element, isTag, type ParentNode, Text } from 'domhandler';
import { findAll, findOne, nextElementSibling, prevElementSibling } from 'domutils';
import { sumBy } from 'es-toolkit/math';
import {
  findChildren,
  findDescendant,
  getRawText,
  getText,
  isBlockElement,
} from '../parsing/elements';
import { CAPTION_CLASS_PATTERN, HIDDEN_CLASS_PATTERN, NOTE_CLASS_PATTERN } from './classPatterns';
import { READ_MORE_LABELS } from './footerPhrases';

/** An element with more of the item's text is its body, whatever its class or alignment. */
const MAX_NOTE_FRACTION = 0.5;
const MAX_CAPTION_LENGTH = 400;
const MAX_CENTERED_CAPTION_LENGTH = 160;

const NOTE_TAGS = new Set(['form', 'nav', 'noscript', 'object']);
/** A note has only text, so it would lose these. */
const CONTENT_TAGS = new Set(['audio', 'blockquote', 'iframe', 'img', 'pre', 'table', 'video']);
const CENTERED_TAGS = new Set(['center', 'div', 'p']);
const CENTERED_STYLE_PATTERN = /text-align: ?center/i;
/** `removeFooter` needs this button in a text block, to detect a truncated text. */
const READ_MORE_PATTERN = new RegExp(`^(?:${READ_MORE_LABELS.join('|')})`, 'i');

/**
 * Sets `data-skip-tts` on the captions, footnotes and widgets in `document`, as the server does in a
 * page, and empties hidden elements and line numbers.
 */
export function markNotes(document: Document): void {
  const maxLength = measureText(document.children) * MAX_NOTE_FRACTION;
  const isShort = (element: Element): boolean => measureText([element]) <= maxLength;
  const hiddenElements = findOutermost(
    document,
    (element) => isGutter(element) || (hasClass(element, HIDDEN_CLASS_PATTERN) && isShort(element)),
  );
  for (const element of hiddenElements) element.children = [];
  findOutermost(document, (element) => isNote(element) && isShort(element)).forEach(markNote);

  const centeredElements = findOutermost(document, isCentered);
  if (measureText(centeredElements) <= maxLength) centeredElements.forEach(markCenteredCaption);
}

function measureText(nodes: ParentNode['children']): number {
  return sumBy(
    nodes,
    (node) =>
      getRawText(node)
        .replace(/\s{2,}/g, ' ')
        .trim().length,
  );
}

function findOutermost(parent: ParentNode, predicate: (element: Element) => boolean): Element[] {
  return parent.children
    .filter(isTag)
    .flatMap((child) => (predicate(child) ? child : findOutermost(child, predicate)));
}

function hasClass({ attribs }: Element, pattern: RegExp): boolean {
  return attribs.class !== undefined && pattern.test(attribs.class);
}

function hasImage(element: Element): boolean {
  return element.name === 'img' || findDescendant(element, 'img') !== null;
}

/** Whether `element` has only the line numbers of the listing in the next cell. */
function isGutter(element: Element): boolean {
  const nextCell = element.name === 'td' ? nextElementSibling(element) : null;
  return (
    nextCell !== null &&
    findDescendant(nextCell, 'pre') !== null &&
    /^[\d ]+$/.test(getText(element))
  );
}

function isNote(element: Element): boolean {
  if (NOTE_TAGS.has(element.name) || isTableOfContents(element)) return true;
  if (isCaption(element)) return measureText([element]) <= MAX_CAPTION_LENGTH;
  return (
    isBlockElement(element) && hasClass(element, NOTE_CLASS_PATTERN) && !isReadMoreButton(element)
  );
}

/** The caption of a quote names its speaker, and is spoken. */
function isCaption(element: Element): boolean {
  return (
    (element.name === 'figcaption' || hasClass(element, CAPTION_CLASS_PATTERN)) &&
    prevElementSibling(element)?.name !== 'blockquote'
  );
}

function isReadMoreButton(element: Element): boolean {
  return READ_MORE_PATTERN.test(getText(element));
}

/** Whether `element` is a list whose text is all in links to parts of the same page. */
function isTableOfContents(element: Element): boolean {
  if (element.name !== 'ul' && element.name !== 'ol') return false;
  const links = findOutermost(element, ({ attribs }) => Boolean(attribs.href?.startsWith('#')));
  const joinText = (elements: Element[]): string =>
    elements.map(getRawText).join('').replace(/\s/g, '');
  return links.length > 1 && joinText(links) === joinText([element]);
}

function markNote(element: Element): void {
  if (findOne(({ name }) => CONTENT_TAGS.has(name), element.children)) {
    const parts = element.children.filter(isTag).filter(({ name }) => !CONTENT_TAGS.has(name));
    return parts.forEach(markNote);
  }
  element.attribs['data-skip-tts'] = '';
  findAll(({ name }) => name === 'ol', [element]).forEach(writeItemNumbers);
}

/** A note has no list markers, and a reader finds a footnote by its number. */
function writeItemNumbers(list: Element): void {
  for (const [index, item] of findChildren(list, 'li').entries()) {
    const [firstChild] = item.children.filter((child) => measureText([child]) > 0);
    const paragraph =
      firstChild && isTag(firstChild) && firstChild.name === 'p' ? firstChild : item;
    paragraph.children.unshift(new Text(`${index + 1}. `));
  }
}

function isCentered({ name, attribs }: Element): boolean {
  return (
    CENTERED_TAGS.has(name) &&
    (`${name} ${attribs.align} ${attribs.class}`.includes('center') ||
      CENTERED_STYLE_PATTERN.test(attribs.style ?? ''))
  );
}

/** Marks the short text of `element` if it is under a picture, which may be the element before. */
function markCenteredCaption(element: Element): void {
  const { children } = element;
  const startIndex = children.findLastIndex((child) => isTag(child) && hasImage(child)) + 1;
  const [pictures, caption] = [children.slice(0, startIndex), children.slice(startIndex)];
  const previous = prevElementSibling(element);
  const followsPicture =
    pictures.length > 0
      ? measureText(pictures) === 0
      : previous !== null && hasImage(previous) && measureText([previous]) === 0;
  if (!followsPicture || measureText(caption) > MAX_CENTERED_CAPTION_LENGTH) return;
  const note = new Element('div', {}, caption);
  // Bold text is the heading of the next section.
  if (findOne(({ name }) => /^(?:b|h\d|strong)$/.test(name), caption)) return;
  element.children = [...pictures, note];
  markNote(note);
}
