import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the hexadecimal MD5 digest of `text` in UTF-8. */
export function computeMd5(text: string): string {
  return bytesToHex(md5(utf8ToBytes(text)));
}
