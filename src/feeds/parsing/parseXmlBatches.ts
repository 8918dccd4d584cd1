import { parseAtomFeed, parseRdfFeed, parseRssFeed } from 'feedsmith';
import { FeedError } from '../feedError';
import { hasOversizedNode } from './hasOversizedNode';
import { mapAtomFeed } from './mapAtomFeed';
import { mapRssFeed } from './mapRssFeed';
import { prepareXml } from './prepareXml';
import type { RawFeed } from './rawFeed';
import { splitXml } from './splitXml';

const ROOT_ELEMENT_PATTERN = /<(?:\w{1,20}:)?(rss|feed|rdf|html)[\s>]/i;
const RDF_SEQUENCE_PATTERN = /(<\/?(?:[\w.-]{1,20}:)?)seq\b/gi;

/** Parses RSS 2.0, RSS 1.0 or Atom. Each result has the feed's metadata and a batch of its items. */
export function* parseXmlBatches(text: string): Generator<RawFeed> {
  const root = ROOT_ELEMENT_PATTERN.exec(text);
  const rootName = root?.[1]?.toLowerCase();
  if (!root || rootName === 'html') throw new FeedError('notAFeed');

  // A server may print a warning before the root element.
  for (const batch of splitXml(text.slice(root.index))) {
    const xml = prepareXml(batch);
    if (hasOversizedNode(xml)) throw new FeedError('tooLarge');
    yield parseXml(xml, rootName);
  }
}

function parseXml(xml: string, rootName: string | undefined): RawFeed {
  try {
    if (rootName === 'feed') return mapAtomFeed(parseAtomFeed(xml));
    if (rootName === 'rss') return mapRssFeed(parseRssFeed(xml));
    // feedsmith sorts by an `rdf:Seq` in quadratic time, and drops the items that it omits.
    return mapRssFeed(parseRdfFeed(xml.replace(RDF_SEQUENCE_PATTERN, '$1Bag')));
  } catch (error) {
    throw new FeedError('malformed', { cause: error });
  }
}
