import { Parser } from 'htmlparser2';
import { resolveHttpUrl } from '../../utils/urls';

const IMAGE_TAG_PATTERN = /<img\s[^<>]*>/gi;
const DECORATION_PATTERN =
  /emoji|smil(?:ey|ies)|avatar|badge|feedburner|\/(?:pixel|track\w*)[./?]/i;
const MIN_IMAGE_SIZE = 60;

/** Returns the first image in `html` that is not a tracking pixel, an emoji or a button. */
export function findContentImage(html: string, baseUrl: string | undefined): string | null {
  if (html.search(IMAGE_TAG_PATTERN) === -1) return null;
  let imageUrl: string | null = null;
  const parser = new Parser({
    onopentag(_tagName, { src = '', width = '', height = '' }) {
      const isSmall = [width, height].some((size) => parseInt(size, 10) < MIN_IMAGE_SIZE);
      if (!isSmall && !DECORATION_PATTERN.test(src)) imageUrl = resolveHttpUrl(src, baseUrl);
    },
  });
  for (const [tag] of html.matchAll(IMAGE_TAG_PATTERN)) {
    parser.write(tag);
    if (imageUrl) break;
  }
  return imageUrl;
}
