import type { Element } from 'domhandler';
import { resolveHttpUrl } from '../../utils/urls';
import { type Container, type Mark, NO_FORMAT, type TextBlock, type TextFormat } from '../blocks';
import { getIntegerAttribute } from './elements';

/** What a text node inherits from its ancestors. */
export interface TextContext extends Pick<TextBlock, 'tag' | 'containers'> {
  format: TextFormat;
  /** Shared by the items of the nearest list, if that list is ordered. */
  itemCounter: { nextNumber: number } | null;
}

export const ROOT_CONTEXT: TextContext = {
  tag: 'p',
  containers: [],
  format: NO_FORMAT,
  itemCounter: null,
};

// prettier-ignore
const MARKS_BY_TAG = new Map<string, Mark>([
  ['b', 'strong'], ['dt', 'strong'], ['strong', 'strong'],
  ['cite', 'em'], ['em', 'em'], ['i', 'em'],
  ['del', 'del'], ['s', 'del'], ['strike', 'del'],
  ['code', 'code'], ['kbd', 'code'], ['tt', 'code'],
  ['sub', 'sub'], ['sup', 'sup'],
]);
// prettier-ignore
const HEADINGS_BY_TAG = new Map<string, TextBlock['tag']>([
  ['h1', 'h2'], ['h2', 'h2'], ['h3', 'h3'], ['h4', 'h4'], ['h5', 'h4'], ['h6', 'h4'],
]);

/** `serializeBlocks` repeats a link's URL for each of its spans. */
const MAX_LINK_LENGTH = 2048;

export function getChildFormat(element: Element, format: TextFormat, baseUrl?: string): TextFormat {
  if (element.name === 'a') {
    const url = resolveHttpUrl(element.attribs.href, baseUrl);
    return { ...format, href: url && url.length <= MAX_LINK_LENGTH ? url : null };
  }
  const mark = MARKS_BY_TAG.get(element.name);
  if (!mark || format.marks.includes(mark)) return format;
  return { ...format, marks: [...format.marks, mark] };
}

/** Returns the context inside the block-level `element`. Entering an item advances its counter. */
export function enterBlock(element: Element, context: TextContext, id: number): TextContext {
  function addContainer(container: Omit<Container, 'id'>): TextContext {
    return { ...context, containers: [...context.containers, { id, ...container }] };
  }

  const { itemCounter } = context;
  switch (element.name) {
    case 'blockquote':
      return addContainer({ tag: 'blockquote' });
    case 'ul':
      return { ...addContainer({ tag: 'ul' }), itemCounter: null };
    case 'ol': {
      const nextNumber = getIntegerAttribute(element, 'start') ?? 1;
      return { ...addContainer({ tag: 'ol' }), itemCounter: { nextNumber } };
    }
    case 'li':
      return addContainer({
        tag: 'li',
        itemNumber: itemCounter ? itemCounter.nextNumber++ : undefined,
      });
    default:
      return { ...context, tag: HEADINGS_BY_TAG.get(element.name) ?? context.tag };
  }
}
