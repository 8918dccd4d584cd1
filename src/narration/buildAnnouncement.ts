import { getBodyText, TITLE_BLOCK_INDEX } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { cleanSpokenText } from './cleanSpokenText';
import type { Sentence } from './listSentences';

/** Speech engines limit the length of a request, and a feed does not limit that of a title. */
const MAX_ANNOUNCEMENT_LENGTH = 1000;

/** A shorter title, such as a name, can be a prefix of the body by coincidence. */
const MIN_PREFIX_LENGTH = 20;

/** Names the source, and then the title unless the body starts with it. */
export function buildAnnouncement({ sourceName, title, blocks }: ArticleDocument): Sentence {
  const isRepeated = startsWithTitle(getBodyText(blocks).slice(0, MAX_ANNOUNCEMENT_LENGTH), title);
  const announcement = `${sourceName}. ${isRepeated ? '' : title}`;
  const text = cleanSpokenText(announcement.slice(0, MAX_ANNOUNCEMENT_LENGTH));
  return { blockIndex: TITLE_BLOCK_INDEX, startOffset: 0, endOffset: title.length, text };
}

function startsWithTitle(body: string, title: string): boolean {
  const titleKey = buildComparisonKey(title);
  const [firstLine = ''] = body.split('\n');
  return titleKey.length < MIN_PREFIX_LENGTH
    ? buildComparisonKey(firstLine) === titleKey
    : buildComparisonKey(body).startsWith(titleKey);
}

function buildComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
