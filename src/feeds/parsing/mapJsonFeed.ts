import type { JsonFeed } from 'feedsmith';
import { convertTextToHtml } from './feedText';
import type { RawFeed, RawItem } from './rawFeed';

export function mapJsonFeed(feed: JsonFeed.Feed<string>): RawFeed {
  return {
    title: feed.title,
    description: feed.description,
    siteUrl: feed.home_page_url,
    imageUrl: feed.icon ?? feed.favicon,
    language: feed.language,
    items: feed.items?.map((item) => mapItem(item, feed.authors?.[0]?.name)) ?? [],
  };
}

function mapItem(item: JsonFeed.Item<string>, feedAuthor: string | undefined): RawItem {
  return {
    guid: item.id,
    title: item.title,
    url: item.url ?? item.external_url,
    author: item.authors?.[0]?.name ?? feedAuthor,
    dates: [item.date_published, item.date_modified],
    contentHtml: item.content_html ?? convertTextToHtml(item.content_text ?? item.summary),
    summaryHtml: (item.content_html ?? item.content_text) && convertTextToHtml(item.summary),
    imageUrl: item.image ?? item.banner_image,
    enclosures: (item.attachments ?? []).map((attachment) => ({
      url: attachment.url,
      type: attachment.mime_type,
      durationSec: attachment.duration_in_seconds,
    })),
  };
}
