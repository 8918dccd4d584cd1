import type { AxiosResponse } from 'axios';
import { partition } from 'es-toolkit/array';
import type { z } from 'zod/v3';
import type { RemoteArticle, SyncClient } from '../syncClient';
import { SyncError } from '../syncError';
import { selectDifferingIds } from './idSets';
import {
  addedFeedSchema,
  envelopeSchema,
  feedListSchema,
  historyHashesSchema,
  loginSchema,
  savedTimesSchema,
  storiesSchema,
  unreadHashesSchema,
} from './newsBlurSchemas';
import {
  assertSuccess,
  buildFormRequest,
  type ClientOptions,
  encodeForm,
  type FormFields,
  HISTORY_PAGE_SIZE,
  parseBody,
  parseResponse,
} from './transport';

const MAX_UNREAD_HASHES_PER_FEED = 500;
const SESSION_COOKIE_PATTERN = /newsblur_sessionid=[^;,\s]+/;
const WRITE_PATHS = {
  read: { set: 'mark_story_hashes_as_read', clear: 'mark_story_hash_as_unread' },
  saved: { set: 'mark_story_hash_as_starred', clear: 'mark_story_hash_as_unstarred' },
};

/** Without a valid session NewsBlur answers 200, with the data of its public demo account. */
function unwrapResponse(response: AxiosResponse): unknown {
  assertSuccess(response, { 403: 'authentication' });
  const { authenticated, code } = parseBody(response.data, envelopeSchema);
  if (!authenticated) throw new SyncError('authentication', 'The response is not authenticated');
  if (code < 0) throw new SyncError('rejected', `The response has code ${code}`);
  return response.data;
}

export function createNewsBlurClient(options: ClientOptions): SyncClient {
  const { serverUrl, username, password, sendRequest } = options;
  let headers = {};
  let savedTimes = new Map<string, Date | null>();
  let historyHashes: string[] = [];

  async function sendGet(path: string, query: FormFields = {}): Promise<unknown> {
    const url = `${serverUrl}/reader/${path}?${encodeForm(query)}`;
    return unwrapResponse(await sendRequest({ url, headers }));
  }

  async function sendPost(path: string, fields: FormFields): Promise<unknown> {
    const request = buildFormRequest(`${serverUrl}/reader/${path}`, fields, headers);
    return unwrapResponse(await sendRequest(request));
  }

  async function fetchSavedTimes(): Promise<typeof savedTimes> {
    const body = await sendGet('starred_story_hashes', { include_timestamps: 'true' });
    return parseBody(body, savedTimesSchema);
  }

  /** Without `include_inactive` muted feeds are absent, and a lapsed plan mutes all but 64. */
  async function fetchFeedList(): Promise<z.infer<typeof feedListSchema>> {
    const body = await sendGet('feeds', { flat: 'true', include_inactive: 'true' });
    return parseBody(body, feedListSchema);
  }

  async function fetchByHashes(path: string, hashes: string[]): Promise<RemoteArticle[]> {
    if (hashes.length === 0) return [];
    const body = await sendGet(path, { h: hashes, include_hidden: 'true' });
    return parseBody(body, storiesSchema).stories;
  }

  return {
    fetchSavedTimes,

    async login() {
      const request = buildFormRequest(`${serverUrl}/api/login`, { username, password });
      const response = await sendRequest(request);
      const { code } = parseResponse(response, loginSchema);
      if (code < 0) throw new SyncError('authentication', `The login response has code ${code}`);
      const cookie = SESSION_COOKIE_PATTERN.exec(String(response.headers['set-cookie']))?.[0];
      if (!cookie) throw new SyncError('invalidResponse', 'The login response sets no session');
      headers = { Cookie: cookie };
    },

    async pushDirty(change) {
      const path = WRITE_PATHS[change.field][change.value ? 'set' : 'clear'];
      // Starring a starred story erases its tags, highlights and notes.
      const remoteIds =
        path === WRITE_PATHS.saved.set
          ? selectDifferingIds(change, [...(await fetchSavedTimes()).keys()])
          : change.remoteIds;
      // For several hashes the other writes return an array, which has no `authenticated` field.
      const batches = path === WRITE_PATHS.read.set ? [remoteIds] : remoteIds;
      for (const hashes of batches) await sendPost(path, { story_hash: hashes });
    },

    async pullChanges() {
      const hashesByFeed = parseBody(await sendGet('unread_story_hashes'), unreadHashesSchema);
      savedTimes = await fetchSavedTimes();
      const { feeds, mutedFeedIds } = await fetchFeedList();
      const fullFeedIds = hashesByFeed
        .filter(([, hashes]) => hashes.length >= MAX_UNREAD_HASHES_PER_FEED)
        .map(([feedId]) => feedId);
      return {
        unreadIds: hashesByFeed.flatMap(([, hashes]) => hashes),
        savedIds: [...savedTimes.keys()],
        truncatedFeedIds: [...fullFeedIds, ...mutedFeedIds],
        feeds,
      };
    },

    // Paging through `river_stories` would give a free account only three stories.
    async fetchHistory(remoteFeedId, cursor) {
      if (!cursor) {
        const query = {
          feed_id: remoteFeedId ?? [],
          read_filter: 'all',
          include_timestamps: 'true',
        };
        historyHashes = parseBody(await sendGet('unread_story_hashes', query), historyHashesSchema);
      }
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + HISTORY_PAGE_SIZE;
      return {
        articles: await fetchByHashes('river_stories', historyHashes.slice(startIndex, endIndex)),
        nextCursor: endIndex < historyHashes.length ? String(endIndex) : undefined,
      };
    },

    async fetchArticles(remoteIds) {
      // NewsBlur stores a starred story as a copy, which remains after `river_stories` stops
      // returning the original.
      const [savedHashes, otherHashes] = partition(remoteIds, (hash) => savedTimes.has(hash));
      return [
        ...(await fetchByHashes('starred_stories', savedHashes)),
        ...(await fetchByHashes('river_stories', otherHashes)),
      ];
    },

    subscriptions: {
      async addFeed(feedUrl) {
        const body = await sendPost('add_url', { url: feedUrl, folder: '' });
        return parseBody(body, addedFeedSchema).feed?.id ?? null;
      },

      async removeFeed(remoteFeedId) {
        const { filedFeedIds } = await fetchFeedList();
        const folderCount = filedFeedIds.filter((feedId) => feedId === remoteFeedId).length;
        // Each request removes the feed from one folder whose name contains `in_folder`.
        for (let index = 0; index < Math.max(folderCount, 1); index += 1) {
          await sendPost('delete_feed', { feed_id: remoteFeedId, in_folder: '' });
        }
      },
    },
  };
}
