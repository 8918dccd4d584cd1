/** An `ItemIdentity` in the form in which it is compared. */
export interface Fields {
  link: string | null;
  title: string;
  /** Tiny Tiny RSS drops the seconds. */
  minute: number | null;
  html: string | null;
  hasGuid: boolean;
  /** Whether a later record has the same link and title, as the issues of a bulletin do. */
  isSuperseded?: boolean;
}

export interface MatchRule {
  equalFields: (keyof Fields)[];
  /** Must have a value that no other item has: some feeds link every item to one page. */
  uniqueField?: keyof Fields;
  condition?: (item: Fields, record: Fields) => boolean;
}

const isDated = (item: Fields): boolean => item.minute !== null;
const hasNoGuidOrDate = (item: Fields): boolean => !item.hasGuid && !isDated(item);
const hasNoGuidOrLink = (item: Fields): boolean => !item.hasGuid && item.link === null;
const isRewritten = (item: Fields, record: Fields): boolean =>
  item.html === null || record.html === null;

/**
 * For items whose guids differ, from the strongest evidence to the weakest. Where no rule applies,
 * both are kept: a duplicate is a nuisance, but a false match loses an article.
 */
export const MATCH_RULES: MatchRule[] = [
  { equalFields: ['link', 'title', 'minute', 'html'] },
  { equalFields: ['link', 'title', 'minute'], condition: isDated },
  {
    equalFields: ['link', 'title', 'html'],
    // The next issue of a bulletin may have no content, or repeat that of an earlier one.
    condition: (item, record) =>
      !isDated(item) || (!record.isSuperseded && (Boolean(item.html) || !item.hasGuid)),
  },
  // The title or the text was edited.
  { equalFields: ['link', 'minute'], uniqueField: 'link', condition: isDated },
  // The site or the show has moved.
  { equalFields: ['title', 'minute'], uniqueField: 'title', condition: isDated },
  // The title was edited, and the link is missing or shared.
  { equalFields: ['link', 'html', 'minute'], uniqueField: 'html' },
  { equalFields: ['link', 'html'], uniqueField: 'html', condition: (item) => !isDated(item) },
  { equalFields: ['link', 'html', 'minute'], uniqueField: 'minute', condition: hasNoGuidOrLink },
  // The link is all the identity that the publisher gives.
  { equalFields: ['link'], uniqueField: 'link', condition: hasNoGuidOrDate },
  // A sync service has replaced a missing date, a missing title, or both.
  { equalFields: ['link', 'title'], uniqueField: 'title', condition: isRewritten },
  { equalFields: ['link', 'minute'], uniqueField: 'minute', condition: isRewritten },
  { equalFields: ['link'], uniqueField: 'link', condition: isRewritten },
];
