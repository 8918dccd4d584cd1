import { difference } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { getOrCreateFolder } from '../database/repositories/folderRepository';
import type { Feed } from '../types';
import type { Emitter } from '../utils/createEmitter';
import { formatCount } from '../utils/formatting';
import { getUrlKey } from '../utils/urlKeys';
import { getDisplayHost } from '../utils/urls';
import { addSiteIcon } from './discovery/addSiteIcon';
import { isYoutubeUrl } from './discovery/youtubeUrls';
import { FeedError, rethrowUnlessFeedError } from './feedError';
import { createRequestLimiter } from './fetching/createRequestLimiter';
import { type FetchDependencies, fetchFeed } from './fetching/fetchFeed';
import type { OpmlFeed, ParsedOpml } from './parseOpml';
import { type ProgressStore, trackProgress } from './progressStore';
import { addPendingSubscription, addSubscription } from './storing/storeFeed';

export interface ImportDependencies extends FetchDependencies, Pick<CoreServices, 'database'> {
  subscriptionsAdded: Emitter<number[]>;
}

interface ImportError {
  title: string;
  message: string;
}

export interface ImportReport {
  /** A feed with an `errorCode` could not be fetched yet, and the next refresh tries it again. */
  addedFeeds: Feed[];
  /** The entries that the file repeats or that the user already follows. */
  skippedCount: number;
  errors: ImportError[];
}

interface EntryResult {
  addedFeed?: Feed | null;
  error?: ImportError;
}

const INVALID_URL_MESSAGE = 'It has no http or https address.';

export async function importOpml(
  dependencies: ImportDependencies,
  { feeds, folderNames, invalidTitles }: ParsedOpml,
  progressStore: ProgressStore,
): Promise<ImportReport> {
  const entries = await selectNewEntries(dependencies.database, feeds);
  // A folder whose feeds the user already follows, and has filed elsewhere, is not created again.
  const skippedNames = difference(feeds.map(getFolderName), entries.map(getFolderName));
  const folderIds = await createFolders(
    dependencies.database,
    difference(folderNames, skippedNames),
  );
  const limitRequest = createRequestLimiter();
  const tasks = entries.map(async (entry) => {
    const folderId = folderIds.get(entry.folderName);
    const result = await limitRequest(entry.url, () => importEntry(dependencies, entry, folderId));
    // `subscriptionsAdded` emits after each feed, not at the end: a second import after an
    // interruption skips the feeds that are stored.
    if (result.addedFeed) dependencies.subscriptionsAdded.emit([result.addedFeed.id]);
    return result;
  });
  const results = await trackProgress(progressStore, tasks);

  const addedFeeds = results.flatMap(({ addedFeed }) => addedFeed ?? []);
  const fetchErrors = results.flatMap(({ error }) => error ?? []);
  const urlErrors = invalidTitles.map((title) => ({ title, message: INVALID_URL_MESSAGE }));
  return {
    addedFeeds,
    skippedCount: feeds.length - addedFeeds.length - fetchErrors.length,
    errors: [...urlErrors, ...fetchErrors],
  };
}

/** "12 added, 3 skipped, 1 error". */
export function summarizeImport({ addedFeeds, skippedCount, errors }: ImportReport): string {
  const summary = `${addedFeeds.length} added, ${skippedCount} skipped`;
  return errors.length > 0 ? `${summary}, ${formatCount(errors.length, 'error')}` : summary;
}

async function selectNewEntries(database: Database, entries: OpmlFeed[]): Promise<OpmlFeed[]> {
  const entriesByKey = new Map<string, OpmlFeed>();
  for (const entry of entries) {
    const url = new URL(entry.url).href;
    const key = getUrlKey(url);
    // Of a repeated feed, the first entry that is in a folder is kept.
    if (!entriesByKey.get(key)?.folderName) entriesByKey.set(key, { ...entry, url });
  }
  for (const { url } of await listSubscribedFeeds(database)) {
    entriesByKey.delete(getUrlKey(url));
  }
  return [...entriesByKey.values()];
}

function getFolderName({ folderName }: OpmlFeed): string | null {
  return folderName;
}

/** Creates the folders in order, and returns their ids by name. */
async function createFolders(
  database: Database,
  names: (string | null)[],
): Promise<Map<string | null, number>> {
  const folderIds = new Map<string | null, number>();
  for (const name of names) {
    if (name) folderIds.set(name, (await getOrCreateFolder(database, name)).id);
  }
  return folderIds;
}

async function importEntry(
  dependencies: ImportDependencies,
  entry: OpmlFeed,
  folderId: number | undefined,
): Promise<EntryResult> {
  const { database, httpClient } = dependencies;
  const result = await fetchFeed(dependencies, entry.url).catch(rethrowUnlessFeedError);
  if (!(result instanceof FeedError)) {
    const fetched = await addSiteIcon(httpClient, result);
    const options = { title: entry.title, folderId };
    return { addedFeed: await addSubscription(database, fetched, options) };
  }

  const title = entry.title ?? getDisplayHost(entry.url);
  if (isPermanentFailure(result, entry.url)) return { error: { title, message: result.message } };
  const pendingFeed = { url: entry.url, title, folderId };
  return { addedFeed: await addPendingSubscription(database, pendingFeed, result) };
}

function isPermanentFailure({ code }: FeedError, url: string): boolean {
  // YouTube answers 404 for valid feeds, sometimes for days.
  if (code === 'notFound') return !isYoutubeUrl(url);
  return code === 'notAFeed' || code === 'tooLarge';
}
