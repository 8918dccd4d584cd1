import { type Opml, parseOpml as parseOpmlDocument } from 'feedsmith';
import type { PickedFile } from '../core/fileExchange';
import { formatCount } from '../utils/formatting';
import { resolveHttpUrl } from '../utils/urls';
import { UserError } from '../utils/userError';
import { BYTES_PER_MEGABYTE, MAX_OPML_BYTES, MAX_OPML_ENTRY_COUNT } from './limits';
import { decodeText } from './parsing/decodeText';
import { convertToPlainText } from './parsing/feedText';
import { hasOversizedNode } from './parsing/hasOversizedNode';

export interface OpmlFeed {
  url: string;
  title: string | null;
  /** The innermost folder, because the library's folders do not nest. */
  folderName: string | null;
}

export interface ParsedOpml {
  /** In document order, before deduplication. */
  feeds: OpmlFeed[];
  invalidCount: number;
  /** The names of the entries that have no http(s) URL. */
  invalidTitles: string[];
}

export type OpmlFile = Pick<PickedFile, 'byteCount' | 'readBytes'>;

/** Refuses an oversized `file` without reading it. */
export async function readOpmlFile(file: OpmlFile): Promise<ParsedOpml> {
  assertOpmlSize(file.byteCount);
  return parseOpml(await file.readBytes());
}

function assertOpmlSize(byteCount: number): void {
  if (byteCount > MAX_OPML_BYTES) {
    const limit = `${MAX_OPML_BYTES / BYTES_PER_MEGABYTE} MB`;
    throw new UserError(`This file is over the ${limit} limit`);
  }
}

/** Throws a `UserError` if `bytes` is too large or has no OPML structure. */
export function parseOpml(bytes: Uint8Array): ParsedOpml {
  assertOpmlSize(bytes.length);
  const feeds: OpmlFeed[] = [];
  const invalidTitles: string[] = [];

  function visitOutline(outline: Opml.Outline<string>, folderName: string | null): void {
    const title = convertToPlainText(outline.title ?? outline.text);
    const url = outline.xmlUrl;
    const isFeed = url !== undefined || (outline.type === 'rss' && !outline.outlines);
    if (url && resolveHttpUrl(url)) {
      feeds.push({ url, title: title === url ? null : title, folderName });
    } else if (isFeed) invalidTitles.push(title ?? 'Unnamed entry');
    outline.outlines?.forEach((child) => visitOutline(child, isFeed ? folderName : title));
  }

  parseOutlines(bytes).forEach((outline) => visitOutline(outline, null));
  if (feeds.length + invalidTitles.length > MAX_OPML_ENTRY_COUNT) {
    throw new UserError(`This file has more than ${formatCount(MAX_OPML_ENTRY_COUNT, 'source')}`);
  }
  return { feeds, invalidCount: invalidTitles.length, invalidTitles };
}

function parseOutlines(bytes: Uint8Array): Opml.Outline<string>[] {
  try {
    const text = decodeText(bytes);
    // feedsmith accepts a file that is cut between two tags, and rejects one with no outline.
    if (!/<\/opml\s*>/i.test(text)) throw new Error('The opml element has no end tag');
    if (hasOversizedNode(text)) throw new Error('A node exceeds MAX_XML_NODE_LENGTH');
    if (!/<outline/i.test(text)) return [];
    return parseOpmlDocument(text).body?.outlines ?? [];
  } catch (error) {
    throw new UserError('Not a valid OPML file', { cause: error });
  }
}
