import { partition, sortBy, uniqBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { ApiClient } from '../api/apiClient';
import { type CatalogEntry, type CatalogKind, listPopularEntries } from '../api/catalogApi';
import type { CoreServices } from '../core/createCoreServices';
import type { FeedService } from '../feeds/createFeedService';
import type { HeadlineService } from '../headlines/createHeadlineService';
import type { Locale } from '../utils/locales';
import { getUserMessage, UserError } from '../utils/userError';

interface Dependencies extends Pick<CoreServices, 'notices'> {
  feeds: Pick<FeedService, 'subscribeToAddress'>;
  headlines: Pick<HeadlineService, 'playHeadlines'>;
}

const SITES_PER_CATEGORY = 2;
/** How long the other entries are awaited after the first one has been followed. */
const GRACE_PERIOD_MS = 3000;

/** Keeps the catalog's order, which has the user's country first, within each language. */
function sortByLanguage(entries: CatalogEntry[], { languageCode }: Locale): CatalogEntry[] {
  return sortBy(entries, [
    ({ language }) => {
      if (language === null || language === languageCode) return 0;
      return language === 'en' ? 1 : 2;
    },
  ]);
}

/** Chooses the leading sites of each of `categories`, and one show. */
export async function loadLineup(
  apiClient: ApiClient,
  categories: string[],
  locale: Locale,
): Promise<CatalogEntry[]> {
  if (categories.length === 0) return [];
  const listEntries = (kind: CatalogKind, category: string | null): Promise<CatalogEntry[]> =>
    listPopularEntries(apiClient, { kind, category, country: locale.regionCode });

  const [siteLists, showLists] = await Promise.all([
    Promise.all(categories.map((category) => listEntries('site', category))),
    Promise.all(categories.map((category) => listEntries('podcast', category))),
  ]);
  const sites = siteLists.flatMap((list) =>
    sortByLanguage(list, locale).slice(0, SITES_PER_CATEGORY),
  );
  const shows = showLists.flat().length > 0 ? showLists.flat() : await listEntries('podcast', null);
  return uniqBy([...sites, ...sortByLanguage(shows, locale).slice(0, 1)], ({ id }) => id);
}

/**
 * Follows `entries` and plays the headlines, without waiting for a slow site, or for a show, whose
 * feed can be large. An entry that fails is named in a notice. Rejects if every site fails.
 */
export async function followLineup(
  dependencies: Dependencies,
  entries: CatalogEntry[],
): Promise<void> {
  const [shows, sites] = partition(entries, ({ kind }) => kind === 'podcast');
  if (sites.length === 0) return followEntries(dependencies, shows);

  await followEntries(dependencies, sites);
  try {
    await dependencies.headlines.playHeadlines({ view: 'unread' });
  } finally {
    followEntries(dependencies, shows).catch(dependencies.notices.showError);
  }
}

function followEntries(dependencies: Dependencies, entries: CatalogEntry[]): Promise<void> {
  const subscriptions = entries.map(({ feedUrl, title }) =>
    dependencies.feeds.subscribeToAddress(feedUrl, { title }),
  );
  const completion = reportFailures(dependencies, entries, subscriptions);
  const gracePeriod = Promise.any(subscriptions).then(
    () => delay(GRACE_PERIOD_MS),
    () => completion,
  );
  return Promise.race([completion, gracePeriod]);
}

async function reportFailures(
  { notices }: Dependencies,
  entries: CatalogEntry[],
  subscriptions: Promise<unknown>[],
): Promise<void> {
  const results = await Promise.allSettled(subscriptions);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return;

  const failedEntries = entries.filter((_entry, index) => results[index]?.status === 'rejected');
  const message = `Couldn’t add ${failedEntries.map(({ title }) => title).join(', ')}.`;
  if (failedEntries.length === entries.length) {
    throw new UserError(`${message} ${getUserMessage(failure.reason)}`);
  }
  notices.showNotice(message);
}
