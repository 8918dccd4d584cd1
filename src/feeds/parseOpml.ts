import { uniq, uniqBy } from 'es-toolkit/array';
import { countBy } from 'es-toolkit/set';
import { type Opml, parseOpml as parseOpmlDocument } from 'feedsmith';
import type { PickedFile } from '../core/fileExchange';
import { decodeText } from '../utils/decodeText';
import { formatCount } from '../utils/formatting';
import { FEED_SCHEME_PATTERN, resolveHttpUrl } from '../utils/urls';
import { UserError } from '../utils/userError';
import {
  BYTES_PER_MEGABYTE,
  MAX_OPML_BYTES,
  MAX_OPML_ENTRY_COUNT,
  MAX_OPML_FOLDER_COUNT,
} from './limits';
import { convertToPlainText } from './parsing/feedText';
import { hasOversizedNode } from './parsing/hasOversizedNode';

export interface OpmlFeed {
  url: string;
  title: string | null;
  /** The library's folders do not nest: this is the innermost one, or its path if that is ambiguous. */
  folderName: string | null;
}

export interface ParsedOpml {
  /** In document order, before deduplication. */
  feeds: OpmlFeed[];
  /** In document order, with the empty folders. */
  folderNames: string[];
  /** The names of the entries that have no http(s) URL. */
  invalidTitles: string[];
}

/** The names of a folder and its ancestors, the outermost first. */
type FolderPath = string[];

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
  const feeds: (Omit<OpmlFeed, 'folderName'> & { path: FolderPath })[] = [];
  const folderPaths = new Set<FolderPath>();
  const invalidTitles: string[] = [];

  function visitOutline(outline: Opml.Outline<string>, path: FolderPath): void {
    const title = convertToPlainText(outline.title ?? outline.text);
    const url = outline.xmlUrl && replaceFeedScheme(outline.xmlUrl);
    const isFeed = url !== undefined || (outline.type === 'rss' && !outline.outlines);
    const childPath = isFeed || !title ? path : [...path, title];
    if (url && resolveHttpUrl(url)) {
      feeds.push({ url, title: title === outline.xmlUrl ? null : title, path });
      folderPaths.add(path);
    } else if (isFeed) {
      invalidTitles.push(title ?? 'Unnamed entry');
    } else if (isEmptyFolder(outline)) {
      folderPaths.add(childPath);
    }
    outline.outlines?.forEach((child) => visitOutline(child, childPath));
  }

  const rootPath: FolderPath = [];
  parseOutlines(bytes).forEach((outline) => visitOutline(outline, rootPath));
  folderPaths.delete(rootPath);
  if (folderPaths.size > MAX_OPML_FOLDER_COUNT) {
    throw new UserError(`This file has more than ${formatCount(MAX_OPML_FOLDER_COUNT, 'folder')}`);
  }
  if (feeds.length + invalidTitles.length > MAX_OPML_ENTRY_COUNT) {
    throw new UserError(`This file has more than ${formatCount(MAX_OPML_ENTRY_COUNT, 'source')}`);
  }
  const namesByPath = nameFolders([...folderPaths]);
  return {
    feeds: feeds.map(({ path, ...feed }) => ({
      ...feed,
      folderName: namesByPath.get(path) ?? null,
    })),
    folderNames: uniq([...namesByPath.values()]),
    invalidTitles,
  };
}

/** `feed://` stands for http, from which a site that has moved to https redirects. */
function replaceFeedScheme(url: string): string {
  return url.replace(FEED_SCHEME_PATTERN, (scheme) => (scheme.endsWith('//') ? 'http://' : ''));
}

function isEmptyFolder({ outlines, type, url, htmlUrl }: Opml.Outline<string>): boolean {
  return !outlines && !url && !htmlUrl && (type === undefined || type === 'folder');
}

/** Work/News and Home/News become "Work / News" and "Home / News"; a unique name stays short. */
function nameFolders(paths: FolderPath[]): Map<FolderPath, string> {
  const getFullName = (path: FolderPath): string => path.join(' / ');
  const getShortName = (path: FolderPath): string => path.at(-1) ?? '';
  const distinctPaths = new Set(uniqBy(paths, (path) => getFullName(path).toLowerCase()));
  const countsByName = countBy(distinctPaths, (path) => getShortName(path).toLowerCase());
  return new Map(
    paths.map((path) => {
      const isUnique = countsByName.get(getShortName(path).toLowerCase()) === 1;
      return [path, isUnique ? getShortName(path) : getFullName(path)];
    }),
  );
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
