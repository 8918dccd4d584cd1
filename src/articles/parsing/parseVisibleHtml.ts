import { type Document, DomHandler } from 'domhandler';
import { decodeHTML, decodeHTMLAttribute } from 'entities';
import { mapValues } from 'es-toolkit/object';
import { type Handler, Parser } from 'htmlparser2';

/** Bounds the recursion of every function that traverses the result. */
const MAX_DEPTH = 100;

// prettier-ignore
const NON_CONTENT_TAGS = new Set([
  'annotation', 'annotation-xml', 'button', 'canvas', 'dialog', 'noembed', 'noframes',
  'rp', 'rt', 'script', 'select', 'style', 'svg', 'template', 'textarea', 'title',
]);
const HIDDEN_STYLE_PATTERN = /display:\s*none/i;

/** MathJax puts these copies of a formula on either side of the rendering that it shows. */
const FORMULA_COPY_CLASS_PATTERN = /MathJax_Preview|MJX_Assistive_MathML/;

/** KaTeX and MediaWiki follow a formula's MathML with a rendering that screen readers skip. */
function isFormulaCopy(attributes: Record<string, string>, followsFormula: boolean): boolean {
  if (followsFormula && attributes['aria-hidden'] === 'true') return true;
  return FORMULA_COPY_CLASS_PATTERN.test(attributes.class ?? '');
}

function isVisible(tagName: string, attributes: Record<string, string>): boolean {
  const isHidden = 'hidden' in attributes || HIDDEN_STYLE_PATTERN.test(attributes.style ?? '');
  return !isHidden && !NON_CONTENT_TAGS.has(tagName);
}

/** Parses `html` without its invisible elements. Below `MAX_DEPTH`, only text is kept. */
export function parseVisibleHtml(html: string): Document {
  const handler = new DomHandler();
  let depth = 0;
  let invisibleDepth = 0;
  let followsFormula = false;

  const callbacks: Partial<Handler> = {
    onopentag(tagName, encodedAttributes) {
      const attributes = mapValues(encodedAttributes, (value) => decodeHTMLAttribute(value));
      depth += 1;
      const isOmitted =
        !isVisible(tagName, attributes) || isFormulaCopy(attributes, followsFormula);
      if (invisibleDepth > 0 || isOmitted) invisibleDepth += 1;
      else if (depth <= MAX_DEPTH) handler.onopentag(tagName, attributes);
      else handler.ontext(' ');
    },
    onclosetag(tagName) {
      followsFormula ||= tagName === 'math' && invisibleDepth === 0;
      if (invisibleDepth > 0) invisibleDepth -= 1;
      else if (depth <= MAX_DEPTH) handler.onclosetag();
      depth -= 1;
    },
    ontext(encodedText) {
      if (invisibleDepth > 0) return;
      const text = decodeHTML(encodedText);
      followsFormula &&= text.trim() === '';
      handler.ontext(text);
    },
  };
  // With `decodeEntities`, the parser loops over every character instead of calling `indexOf`.
  new Parser(callbacks, { decodeEntities: false }).end(html);
  return handler.root;
}
