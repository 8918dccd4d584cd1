import { type FeedTree, listFeedTreeRows } from '../../src/feeds/feedTree';

const NEWS = { id: 1, name: 'News', sort: 0 };
const TRAVEL = { id: 2, name: 'Travel', sort: 1 };
const FEED_TREE = {
  folders: [NEWS, TRAVEL],
  feeds: [
    { id: 1, title: 'Field Notes', folderId: null, unreadCount: 1 },
    { id: 2, title: 'Harbor Post', folderId: NEWS.id, unreadCount: 2 },
    { id: 3, title: 'Küstenblatt', folderId: NEWS.id, unreadCount: 4 },
  ],
} as FeedTree;

function listNames({ filterText = '', collapsedFolderIds = [] as number[] }) {
  const rows = listFeedTreeRows(FEED_TREE, { filterText, collapsedFolderIds });
  return rows.map((row) => (row.type === 'folder' ? row.folder.name : row.feed.title));
}

test('lists each folder with its feeds, and then the feeds in no folder', () => {
  expect(listNames({})).toEqual(['News', 'Harbor Post', 'Küstenblatt', 'Travel', 'Field Notes']);
});

test('omits the feeds of a collapsed folder', () => {
  expect(listNames({ collapsedFolderIds: [NEWS.id] })).toEqual(['News', 'Travel', 'Field Notes']);
});

test('sums the unread counts of a collapsed folder', () => {
  const [row] = listFeedTreeRows(FEED_TREE, { filterText: '', collapsedFolderIds: [NEWS.id] });

  expect(row).toMatchObject({ unreadCount: 6 });
});

test('a filter finds a feed in a collapsed folder', () => {
  const names = listNames({ filterText: 'kusten', collapsedFolderIds: [NEWS.id] });

  expect(names).toEqual(['News', 'Küstenblatt']);
});

test("a filter that matches a folder's name lists its feeds", () => {
  expect(listNames({ filterText: 'news' })).toEqual(['News', 'Harbor Post', 'Küstenblatt']);
});
