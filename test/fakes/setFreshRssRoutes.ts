import type { FakeHttpServer, FakeRequest } from './createFakeHttpServer';

export interface FreshRssContent {
  /** `priority` is the feed's visibility: "Show in its feed" is `feed`, "Do not show" `hidden`. */
  feeds: { id: number; priority: 'main' | 'feed' | 'hidden' }[];
  /** In ascending order of `id`. */
  items: { id: number; feedId: number; read: boolean; saved: boolean }[];
}

type Item = FreshRssContent['items'][number];

export const FRESHRSS_URL = 'https://reader.test';
/** An id is the time of arrival in microseconds. */
export const FIRST_ITEM_ID = 1_700_000_000_000_000;

const getFeedFields = (id: number) => ({ title: `Feed ${id}`, url: `https://harbor.test/${id}` });
const getItemUrl = (id: number) => `https://harbor.test/stories/${id}`;

function getParameters({ url, body = '' }: FakeRequest): URLSearchParams {
  return new URLSearchParams(`${url.search}&${body}`);
}

/** Answers the Fever and Google Reader APIs as FreshRSS 1.31 does. */
export function setFreshRssRoutes(httpServer: FakeHttpServer, content: FreshRssContent): void {
  const listFeeds = () => content.feeds.filter(({ priority }) => priority !== 'hidden');

  function listItems(...priorities: string[]): Item[] {
    const feeds = content.feeds.filter(({ priority }) => priorities.includes(priority));
    return content.items.filter(({ feedId }) => feeds.some(({ id }) => id === feedId));
  }

  function answerFever(query: URLSearchParams): object {
    const getIds = (name: string) => query.get(name)?.split(',').map(Number);
    const [itemIds, feedIds, state] = [
      getIds('with_ids'),
      getIds('feed_ids'),
      query.get('as') ?? '',
    ];
    const items = listItems('main', 'feed')
      .filter(
        ({ id, feedId }) => (itemIds?.includes(id) ?? true) && (feedIds?.includes(feedId) ?? true),
      )
      .filter(
        ({ id }) =>
          id > Number(query.get('since_id')) && id < Number(query.get('max_id') ?? Infinity),
      );
    if (query.has('max_id')) items.reverse();
    for (const item of state ? items : []) {
      item[state.endsWith('read') ? 'read' : 'saved'] = !state.startsWith('un');
    }
    const joinIds = (predicate: (item: Item) => boolean) =>
      listItems('main')
        .filter(predicate)
        .map(({ id }) => id)
        .join();

    if (query.has('unread_item_ids') || state.endsWith('read')) {
      return { unread_item_ids: joinIds((item) => !item.read) };
    }
    if (query.has('saved_item_ids') || state) {
      return { saved_item_ids: joinIds((item) => item.saved) };
    }
    if (query.has('feeds')) {
      return { feeds: listFeeds().map(({ id }) => ({ id, ...getFeedFields(id) })) };
    }
    if (query.has('items')) return { items: items.slice(0, 50).map(buildFeverItem) };
    const feed_ids = listFeeds()
      .map(({ id }) => id)
      .join();
    return {
      groups: [{ id: 1, title: 'Uncategorized' }],
      feeds_groups: [{ group_id: 1, feed_ids }],
    };
  }

  function listStream(query: URLSearchParams): object {
    const stream = query.get('s') ?? '';
    const isStarredOnly = stream.endsWith('starred') || query.has('it');
    const streamItems = stream.startsWith('feed/')
      ? content.items.filter(({ feedId }) => stream === `feed/${feedId}`)
      : listItems('main', isStarredOnly ? 'feed' : 'main');
    const ids = streamItems
      .filter((item) => !(query.has('xt') && item.read) && (item.saved || !isStarredOnly))
      .filter(({ id }) => id < Number(query.get('c') ?? Infinity))
      .map(({ id }) => String(id))
      .reverse();
    const count = Number(query.get('n'));
    return { itemRefs: ids.slice(0, count).map((id) => ({ id })), continuation: ids[count - 1] };
  }

  function findItems(query: URLSearchParams): Item[] {
    const ids = query.getAll('i').map((id) => parseInt(id.slice(-16), 16));
    return content.items.filter(({ id }) => ids.includes(id));
  }

  const handlers: Record<string, (query: URLSearchParams) => unknown> = {
    'fever.php': (query) => ({ api_version: 4, auth: 1, ...answerFever(query) }),
    'greader.php/accounts/ClientLogin': () => 'Auth=ada/9f',
    'greader.php/reader/api/0/token': () => 'token',
    'greader.php/reader/api/0/stream/items/ids': listStream,
    'greader.php/reader/api/0/stream/items/contents': (query) => ({
      items: findItems(query).map(({ id, feedId }) => ({
        id: String(id),
        title: `Story ${id}`,
        canonical: [{ href: getItemUrl(id) }],
        origin: { streamId: `feed/${feedId}` },
      })),
    }),
    'greader.php/reader/api/0/subscription/list': () => ({
      subscriptions: listFeeds().map(({ id, priority }) => ({
        id: `feed/${id}`,
        ...getFeedFields(id),
        categories: [{ label: 'Uncategorized' }],
        'frss:priority': priority,
      })),
    }),
    'greader.php/reader/api/0/edit-tag': (query) => {
      const field = (query.get('a') ?? query.get('r'))?.endsWith('/read') ? 'read' : 'saved';
      for (const item of findItems(query)) item[field] = query.has('a');
      return 'OK';
    },
  };
  for (const path of ['', 'fever/', 'accounts/ClientLogin']) {
    httpServer.setRoute(`${FRESHRSS_URL}/${path}`, { status: 404 });
  }
  for (const [path, handler] of Object.entries(handlers)) {
    httpServer.setRoute(`${FRESHRSS_URL}/api/${path}`, (request) => ({
      body: handler(getParameters(request)),
    }));
  }
}

function buildFeverItem({ id, feedId, read, saved }: Item): object {
  return {
    id: String(id),
    feed_id: feedId,
    title: `Story ${id}`,
    url: getItemUrl(id),
    is_read: Number(read),
    is_saved: Number(saved),
  };
}
