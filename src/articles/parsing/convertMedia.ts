import type { Element } from 'domhandler';
import { resolveHttpUrl } from '../../utils/urls';
import type { ArticleImage, Block, MediaBlock } from '../blocks';
import {
  findChildren,
  findDescendant,
  findDescendants,
  getIntegerAttribute,
  getText,
} from './elements';

/** An image or frame with a side of at most this many pixels is a tracker or a spacer. */
const MAX_TRACKER_SIZE = 2;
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

export function createMediaBlock(
  url: string | null,
  fields?: Partial<MediaBlock>,
): MediaBlock | null {
  if (!url) return null;
  return {
    type: 'media',
    kind: 'embed',
    url,
    posterUrl: null,
    postText: '',
    caption: '',
    ...fields,
  };
}

export function readImage(element: Element, baseUrl?: string): ArticleImage | null {
  const url = getSourceUrl(element, baseUrl);
  if (!url) return null;
  return {
    url,
    imageId: element.attribs['data-image-id'] || null,
    width: getIntegerAttribute(element, 'width'),
    height: getIntegerAttribute(element, 'height'),
    alt: element.attribs.alt?.trim() ?? '',
    caption: '',
  };
}

export function convertImage(element: Element, baseUrl?: string): Block | null {
  const image = readImage(element, baseUrl);
  return image && { type: 'image', image };
}

export function convertFrame(element: Element, baseUrl?: string): Block | null {
  return createMediaBlock(getSourceUrl(element, baseUrl));
}

export function convertPlayer(element: Element, baseUrl?: string): Block | null {
  const source = element.attribs.src ?? findChildren(element, 'source')[0]?.attribs.src;
  return createMediaBlock(resolveHttpUrl(source, baseUrl), {
    kind: element.name === 'video' ? 'video' : 'audio',
    posterUrl: resolveHttpUrl(element.attribs.poster, baseUrl),
  });
}

/** Converts the server's `<figure data-block="embed">`. */
export function convertEmbed(element: Element, baseUrl?: string): Block | null {
  if (element.attribs['data-block'] !== 'embed') return null;
  return createMediaBlock(resolveHttpUrl(element.attribs['data-url'], baseUrl), {
    postText: getText(findDescendant(element, 'blockquote')),
    caption: getText(findChildren(element, 'figcaption')[0]),
  });
}

/** Converts a platform's own embed markup, in which the last link is the post's permalink. */
export function convertQuotedPost(element: Element, baseUrl?: string): Block | null {
  if (!POST_CLASS_PATTERN.test(element.attribs.class ?? '')) return null;
  const permalink = element.attribs.cite ?? findDescendants(element, 'a').at(-1)?.attribs.href;
  return createMediaBlock(resolveHttpUrl(permalink, baseUrl), { postText: getText(element) });
}
