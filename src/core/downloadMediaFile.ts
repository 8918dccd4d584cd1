import type { DownloadOptions, FileLocation, FileStore } from './fileStore';

const HEADER_BYTE_COUNT = 1024;
/** The "binary data bytes" of the MIME Sniffing Standard, which no text has. */
const BINARY_BYTE_PATTERN = /[\x00-\x08\x0b\x0e-\x1a\x1c-\x1f]/;
const ROOT_ELEMENT_PATTERN = /<([a-z]+)/i;

/**
 * Downloads audio or an image, and rejects, keeping no file, if the response is text. A captive
 * portal or an expired link answers with status 200 and a page, JSON, a sentence or nothing.
 */
export async function downloadMediaFile(
  fileStore: FileStore,
  location: FileLocation,
  url: string,
  options?: DownloadOptions,
): Promise<string> {
  const uri = await fileStore.downloadFile(location, url, options);
  const header = await fileStore.readFileHeader(location, HEADER_BYTE_COUNT);
  const text = String.fromCharCode(...header);
  const isSvg = ROOT_ELEMENT_PATTERN.exec(text)?.[1] === 'svg';
  if (isSvg || BINARY_BYTE_PATTERN.test(text)) return uri;
  await fileStore.deleteFile(location);
  throw new Error(`The download of ${location.name} is text, not audio or an image`);
}
