import type { RssFeed } from 'feedsmith';
import { convertToHtml } from './feedText';
import type { RawItem } from './rawFeed';

type ItemExtensions = Pick<RssFeed.Item<string>, 'itunes' | 'media' | 'psc' | 'xml'>;

/** Maps the namespaces that RSS and Atom share. Their text stands in for a missing `contentHtml`. */
export function mapItemExtensions(
  { itunes, media, psc, xml }: ItemExtensions,
  contentHtml: string | undefined,
): Partial<RawItem> {
  const group = media?.groups?.[0];
  const contents = [...(media?.contents ?? []), ...(group?.contents ?? [])];
  const thumbnails = media?.thumbnails ?? group?.thumbnails ?? contents[0]?.thumbnails;
  const description = group?.description ?? media?.description;
  return {
    baseUrl: xml?.base,
    contentHtml: contentHtml ?? convertToHtml(itunes?.summary ?? description?.value),
    imageUrl: itunes?.image ?? thumbnails?.[0]?.url,
    mediaContents: contents.map(({ url, type, medium, duration }) => ({
      url,
      type: type ?? medium,
      durationSec: duration,
    })),
    durationSec: itunes?.duration,
    chapters: psc?.chapters,
  };
}
