import { escapeUTF8 } from 'entities/escape';

type Attributes = Record<string, string | number | null | undefined>;

/** Escapes the values of `attributes` and omits those that are null or undefined. */
export function renderStartTag(tagName: string, attributes: Attributes = {}): string {
  const pairs = Object.entries(attributes).map(([name, value]) =>
    value === null || value === undefined ? '' : ` ${name}="${escapeUTF8(String(value))}"`,
  );
  return `<${tagName}${pairs.join('')}>`;
}

export function renderElement(tagName: string, innerHtml: string, attributes?: Attributes): string {
  return `${renderStartTag(tagName, attributes)}${innerHtml}</${tagName}>`;
}

/** Escapes `text`. Returns an empty string if it is empty. */
export function renderTextElement(tagName: string, text: string, attributes?: Attributes): string {
  return text && renderElement(tagName, escapeUTF8(text), attributes);
}
