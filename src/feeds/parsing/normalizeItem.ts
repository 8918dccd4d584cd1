import { sortBy } from 'es-toolkit/array';
import type { Chapter } from '../../database/schema';
import { resolveHttpUrl } from '../../utils/urls';
import { convertToPlainText } from './feedText';
import { parseDuration } from './parseDuration';
import { parseFeedDate } from './parseFeedDate';
import type { RawEnclosure, RawItem } from './rawFeed';

export interface ParsedItem {
  guid: string | null;
  title: string | null;
  url: string | null;
  author: string | null;
  publishedAt: Date | null;
  contentHtml: string | null;
  /** Set only if the item has it beside its content. */
  summaryHtml?: string;
  imageUrl: string | null;
  audioUrl: string | null;
  videoUrl: string | null;
  /** Whether `url` is a video's page, which has no article to extract. */
  isVideoPage: boolean;
  durationSec: number | null;
  chapters: Chapter[] | null;
  chaptersUrl: string | null;
  transcriptUrl: string | null;
}

const FILE_EXTENSION_PATTERNS = {
  audio: /\.(?:mp3|m4a|m4b|aac|ogg|oga|opus|flac|wav)(?:$|[?#])/i,
  video: /\.(?:mp4|m4v|mov|webm)(?:$|[?#])/i,
  image: /\.(?:jpe?g|png|gif|webp|avif)(?:$|[?#])/i,
};
const YOUTUBE_PAGE_PATTERN = /^https?:\/\/(?:www\.)?youtube\.com\/(?:watch\?|shorts\/)/;
const PEERTUBE_PAGE_PATTERN = /\/(?:w\/\w{22}|videos\/watch\/[\da-f-]{36})$/;

export function normalizeItem(item: RawItem, feedBaseUrl: string): ParsedItem {
  const baseUrl = resolveHttpUrl(item.baseUrl, feedBaseUrl) ?? feedBaseUrl;
  const url = unwrapRedirectUrl(resolveHttpUrl(item.url, baseUrl));
  const media = [...item.enclosures, ...(item.mediaContents ?? [])];
  const audio = findMedium(media, 'audio');
  const durationSec = Math.round(item.durationSec ?? audio?.durationSec ?? 0);
  return {
    guid: item.guid ?? null,
    title: convertToPlainText(item.title),
    url,
    author: convertToPlainText(item.author),
    publishedAt: parseFirstValidDate(item.dates),
    contentHtml: item.contentHtml ?? null,
    summaryHtml: item.summaryHtml,
    imageUrl: resolveHttpUrl(item.imageUrl ?? findMedium(media, 'image')?.url, baseUrl),
    audioUrl: resolveHttpUrl(audio?.url, baseUrl),
    videoUrl: resolveHttpUrl(findMedium(media, 'video')?.url, baseUrl),
    isVideoPage: item.videoId !== undefined || isVideoPageUrl(url),
    durationSec: durationSec > 0 ? durationSec : null,
    chapters: normalizeChapters(item.chapters),
    chaptersUrl: resolveHttpUrl(item.chaptersUrl, baseUrl),
    transcriptUrl: resolveHttpUrl(item.transcriptUrl, baseUrl),
  };
}

export function isVideoPageUrl(url: string | null): boolean {
  return url !== null && (YOUTUBE_PAGE_PATTERN.test(url) || PEERTUBE_PAGE_PATTERN.test(url));
}

/** The file extension decides only where the declared type is missing or generic. */
export function findMedium(
  enclosures: RawEnclosure[],
  medium: keyof typeof FILE_EXTENSION_PATTERNS,
): RawEnclosure | undefined {
  return enclosures.find(({ url = '', type = '' }) => {
    const declaredMedium = /^(?:audio|video|image)/.exec(type.toLowerCase())?.[0];
    return declaredMedium ? declaredMedium === medium : FILE_EXTENSION_PATTERNS[medium].test(url);
  });
}

function parseFirstValidDate(texts: RawItem['dates']): Date | null {
  for (const text of texts) {
    const date = parseFeedDate(text);
    if (date) return date;
  }
  return null;
}

/** A Bing News link differs on every fetch, and has the publisher's URL as a parameter. */
function unwrapRedirectUrl(url: string | null): string | null {
  if (!url || !/^https?:\/\/(?:www\.)?bing\.com\/news\/apiclick/.test(url)) return url;
  return resolveHttpUrl(new URL(url).searchParams.get('url')) ?? url;
}

function normalizeChapters(rawChapters: RawItem['chapters'] = []): Chapter[] | null {
  const chapters = rawChapters.flatMap(({ start, title }) => {
    const startSec = parseDuration(start);
    return title && startSec !== null ? [{ title, startSec }] : [];
  });
  return chapters.length > 0 ? sortBy(chapters, ['startSec']) : null;
}
