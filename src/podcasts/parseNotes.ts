import type { Block, TextBlock } from '../articles/blocks';
import { parseBlocks } from '../articles/parseBlocks';
import { splitIntoRuns } from '../articles/splitIntoRuns';
import type { EpisodeDetail } from '../database/repositories/episodeRepository';
import { parseDuration } from '../feeds/parsing/parseDuration';

const LINE_MARKUP_PATTERN = /<(?:p|br|div|li|h\d|table|pre)[\s/>]/i;
/** "7:30" or "1:07:30", but not a time of day such as "7:30 pm". */
const TIMESTAMP_PATTERN =
  /(?<![\w:.])(?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d(?!\w|:\d|\s?(?:[ap]\.?m|uhr|utc|gmt)\b)/gi;
/** A media fragment. No publisher's link starts with it, because `parseBlocks` makes those absolute. */
const TIMESTAMP_HREF_PREFIX = '#t=';

/** Returns the seconds in the `href` of a timestamp, or null for any other link. */
export function parseTimestampHref(href: string): number | null {
  return href.startsWith(TIMESTAMP_HREF_PREFIX)
    ? Number(href.slice(TIMESTAMP_HREF_PREFIX.length))
    : null;
}

/** Parses an episode's notes. Each timestamp within the episode becomes a link. */
export function parseNotes({
  notesHtml,
  siteUrl,
  durationSec,
}: Pick<EpisodeDetail, 'notesHtml' | 'siteUrl' | 'durationSec'>): Block[] {
  return parseBlocks(restoreLineBreaks(notesHtml), siteUrl).map((block) =>
    block.type === 'text' ? linkTimestamps(block, durationSec ?? Infinity) : block,
  );
}

/** Notes with no markup for lines are plain text, even if they have links. */
function restoreLineBreaks(html: string): string {
  if (LINE_MARKUP_PATTERN.test(html)) return html;
  return html
    .split(/\n\s*\n/)
    .map((paragraph) => `<p>${paragraph.trim().replaceAll('\n', '<br>')}</p>`)
    .join('');
}

function linkTimestamps(block: TextBlock, durationSec: number): TextBlock {
  const timestamps = [...block.text.matchAll(TIMESTAMP_PATTERN)]
    .map(({ 0: text, index }) => ({
      startOffset: index,
      endOffset: index + text.length,
      positionSec: parseDuration(text) ?? 0,
    }))
    .filter(({ positionSec }) => positionSec < durationSec);
  const positionsByOffset = new Map(
    timestamps.map(({ startOffset, positionSec }) => [startOffset, positionSec]),
  );
  const spans = splitIntoRuns(block, timestamps).flatMap((run) => {
    const positionSec = positionsByOffset.get(run.startOffset);
    if (positionSec === undefined) return run.spans;
    return run.spans.map((span) => ({ ...span, href: TIMESTAMP_HREF_PREFIX + positionSec }));
  });
  return { ...block, spans };
}
