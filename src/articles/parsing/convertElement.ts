import type { Element } from 'domhandler';
import { findOne } from 'domutils';
import { resolveHttpUrl } from '../../utils/urls';
import type { Block } from '../blocks';
import {
  convertEmbed,
  convertFrame,
  convertImage,
  convertPlayer,
  convertQuotedPost,
  readImage,
} from './convertMedia';
import { convertTable } from './convertTable';
import { findDescendant, findDescendants, getRawText, getText } from './elements';
import { readRichText } from './readRichText';

type Converter = (element: Element, baseUrl?: string) => Block | null;

const CONVERTERS_BY_TAG = new Map<string, Converter>([
  ['aside', convertRelatedLinks],
  ['audio', convertPlayer],
  ['blockquote', convertQuotedPost],
  ['figure', convertEmbed],
  ['hr', () => ({ type: 'divider' })],
  ['iframe', convertFrame],
  ['img', convertImage],
  ['pre', convertCode],
  ['section', convertProduct],
  ['table', convertTable],
  ['video', convertPlayer],
]);

/** Returns the non-text block that the whole of `element` represents, if there is one. */
export function convertElement(element: Element, baseUrl?: string): Block | null {
  return CONVERTERS_BY_TAG.get(element.name)?.(element, baseUrl) ?? convertNote(element, baseUrl);
}

function convertNote(element: Element, baseUrl?: string): Block | null {
  if (!('data-skip-tts' in element.attribs)) return null;
  const content = readRichText(element, baseUrl);
  return content.text ? { type: 'note', content } : null;
}

function convertCode(element: Element): Block | null {
  const code = getRawText(element)
    .replace(/^\s*\n/, '')
    .trimEnd();
  return code ? { type: 'code', code } : null;
}

function convertProduct(element: Element, baseUrl?: string): Block | null {
  if (element.attribs['data-block'] !== 'product') return null;
  const name = getText(findDescendant(element, 'h3'));
  const url = resolveHttpUrl(findDescendant(element, 'a')?.attribs.href, baseUrl);
  if (!name || !url) return null;
  const price = findOne((child) => child.attribs['data-field'] === 'price', element.children);
  const imageElement = findDescendant(element, 'img');
  const image = imageElement && readImage(imageElement, baseUrl);
  return { type: 'product', name, url, price: getText(price), image };
}

function convertRelatedLinks(element: Element, baseUrl?: string): Block | null {
  if (element.attribs['data-block'] !== 'related') return null;
  const links = findDescendants(element, 'a').flatMap((anchor) => {
    const title = getText(anchor);
    const url = resolveHttpUrl(anchor.attribs.href, baseUrl);
    return title && url ? { title, url } : [];
  });
  return links.length > 0 ? { type: 'related', links } : null;
}
