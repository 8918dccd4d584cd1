import { type AnyFeed, DetectError, parseFeed as parseAnyFeed } from 'feedsmith';
import { FeedError } from '../feedError';
import { decodeText } from './decodeText';
import { mapAtomFeed } from './mapAtomFeed';
import { mapJsonFeed } from './mapJsonFeed';
import { mapRssFeed } from './mapRssFeed';
import { parseDuration } from './parseDuration';
import type { RawFeed } from './rawFeed';

const DURATION_ELEMENT_PATTERN = /<itunes:duration>(?:<!\[CDATA\[)?([^<\]]{1,50})(?:\]\]>)?<\//g;

export function parseRawFeed(bytes: Uint8Array, charset: string | undefined): RawFeed {
  const { format, feed } = parseDocument(bytes, charset);
  if (format === 'atom') return mapAtomFeed(feed);
  if (format === 'json') return mapJsonFeed(feed);
  return mapRssFeed(feed);
}

function parseDocument(bytes: Uint8Array, charset: string | undefined): AnyFeed {
  try {
    const text = decodeText(bytes, charset).trim();
    return parseAnyFeed(text.startsWith('{') ? text : normalizeXml(text));
  } catch (error) {
    throw new FeedError(error instanceof DetectError ? 'notAFeed' : 'malformed', { cause: error });
  }
}

/**
 * feedsmith rejects a server's warning before the XML declaration, keeps carriage returns and
 * drops a duration that is not in seconds or `h:mm:ss`.
 */
function normalizeXml(xml: string): string {
  const startIndex = xml.search(/<(?:\?xml|rss|feed|rdf:RDF)[\s>]/i);
  return xml
    .slice(Math.max(startIndex, 0))
    .replaceAll('\r\n', '\n')
    .replace(
      DURATION_ELEMENT_PATTERN,
      (_element, duration: string) => `<itunes:duration>${parseDuration(duration) ?? ''}</`,
    );
}
