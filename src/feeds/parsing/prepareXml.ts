import { decodeHTMLStrict } from 'entities';
import { parseDuration } from './parseDuration';

const CONTENT_ELEMENT_PATTERN =
  /(<(?:description|summary|content|content:encoded)(?:\s[^<>]*)?>)([^<]+)/g;
const DURATION_ELEMENT_PATTERN = /<itunes:duration>(?:<!\[CDATA\[)?([^<\]]{1,50})(?:\]\]>)?<\//g;

/**
 * Returns `xml` in the form that feedsmith reads correctly and quickly. It would drop a duration
 * such as "45 min", and it reads escaped HTML several times slower than a CDATA section.
 */
export function prepareXml(xml: string): string {
  const normalizedXml = normalizeDurations(xml);
  if (!normalizedXml.includes('&lt;')) return normalizedXml;
  return normalizedXml.split(']]>').map(convertEscapedContent).join(']]>');
}

function normalizeDurations(xml: string): string {
  if (!xml.includes('<itunes:duration>')) return xml;
  return xml.replace(
    DURATION_ELEMENT_PATTERN,
    (_element, duration: string) => `<itunes:duration>${parseDuration(duration) ?? ''}</`,
  );
}

/** Skips the CDATA section at the end of `segment`, whose HTML can have a `summary` element. */
function convertEscapedContent(segment: string): string {
  const cdataIndex = segment.indexOf('<![CDATA[');
  const markup = cdataIndex === -1 ? segment : segment.slice(0, cdataIndex);
  const convertedMarkup = markup.replace(
    CONTENT_ELEMENT_PATTERN,
    (_element, startTag: string, text: string) => startTag + convertToCdata(text),
  );
  return convertedMarkup + segment.slice(markup.length);
}

/** Returns `text` unchanged if it is not escaped HTML. */
function convertToCdata(text: string): string {
  if (!text.includes('&lt;')) return text;
  // These are nearly all the entities, and `replaceAll` runs natively.
  const html = decodeHTMLStrict(
    text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&quot;', '"'),
  );
  // A CDATA section cannot contain `]]>`, and feedsmith would remove an XML comment from inside it.
  const sections = html.replaceAll(']]>', ']]]]><![CDATA[>').replaceAll('<!--', '<]]><![CDATA[!--');
  return `<![CDATA[${sections}]]>`;
}
