import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** The encoding is the byte order mark's, else `charset`, else the declared one, else UTF-8. */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  const encoding = getEncoding(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  return new TextDecoder(encoding).decode(bytes);
}
