import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { describeCommute } from '../commute/commutePlan';
import type { Database } from '../database/createDatabase';
import { listShowEpisodes } from '../database/repositories/episodeRepository';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listListenableFolders } from '../database/repositories/folderRepository';
import { type FeedWithCount, loadFeedTree } from '../feeds/feedTree';
import type { Settings } from '../stores/settingsStore';
import type { Feed } from '../types';
import { formatArticleCount, formatCount, joinMetadata } from '../utils/formatting';
import { type MediaNode, parseMediaId } from './mediaIds';
import {
  buildArticleItem,
  buildBrowsableItem,
  buildEpisodeItem,
  buildHeadlinesItem,
  buildPlayableItem,
  buildQueueItem,
} from './mediaItems';
import type { MediaItem } from './mediaSession';
import { listNodeArticles, listUnfinishedEntries } from './nodeQueries';

const TABS = [
  buildBrowsableItem({ type: 'feeds' }, { title: 'Feeds' }),
  buildBrowsableItem({ type: 'folders' }, { title: 'Folders' }),
  buildBrowsableItem({ type: 'queue' }, { title: 'Playlist' }),
  buildBrowsableItem({ type: 'podcasts' }, { title: 'Podcasts' }),
];

/** Returns no rows for an unknown `parentId`. */
export async function listChildren(
  database: Database,
  parentId: string,
  settings: Settings,
): Promise<MediaItem[]> {
  const node = parseMediaId(parentId);
  switch (node?.type) {
    case 'root':
      return TABS;
    case 'feeds':
      return listFeedItems(database, settings);
    case 'folders':
      return listFolderItems(database);
    case 'queue':
      return (await listUnfinishedEntries(database)).map(buildQueueItem);
    case 'podcasts':
      return listShowItems(database);
    case 'unread':
    case 'saved':
    case 'feed':
      return listArticleItems(database, node);
    case 'folder':
      return [
        ...(await listShowItems(database, node.id)),
        ...(await listArticleItems(database, node)),
      ];
    case 'show':
      return listEpisodeItems(database, node.id);
    default:
      return [];
  }
}

function isShow(feed: Feed): boolean {
  return feed.kind === 'podcast';
}

/** A video channel has nothing to read aloud. */
function isTextFeed(feed: Feed): boolean {
  return !isShow(feed) && feed.kind !== 'channel';
}

function describeContents(feeds: FeedWithCount[]): string {
  const unreadCount = sumBy(feeds.filter(isTextFeed), (feed) => feed.unreadCount);
  const showCount = feeds.filter(isShow).length;
  const description = joinMetadata(
    unreadCount > 0 && formatCount(unreadCount, 'unread story', 'unread stories'),
    showCount > 0 && formatCount(showCount, 'show'),
  );
  return description || 'All caught up';
}

async function listFeedItems(database: Database, settings: Settings): Promise<MediaItem[]> {
  const tree = await loadFeedTree(database);
  const feeds = tree.feeds.filter(isTextFeed);
  // A moving car truncates its lists, so feeds with something to play come first.
  const [unreadFeeds, readFeeds] = partition(feeds, (feed) => feed.unreadCount > 0);
  const subtitle = describeContents(feeds.filter((feed) => feed.showsOnHome));
  const commuteFolders = await listListenableFolders(database);
  const commuteItem = buildPlayableItem(
    { type: 'commute' },
    { title: 'Fill my commute', subtitle: describeCommute(settings, commuteFolders) },
  );
  return [
    ...(tree.feeds.length > 0 ? [commuteItem] : []),
    buildBrowsableItem({ type: 'unread' }, { title: 'All sources', subtitle }),
    buildBrowsableItem({ type: 'saved' }, { title: 'Saved' }),
    ...unreadFeeds.map(buildFeedItem),
    ...readFeeds.map(buildFeedItem),
  ];
}

function buildFeedItem(feed: FeedWithCount): MediaItem {
  return buildBrowsableItem(
    { type: 'feed', id: feed.id },
    { title: feed.title, subtitle: describeContents([feed]), artworkUrl: feed.imageUrl },
  );
}

async function listFolderItems(database: Database): Promise<MediaItem[]> {
  const { folders, feeds } = await loadFeedTree(database);
  return folders.map(({ id, name }) => {
    const subtitle = describeContents(feeds.filter((feed) => feed.folderId === id));
    return buildBrowsableItem({ type: 'folder', id }, { title: name, subtitle });
  });
}

async function listShowItems(database: Database, folderId?: number): Promise<MediaItem[]> {
  const shows = (await listSubscribedFeeds(database)).filter(isShow);
  return shows
    .filter((show) => folderId === undefined || show.folderId === folderId)
    .map(({ id, title, imageUrl }) =>
      buildBrowsableItem({ type: 'show', id }, { title, artworkUrl: imageUrl }),
    );
}

async function listEpisodeItems(database: Database, feedId: number): Promise<MediaItem[]> {
  const episodes = await listShowEpisodes(database, feedId, { oldestFirst: false });
  return episodes.map(buildEpisodeItem);
}

async function listArticleItems(database: Database, node: MediaNode): Promise<MediaItem[]> {
  const items = (await listNodeArticles(database, node)).map(buildArticleItem);
  if (items.length < 2) return items;
  const subtitle = formatArticleCount(items.length);
  return [
    buildPlayableItem(node, { title: 'Play all', subtitle }),
    buildHeadlinesItem(node, {
      title: 'Play headlines',
      subtitle: 'Press Previous to hear a story',
    }),
    ...items,
  ];
}
