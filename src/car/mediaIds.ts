import { queueItems } from '../database/schema';

/** The native code also names the root and the four tabs. */
const LIST_TYPES = [
  'root',
  'feeds',
  'folders',
  'queue',
  'podcasts',
  'unread',
  'saved',
  'commute',
] as const;
const ROW_TYPES = ['feed', 'folder', 'show', ...queueItems.refType.enumValues] as const;

/** A node of the browse tree. `id` is the key of a database row. */
export type MediaNode =
  { type: (typeof LIST_TYPES)[number] } | { type: (typeof ROW_TYPES)[number]; id: number };

const HEADLINES_PREFIX = 'headlines/';
const MEDIA_ID_PATTERN = /^(?:play\/|headlines\/)?([a-z]+)(?::(\d+))?$/;

export function formatMediaId(node: MediaNode): string {
  return 'id' in node ? `${node.type}:${node.id}` : node.type;
}

/** A car identifies rows by id, so the row that plays a list differs from the one that opens it. */
export function formatPlayableId(node: MediaNode): string {
  return `play/${formatMediaId(node)}`;
}

/** Returns the id of the row that plays the headlines of the list `node`. */
export function formatHeadlinesId(node: MediaNode): string {
  return HEADLINES_PREFIX + formatMediaId(node);
}

export function isHeadlinesId(mediaId: string): boolean {
  return mediaId.startsWith(HEADLINES_PREFIX);
}

/** Accepts the result of any `format` function. Returns null for any other `mediaId`. */
export function parseMediaId(mediaId: string): MediaNode | null {
  const [, typeName, digits] = MEDIA_ID_PATTERN.exec(mediaId) ?? [];
  const listType = LIST_TYPES.find((type) => type === typeName);
  const rowType = ROW_TYPES.find((type) => type === typeName);
  if (rowType && digits) return { type: rowType, id: Number(digits) };
  return listType ? { type: listType } : null;
}
