export interface RawEnclosure {
  url?: string;
  /** A MIME type, or only its first part. */
  type?: string;
  durationSec?: number;
}

export interface RawTranscript {
  url?: string;
  type?: string;
  language?: string;
}

/** An item in a shape common to all formats, with its values as the publisher wrote them. */
export interface RawItem {
  guid?: string;
  title?: string;
  url?: string;
  /** The value of `xml:base`. */
  baseUrl?: string;
  author?: string;
  /** In order of preference. */
  dates: (string | undefined)[];
  contentHtml?: string;
  /** Set only if the item has it beside its content. */
  summaryHtml?: string;
  imageUrl?: string;
  enclosures: RawEnclosure[];
  /** The `media:content` elements. */
  mediaContents?: RawEnclosure[];
  videoId?: string;
  durationSec?: number;
  chapters?: { start?: string; title?: string }[];
  chaptersUrl?: string;
  transcriptUrl?: string;
}

export interface RawFeed {
  title?: string;
  description?: string;
  siteUrl?: string;
  /** The value of `xml:base`. */
  baseUrl?: string;
  imageUrl?: string;
  logoUrl?: string;
  language?: string;
  hasPodcastCategory?: boolean;
  newFeedUrl?: string;
  items: RawItem[];
}
