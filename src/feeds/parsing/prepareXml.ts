import { FeedError } from '../feedError';
import { MAX_FEED_TAG_COUNT } from '../limits';
import { parseDuration } from './parseDuration';

const ROOT_ELEMENT_PATTERN = /<(?:\w{1,20}:)?(rss|feed|rdf|html)[\s>]/i;
const DURATION_ELEMENT_PATTERN = /<itunes:duration>(?:<!\[CDATA\[)?([^<\]]{1,50})(?:\]\]>)?<\//g;

/**
 * Returns `text` from its root element on, in the form that feedsmith reads correctly. It rejects
 * a server's warning before the XML, keeps carriage returns and drops a duration such as "45 min".
 */
export function prepareXml(text: string): string {
  const root = ROOT_ELEMENT_PATTERN.exec(text);
  if (!root || root[1]?.toLowerCase() === 'html') throw new FeedError('notAFeed');
  assertTagCount(text);
  return text
    .slice(root.index)
    .replace(/\r\n?/g, '\n')
    .replace(
      DURATION_ELEMENT_PATTERN,
      (_element, duration: string) => `<itunes:duration>${parseDuration(duration) ?? ''}</`,
    );
}

/** The HTML inside a CDATA section is text to the parser, so its tags do not count. */
function assertTagCount(xml: string): void {
  let index = xml.indexOf('<');
  for (let tagCount = 1; index !== -1; tagCount += 1) {
    if (tagCount > MAX_FEED_TAG_COUNT) throw new FeedError('tooLarge');
    const endIndex = xml.startsWith('<![CDATA[', index) ? xml.indexOf(']]>', index) : index;
    if (endIndex === -1) throw new FeedError('malformed');
    index = xml.indexOf('<', endIndex + 1);
  }
}
