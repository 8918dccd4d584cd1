import type { Element } from 'domhandler';
import { resolveHttpUrl } from '../../utils/urls';
import { type ArticleImage, type Block, createMediaBlock, EMPTY_TEXT } from '../blocks';
import { findChildren, findDescendant, findDescendants, getIntegerAttribute } from './elements';
import { readRichText } from './readRichText';

/** An image or frame with a side of at most this many pixels is a tracker or a spacer. */
const MAX_TRACKER_SIZE = 2;
/** Some publishing systems fill `alt` with the file's name. */
const IMAGE_FILE_NAME_PATTERN = /\.(?:gif|jpe?g|png|svg|webp)$/i;
const POST_CLASS_PATTERN = /twitter-tweet|instagram-media|(?:tiktok|reddit|bluesky|mastodon)-embed/;

function isTracker(element: Element): boolean {
  return ['width', 'height'].some(
    (name) => (getIntegerAttribute(element, name) ?? Infinity) <= MAX_TRACKER_SIZE,
  );
}

function getSourceUrl(element: Element, baseUrl?: string): string | null {
  if (isTracker(element)) return null;
  const { src, 'data-src': lazySource } = element.attribs;
  return resolveHttpUrl(lazySource, baseUrl) ?? resolveHttpUrl(src, baseUrl);
}

export function readImage(element: Element, baseUrl?: string): ArticleImage | null {
  const url = getSourceUrl(element, baseUrl);
  if (!url) return null;
  const alt = element.attribs.alt?.trim() ?? '';
  return {
    url,
    imageId: element.attribs['data-image-id'] || null,
    width: getIntegerAttribute(element, 'width'),
    height: getIntegerAttribute(element, 'height'),
    alt: IMAGE_FILE_NAME_PATTERN.test(alt) ? '' : alt,
    title: element.attribs.title?.replace(/\s+/g, ' ').trim(),
    caption: EMPTY_TEXT,
  };
}

export function convertImage(element: Element, baseUrl?: string): Block | null {
  const image = readImage(element, baseUrl);
  return image && { type: 'image', image };
}

export function convertFrame(element: Element, baseUrl?: string): Block | null {
  const url = getSourceUrl(element, baseUrl);
  return url ? createMediaBlock(url) : null;
}

export function convertPlayer(element: Element, baseUrl?: string): Block | null {
  const source = element.attribs.src ?? findChildren(element, 'source')[0]?.attribs.src;
  const url = resolveHttpUrl(source, baseUrl);
  if (!url) return null;
  return createMediaBlock(url, {
    kind: element.name === 'video' ? 'video' : 'audio',
    posterUrl: resolveHttpUrl(element.attribs.poster, baseUrl),
  });
}

/** Converts the server's `<figure data-block="embed">`. */
export function convertEmbed(element: Element, baseUrl?: string): Block | null {
  const url = resolveHttpUrl(element.attribs['data-url'], baseUrl);
  if (element.attribs['data-block'] !== 'embed' || !url) return null;
  return createMediaBlock(url, {
    post: readRichText(findDescendant(element, 'blockquote'), baseUrl),
    caption: readRichText(findChildren(element, 'figcaption')[0], baseUrl),
  });
}

/** Converts a platform's own embed markup, in which the last link is the post's permalink. */
export function convertQuotedPost(element: Element, baseUrl?: string): Block | null {
  if (!POST_CLASS_PATTERN.test(element.attribs.class ?? '')) return null;
  const permalink = element.attribs.cite ?? findDescendants(element, 'a').at(-1)?.attribs.href;
  const url = resolveHttpUrl(permalink, baseUrl);
  return url ? createMediaBlock(url, { post: readRichText(element, baseUrl) }) : null;
}
