import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const MAX_LEADING_WHITESPACE_BYTES = 4096;

/** The encoding is the byte order mark's, else `charset`, else the declared one, else UTF-8. */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  // The XML declaration is read only at the first byte, and servers often send blank lines first.
  const startIndex = bytes
    .subarray(0, MAX_LEADING_WHITESPACE_BYTES)
    .findIndex((byte) => !WHITESPACE_BYTES.includes(byte));
  const encoding = getEncoding(bytes.subarray(startIndex), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  return legacyHookDecode(bytes, encoding);
}
