import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { DatabaseFileStore } from './databaseFileStore';

// The trailer follows the database's last page, where SQLite ignores it. The digest covers the
// whole file with `BLANK_TRAILER` in place, because a phone can natively hash only a whole file.
const TRAILER_PREFIX = 'earshot-md5:';
const BLANK_TRAILER = utf8ToBytes(TRAILER_PREFIX + '0'.repeat(32));

export async function appendChecksum(fileStore: DatabaseFileStore, name: string): Promise<void> {
  await fileStore.writeTail(name, BLANK_TRAILER, 0);
  const trailer = TRAILER_PREFIX + (await fileStore.computeMd5(name));
  await fileStore.writeTail(name, utf8ToBytes(trailer), BLANK_TRAILER.length);
}

/** Overwrites the file's digest, so it can be called only once for each copy. */
export async function verifyChecksum(
  fileStore: DatabaseFileStore,
  name: string,
): Promise<'valid' | 'invalid' | 'missing'> {
  const trailer = String.fromCharCode(...(await fileStore.readTail(name, BLANK_TRAILER.length)));
  if (!trailer.startsWith(TRAILER_PREFIX)) return 'missing';
  await fileStore.writeTail(name, BLANK_TRAILER, trailer.length);
  return trailer === TRAILER_PREFIX + (await fileStore.computeMd5(name)) ? 'valid' : 'invalid';
}
