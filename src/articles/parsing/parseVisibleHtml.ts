import { type Document, DomHandler } from 'domhandler';
import { Parser } from 'htmlparser2';

/** Bounds the recursion of every function that traverses the result. */
const MAX_DEPTH = 100;

// prettier-ignore
const NON_CONTENT_TAGS = new Set([
  'annotation', 'button', 'canvas', 'dialog', 'noembed', 'noframes', 'rp', 'rt', 'script',
  'select', 'style', 'svg', 'template', 'textarea', 'title',
]);
const HIDDEN_STYLE_PATTERN = /display:\s*none/i;

function isVisible(tagName: string, attributes: Record<string, string>): boolean {
  const isHidden = 'hidden' in attributes || HIDDEN_STYLE_PATTERN.test(attributes.style ?? '');
  return !isHidden && !NON_CONTENT_TAGS.has(tagName);
}

/** Parses `html` without its invisible elements. Below `MAX_DEPTH`, only text is kept. */
export function parseVisibleHtml(html: string): Document {
  const handler = new DomHandler();
  let depth = 0;
  let invisibleDepth = 0;

  new Parser({
    onopentag(tagName, attributes) {
      depth += 1;
      if (invisibleDepth > 0 || !isVisible(tagName, attributes)) invisibleDepth += 1;
      else if (depth <= MAX_DEPTH) handler.onopentag(tagName, attributes);
      else handler.ontext(' ');
    },
    onclosetag() {
      if (invisibleDepth > 0) invisibleDepth -= 1;
      else if (depth <= MAX_DEPTH) handler.onclosetag();
      depth -= 1;
    },
    ontext(text) {
      if (invisibleDepth === 0) handler.ontext(text);
    },
  }).end(html);
  return handler.root;
}
