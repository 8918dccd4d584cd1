import { legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { ResultType, Sniffer } from 'encoding-sniffer/sniffer';
import { attempt } from 'es-toolkit/util';

const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const MAX_LEADING_WHITESPACE_BYTES = 4096;
/** chardet takes several times as long as parsing the same bytes. */
const MAX_DETECTION_BYTES = 16 * 1024;
/** ISO-2022-JP is the one legacy encoding whose text is valid UTF-8. */
const ISO_2022_ESCAPE = '\x1b$';

/** Bytes that are valid UTF-8 are read as UTF-8, whatever their label. */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text !== null && !text.includes(ISO_2022_ESCAPE)) return text;
  return legacyHookDecode(bytes, findEncoding(bytes, charset));
}

/** Returns the byte order mark's encoding, else `charset`, else the declared or the detected one. */
function findEncoding(bytes: Uint8Array, charset?: string): string {
  // The XML declaration is read only at the first byte, and servers often send blank lines first.
  const startIndex = bytes
    .subarray(0, MAX_LEADING_WHITESPACE_BYTES)
    .findIndex((byte) => !WHITESPACE_BYTES.includes(byte));
  // Many servers label every response UTF-8, so that label yields to the document's own.
  const isUtf8Label = normalizeEncoding(charset ?? '') === 'utf-8';
  const sniffer = new Sniffer({ transportLayerEncodingLabel: isUtf8Label ? undefined : charset });
  sniffer.write(bytes.subarray(startIndex));
  if (sniffer.resultType !== ResultType.DEFAULT) return sniffer.encoding;
  if (isUtf8Label) return 'utf-8';
  return normalizeEncoding(detect(bytes.subarray(0, MAX_DETECTION_BYTES)) ?? '') ?? 'utf-8';
}

/** Returns the `charset` parameter of a `Content-Type` header. */
export function parseCharset(contentType: string): string | undefined {
  return /charset=["']?([\w:.-]+)/i.exec(contentType)?.[1];
}
