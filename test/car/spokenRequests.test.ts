import { searchSpokenRequest } from '../../src/car/searchSpokenRequest';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';

const FEED_TITLES = [
  'Harbor Post',
  'Daily Brief',
  'Küstenblatt',
  'Coast News',
  'Coast Sport',
  'Salt & Stone',
  'Northern Ledger: business, science and weather',
  'Green Hour',
  '港湾日報',
];

async function findBestMatch(query: string) {
  const { database } = await createTestApp();
  for (const title of FEED_TITLES) await insertTestFeed(database, { title });
  await insertTestFeed(database, { title: 'Slow Science', kind: 'podcast' });
  await insertTestFeed(database, { title: 'The Green Hour Podcast', kind: 'podcast' });
  await insertTestFeed(database, { title: 'Valley Courier', subscribed: false });
  await getOrCreateFolder(database, 'Science');
  const [bestMatch] = await searchSpokenRequest(database, query);
  return bestMatch?.title;
}

test.each([
  ['news from Harbor Post', 'Harbor Post'],
  ['Play the latest stories from the Harbor Post on Earshot.', 'Harbor Post'],
  ['play the podcast Slow Science', 'Slow Science'],
  ['HARBOR POST', 'Harbor Post'],
  ['港湾日報', '港湾日報'],
  ['my saved stories', 'Saved'],
  ['play my playlist', 'Playlist'],
])('finds the name in "%s"', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each([
  ['harbour coast', 'Harbor Post'],
  ['harborpost', 'Harbor Post'],
  ['daily briefs', 'Daily Brief'],
  ['kusten blatt', 'Küstenblatt'],
  ['salt and stone', 'Salt & Stone'],
  ['slow sience', 'Slow Science'],
])('tolerates the misheard name "%s"', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test('matches part of a long title', async () => {
  expect(await findBestMatch('northern ledger')).toMatch(/^Northern Ledger/);
});

test('matches a name that contains the word "news"', async () => {
  expect(await findBestMatch('play Coast News')).toBe('Coast News');
});

test('prefers a whole name to part of one', async () => {
  expect(await findBestMatch('science')).toBe('Science');
});

test.each([
  ['news from Green Hour', 'Green Hour'],
  ['podcast Green Hour', 'The Green Hour Podcast'],
  ['the science podcast', 'Slow Science'],
])('prefers the kind of source that "%s" asks for', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each([
  ['play the news', 'Unread stories'],
  ['play a podcast', 'Podcasts'],
])('answers "%s" from the whole library', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each(['Daily Mail', 'Harbor Times', 'Evening Post', 'Valley Courier'])(
  'finds nothing for %s, which the user does not follow',
  async (name) => {
    expect(await findBestMatch(`news from ${name}`)).toBeUndefined();
  },
);
