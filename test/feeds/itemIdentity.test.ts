import { deleteExpiredArticles } from '../../src/database/repositories/articleRepository';
import { articles } from '../../src/database/schema';
import { SYNC_GUID_PREFIX } from '../../src/feeds/storing/matchItems';
import { buildItem, createFeedFixture } from './feedFixtures';

const ITEM = {
  guid: 'ferry#0',
  link: 'http://harbor.test/ferry',
  title: 'Fery is late',
  pubDate: '2024-03-05T09:30:20Z',
  description: 'The ferry left at ten.',
};
const NEXT_DAY = '2024-03-06T09:30:20Z';
const TITLE = 'Ferry is late';

async function republishItem(original: object, changes: object) {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  await subscribeToItems([buildItem({ ...ITEM, ...original })]);
  publishItems([buildItem({ ...ITEM, ...original, ...changes })]);
  await service.refreshFeeds();
  return listArticles();
}

test.each([
  [
    'everything but the guid',
    {},
    { link: '/b', title: TITLE, pubDate: NEXT_DAY, description: 'B' },
  ],
  ['the guid and the title', {}, { guid: 'ferry#1', title: TITLE }],
  ['the guid and the link', {}, { guid: 'ferry#1', link: 'https://quay.test/1' }],
  ['the guid and the date', {}, { guid: 'ferry#1', pubDate: NEXT_DAY }],
  ['the scheme, with no guid', { guid: null }, { link: 'https://harbor.test/ferry' }],
  [
    'the title and the text, with only a link',
    { guid: null, pubDate: null },
    { title: TITLE, description: 'B' },
  ],
  ['the title, with no guid or link', { guid: null, link: null }, { title: TITLE }],
  ['the title, with only a text', { guid: null, link: null, pubDate: null }, { title: TITLE }],
  ['the title, with only a date', { guid: null, link: null, description: null }, { title: TITLE }],
])('stores one article after a change of %s', async (_change, original, changes) => {
  const { title } = { ...ITEM, ...changes };

  expect(await republishItem(original, changes)).toMatchObject([{ title }]);
});

test.each([
  ['a link and a title', {}, { guid: 'b', pubDate: NEXT_DAY, description: 'B' }],
  ['a link and a title, with no guids', { guid: null }, { pubDate: NEXT_DAY, description: 'B' }],
  ['a link and a title, with no dates', { pubDate: null }, { guid: 'b', description: 'B' }],
  ['a link and a title, with no texts', { description: null }, { guid: 'b', pubDate: NEXT_DAY }],
  ['a date and a text', {}, { guid: 'b', link: '/b', title: 'Bridge' }],
  [
    'a title, with no guids or dates',
    { guid: null, pubDate: null },
    { link: '/b', description: 'B' },
  ],
])('keeps two items that share only %s', async (_fields, original, changes) => {
  expect(await republishItem(original, changes)).toHaveLength(2);
});

test('stores a forecast whose text is that of an earlier day', async () => {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  const buildForecast = (date: string, description: string) =>
    buildItem({ ...ITEM, guid: date, pubDate: date, description });
  await subscribeToItems([
    buildForecast('2024-03-02', 'Rain.'),
    buildForecast('2024-03-01', 'Sun.'),
  ]);
  publishItems([buildForecast('2024-03-03', 'Sun.')]);

  await service.refreshFeeds();

  expect(await listArticles()).toHaveLength(3);
});

test('does not identify items by a link that all of them have', async () => {
  const { service, subscribeToItems, publishItems, listArticles } = await createFeedFixture();
  const buildNotice = (name: string) =>
    buildItem({ ...ITEM, guid: name, title: name, description: name });
  await subscribeToItems([buildNotice('Ferry'), buildNotice('Bridge')]);
  publishItems([buildNotice('Gale'), buildNotice('Ferry')]);

  await service.refreshFeeds();

  expect(await listArticles()).toHaveLength(3);
});

test.each([
  [ITEM.pubDate, NEXT_DAY],
  [null, null],
])(
  'stores the next forecast after retention has deleted the one dated %s',
  async (pubDate, nextDate) => {
    const { service, database, subscribeToItems, publishItems, listArticles } =
      await createFeedFixture();
    await subscribeToItems([buildItem({ ...ITEM, pubDate })]);
    await deleteExpiredArticles(database, new Date('2999-01-01'));
    publishItems([buildItem({ ...ITEM, guid: 'b', pubDate: nextDate, description: 'B' })]);

    await service.refreshFeeds();

    expect(await listArticles()).toMatchObject([{ guid: 'b', read: false }]);
  },
);

test('recognizes an untitled post that a sync service titled and dated to the minute', async () => {
  const { service, database, subscribeToItems, publishItems, listArticles } =
    await createFeedFixture();
  const post = buildItem({ ...ITEM, title: null, link: `${ITEM.link}?utm_source=rss` });
  await subscribeToItems([post]);
  await database.update(articles).set({
    guid: `${SYNC_GUID_PREFIX}1`,
    url: ITEM.link,
    title: '2024-03-05 09:30:20',
    publishedAt: new Date('2024-03-05T09:30:00Z'),
  });
  publishItems([`${post} `]);

  await service.refreshFeeds();

  expect(await listArticles()).toMatchObject([{ title: ITEM.description }]);
});
