import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { articleContents, articles } from '../../src/database/schema';
import { buildItem, createFeedFixture } from './feedFixtures';

const LINK_VARIANTS = [
  (path: string) => `http://harbor.test/${path}`,
  (path: string) => `https://harbor.test/${path}/`,
  (path: string) => `https://www.harbor.test/${path}?utm_source=rss`,
];

/** What each kind of publisher gives as an item's guid and link, and whether it dates its items. */
const PUBLISHERS = {
  'stable guids and links that follow the title': {
    getGuid: (item) => `item-${item.id}`,
    getPath: (item) => `${item.id}-${item.titleVersion}`,
  },
  'guids that change with each edit': {
    getGuid: (item) => `item-${item.id}#${item.titleVersion + item.textVersion}`,
    getPath: (item) => `${item.id}`,
  },
  'one link and one title for every item': {
    getGuid: (item) => `item-${item.id}`,
    getPath: () => 'forecast',
    title: 'Daily forecast',
    hasOneLink: true,
  },
  'no guids': { getPath: (item) => `${item.id}` },
  'no guids or dates': { getPath: (item) => `${item.id}`, isUndated: true },
  'no guids and one link for every item': { getPath: () => 'notices', hasOneLink: true },
  'no guids or links': {},
  'no guids, links or dates': { isUndated: true },
};

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'editTitle',
    'editText',
    'relink',
    'reorder',
    'drop',
    'relist',
  ),
  index: fc.nat(20),
});

function applyAction({ allItems, listedItems }, { type, index }) {
  const listedIndex = index % listedItems.length;
  const item = listedItems[listedIndex];
  if (type === 'add' || !item) {
    allItems.push({ id: allItems.length, titleVersion: 0, textVersion: 0, linkVersion: 0 });
    // The feed may drop its oldest item in the same update.
    if (index % 2 === 0) listedItems.pop();
    listedItems.unshift(allItems.at(-1));
  } else if (type === 'editTitle') item.titleVersion += 1;
  else if (type === 'editText') item.textVersion += 1;
  else if (type === 'relink') listedItems.forEach((listedItem) => (listedItem.linkVersion += 1));
  else if (type === 'reorder') listedItems.push(...listedItems.splice(0, listedIndex));
  else if (type === 'drop') listedItems.splice(listedIndex, 1);
  else listedItems.push(...allItems.filter((candidate) => !listedItems.includes(candidate)));
}

function getItemFields(publisher, item) {
  const buildLink = LINK_VARIANTS[item.linkVersion % LINK_VARIANTS.length];
  // Two items share each date, unless they share their link too.
  const date = new Date(
    Date.UTC(2024, 0, 1 + Math.floor(item.id / (publisher.hasOneLink ? 1 : 2))),
  );
  return {
    guid: publisher.getGuid?.(item),
    link: publisher.getPath ? buildLink(publisher.getPath(item)) : null,
    title: publisher.title ?? `Story ${item.id}, headline ${item.titleVersion}`,
    description: `Story ${item.id}, text ${item.textVersion}`,
    pubDate: publisher.isUndated ? null : date.toISOString(),
  };
}

test.each(Object.entries(PUBLISHERS))(
  'stores each item once, in its latest form, from a publisher with %s',
  async (_name, publisher) => {
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 25 });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const { service, database, subscribeToItems, publishItems } = await createFeedFixture();
      await subscribeToItems([]);
      const state = { allItems: [], listedItems: [] };

      for (const action of actions) {
        applyAction(state, action);
        publishItems(state.listedItems.map((item) => buildItem(getItemFields(publisher, item))));
        await service.refreshFeeds();
      }

      const storedItems = await database
        .select({
          title: articles.title,
          link: articles.url,
          description: articleContents.excerptHtml,
        })
        .from(articles)
        .innerJoin(articleContents, eq(articleContents.articleId, articles.id))
        .orderBy(articles.id);
      const expectedItems = state.allItems.map((item) => {
        const { title, link, description } = getItemFields(publisher, item);
        return { title, link, description: expect.stringContaining(description) };
      });
      expect(storedItems).toEqual(expectedItems);
    });

    await fc.assert(property, { seed: 14, numRuns: 8 });
  },
);
