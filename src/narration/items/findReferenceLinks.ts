import { type CharacterRange, listLinks } from '../../articles/blocks';
import { countWords } from '../../utils/countWords';
import { getUnlinkedText, listMatches, listSpans, type Segment, sliceSegment } from './segments';

const MAX_LABEL_WORD_COUNT = 4;
const CONTEXT_LENGTH = 30;

/** "#12", "owner/project#12", "bug 12", "GH-12", or a commit's hash. */
// prettier-ignore
const CHANGE_ID = [
  '(?:[\\w.-]{1,40}/[\\w.-]{1,40})?#\\d+', '(?:(?:\\w{1,20} )?bug|issue|ticket|gh|[mp]r)[ #!-]{1,2}\\d+',
  '\\b(?=[a-f]{0,39}\\d)(?=\\d{0,39}[a-f])[\\da-f]{7,40}\\b',
].join('|');

/** The text of a link that names only the kind of its target. */
// prettier-ignore
const LABELS = [
  CHANGE_ID, '(?:perma)?link', 'lien', 'enlace', 'source', 'quelle', 'ref', 'archived?', 'mirror',
  'commit', 'change(?:log|set)?', 'diff', 'patch', 'pr', '(?:merge|pull) request', 'bug(?: report)?', 'issue', 'docs', 'demo',
  'pdf', 'paper', 'preprint', 'abstract', 'slides', 'video', 'audio', 'mp3', 'transcript', 'screenshots?', 'pic',
  'tweet', 'toot', 'thread', 'discussion', 'comments', 'previously', 'hacker news', 'hn', 'mastodon',
];
const LABEL_PATTERN = new RegExp(`^[([]?(?:${LABELS.join('|')})(?: \\d\\d?)?[.)\\]]?$`, 'i');

const ASIDE_PATTERN = / ?[([][^()[\]]{1,400}[)\]]/g;
const CREDIT_PATTERN = /^ ?[([](?:via|h\/t|hat tip)\b/i;
/** What joins the links and names of a reference. */
const CONNECTOR_PATTERN = /\bby .*|@\S+|\b(?:and|closes|fixes|h\/t|in|see|thanks|tip|to|via)\b/g;
const LOWER_CASE_WORD_PATTERN = /(?<![\wÀ-ž'’-])[a-z]{2}/;
const SENTENCE_END_PATTERN = /[.!?]["”)]? ?$/;
/** It excludes an abbreviation before a name, and a quotation before its speaker. */
const STATEMENT_END_PATTERN = /(?: [a-zß-ÿ]{4,}|\))[.!] $/;

/** The author, number and commit of a change in release notes, outside any brackets. */
// prettier-ignore
const CHANGE_REFERENCE_PATTERN = new RegExp([
  `(?: by @[\\w[\\]-]{1,40}|(?<=first contribution)) in (?:${CHANGE_ID}|https?:\\S+)$`,
  `(?:,|(?<=\\.)) (?:closes|fixes|refs|resolves|see)(?:,? (?:${CHANGE_ID})){1,6}\\.?$`,
  `^(?:(?:${CHANGE_ID})(?::| -)? ){1,2}(?:(?:by|from) \\S{1,40} - )?(?!(?:and|by|from|ha[ds]|is|was) )`,
].join('|'), 'gi');

/** Finds the links that an author appends to a statement, such as "(slides, video)" or "Commit." */
export function findReferenceLinks(lines: Segment[]): Segment[] {
  return lines.filter(hasLink).flatMap((line) => {
    const links = listLinkSegments(line);
    const isListItem = line.block.listMarker !== null;
    return [
      ...listMatches(line, ASIDE_PATTERN).filter((aside) => isReference(aside, links)),
      ...links.filter((link) => isAppended(link, line)),
      ...(isListItem ? listMatches(line, CHANGE_REFERENCE_PATTERN).filter(hasLink) : []),
    ];
  });
}

function hasLink(segment: Segment): boolean {
  return listSpans(segment).some(({ href }) => href !== null);
}

function isInside(inner: CharacterRange, outer: CharacterRange): boolean {
  return inner.startOffset >= outer.startOffset && inner.endOffset <= outer.endOffset;
}

function listLinkSegments(line: Segment): Segment[] {
  return listLinks({ text: line.block.text, spans: listSpans(line) })
    .filter((link) => isInside(link, line))
    .map(({ startOffset, endOffset }) =>
      sliceSegment(line, startOffset - line.startOffset, endOffset - line.startOffset),
    );
}

function getPrecedingText({ block, startOffset }: Segment): string {
  return block.text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset);
}

/** Whether `aside` has only short links and names, and shows that the links are not prose. */
function isReference(aside: Segment, lineLinks: Segment[]): boolean {
  const links = lineLinks.filter((link) => isInside(link, aside));
  if (links.length === 0 || links.some(({ text }) => countWords(text) > MAX_LABEL_WORD_COUNT)) {
    return false;
  }
  const unlinkedText = getUnlinkedText(aside).replace(CONNECTOR_PATTERN, '');
  const isSource = aside.text.endsWith(']') && SENTENCE_END_PATTERN.test(getPrecedingText(aside));
  const isMenu = links.length > 1 && /[/|]/.test(unlinkedText);
  const hasLabel = links.some(({ text }) => LABEL_PATTERN.test(text));
  return (
    !LOWER_CASE_WORD_PATTERN.test(unlinkedText) &&
    (hasLabel || isSource || isMenu || CREDIT_PATTERN.test(aside.text))
  );
}

/** Whether `link` follows a sentence, and is a label by itself or a few words that end the line. */
function isAppended(link: Segment, line: Segment): boolean {
  const before = getPrecedingText(link);
  const after = line.text.slice(link.endOffset - line.startOffset);
  if (line.block.tag !== 'p' || !SENTENCE_END_PATTERN.test(before)) return false;
  if (LABEL_PATTERN.test(link.text)) return link.text.endsWith('.') || /^(?:$|\.| \()/.test(after);
  return (
    after === '' &&
    STATEMENT_END_PATTERN.test(before) &&
    countWords(link.text) <= MAX_LABEL_WORD_COUNT &&
    /\w/.test(link.text) &&
    !/[.!?:…]$/.test(link.text)
  );
}
