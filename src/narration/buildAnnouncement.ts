import { uniqBy } from 'es-toolkit/array';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { buildComparisonKey } from './buildComparisonKey';
import { cleanHeadline } from './items/cleanHeadline';
import { translatePhrase } from './phrases/buildPhrase';
import { describeAge } from './phrases/describeAge';
import { PREVIEW_PHRASE } from './phrases/preview';
import { cleanSpokenText } from './wording/cleanSpokenText';
import { shortenSourceName } from './wording/shortenSourceName';

export interface AnnouncementOptions {
  /** The host of the source's site, which tells its name from its slogan. */
  sourceHost?: string;
  /** A name that the user gave is spoken whole. */
  isSourceRenamed?: boolean;
  ageDays?: number;
}

type AnnouncedDocument = Pick<ArticleDocument, 'sourceName' | 'siteName' | 'title' | 'isPreview'>;

/** Speech engines limit the length of a request, and a feed does not limit that of a title. */
const MAX_PART_LENGTH = 480;

const FINAL_PUNCTUATION_PATTERN = /[.!?…。！？]["'”’»“)]*$/;

/** Returns the words that introduce a story: its source, its `title` unless empty, and its age. */
export function buildAnnouncement(
  { sourceName, siteName, title, isPreview }: AnnouncedDocument,
  language: string,
  { sourceHost, isSourceRenamed, ageDays = 0 }: AnnouncementOptions = {},
): string {
  const name = isSourceRenamed
    ? sourceName
    : shortenSourceName((siteName ?? sourceName).slice(0, MAX_PART_LENGTH), sourceHost);
  const headline = cleanHeadline(title.slice(0, MAX_PART_LENGTH), name, language);
  const parts = [
    name.slice(0, MAX_PART_LENGTH),
    ...headline.split(' | '),
    describeAge(ageDays, language) ?? '',
  ];
  if (isPreview) parts.push(translatePhrase(PREVIEW_PHRASE, language) ?? '');
  const spokenParts = uniqBy(parts, buildComparisonKey)
    .map((part) => cleanSpokenText(part, language).replace(/ ?[,:;]$/, ''))
    .filter(Boolean);
  return spokenParts
    .map((part, index) => {
      const needsFullStop = index === 0 || index < spokenParts.length - 1;
      return needsFullStop && !FINAL_PUNCTUATION_PATTERN.test(part) ? `${part}.` : part;
    })
    .join(' ');
}
