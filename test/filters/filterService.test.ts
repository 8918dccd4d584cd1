import { listArticles, setArticlesRead } from '../../src/database/repositories/articleRepository';
import {
  type FilterRuleDraft,
  listFeedFilterRules,
} from '../../src/database/repositories/filterRuleRepository';
import { outboxChanges } from '../../src/database/schema';
import { previewCondition } from '../../src/filters/previewCondition';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

const FERRY_CONDITION = { field: 'title', op: 'contains', value: 'ferry' } as const;

/** Creates a feed with the articles "Ferry fares" and "Night trains". */
async function createFixture() {
  const { database, filters: service, setProUnlocked } = await createTestApp();
  setProUnlocked(true);
  const { id: feedId } = await insertTestFeed(database);
  const addArticle = (title: string) => insertTestArticle(database, feedId, { title });
  const ferryId = await addArticle('Ferry fares');
  await addArticle('Night trains');

  /** Saves a rule, which by default hides "ferry" titles, and returns the feed's last rule. */
  async function saveRule(overrides: Partial<FilterRuleDraft> = {}) {
    await service.saveRule({ feedId, ...FERRY_CONDITION, action: 'hide', ...overrides });
    return (await listFeedFilterRules(database, feedId)).at(-1)!;
  }

  async function listTitles(view: 'all' | 'unread' = 'all') {
    return (await listArticles(database, { view }, { limit: 500 })).map(({ title }) => title);
  }

  return { database, setProUnlocked, service, feedId, ferryId, addArticle, saveRule, listTitles };
}

describe('a hide rule', () => {
  test('hides stored articles, in several batches', async () => {
    const { addArticle, saveRule, listTitles } = await createFixture();
    for (let index = 0; index < 120; index += 1) await addArticle(`Ferry ${index}`);

    const rule = await saveRule();

    expect(await listTitles()).toEqual(['Night trains']);
    expect(rule.hiddenCount).toBe(121);
  });

  test('hides new articles', async () => {
    const { service, addArticle, saveRule, listTitles } = await createFixture();
    await saveRule();
    await addArticle('Ferry delayed');

    await service.applyRules();

    expect(await listTitles()).toEqual(['Night trains']);
  });

  test('does not apply to other feeds', async () => {
    const { database, saveRule, listTitles } = await createFixture();
    const otherFeed = await insertTestFeed(database);
    await insertTestArticle(database, otherFeed.id, { title: 'Ferry delayed' });

    await saveRule();

    expect(await listTitles()).toContain('Ferry delayed');
  });

  test('unhides what it no longer matches after an edit', async () => {
    const { saveRule, listTitles } = await createFixture();
    const rule = await saveRule();

    await saveRule({ ...rule, value: 'trains' });

    expect(await listTitles()).toEqual(['Ferry fares']);
  });

  test('unhides, when deleted, only what no other rule hides', async () => {
    const { service, saveRule, listTitles } = await createFixture();
    await saveRule();
    const catchAllRule = await saveRule({ op: 'regex', value: '.' });

    await service.deleteRule(catchAllRule);

    expect(await listTitles()).toEqual(['Night trains']);
  });

  test('hides again when its deletion is undone', async () => {
    const { service, saveRule, listTitles } = await createFixture();
    const undoDeletion = await service.deleteRule(await saveRule());

    await undoDeletion();

    expect(await listTitles()).toEqual(['Night trains']);
  });
});

describe('a mark-read rule', () => {
  test('marks matching articles read', async () => {
    const { saveRule, listTitles } = await createFixture();

    await saveRule({ action: 'markRead' });

    expect(await listTitles('unread')).toEqual(['Night trains']);
    expect(await listTitles('all')).toContain('Ferry fares');
  });

  test('queues the change for a sync account', async () => {
    const { database, feedId, saveRule } = await createFixture();
    const articleId = await insertTestArticle(database, feedId, { title: 'Ferry', remoteId: '7' });

    await saveRule({ action: 'markRead' });

    expect(await database.select().from(outboxChanges)).toMatchObject([{ articleId, value: true }]);
  });

  test('keeps unread an article that the user marked unread, even after an edit', async () => {
    const { database, service, ferryId, saveRule, listTitles } = await createFixture();
    const rule = await saveRule({ action: 'markRead' });
    await setArticlesRead(database, [ferryId], false);

    await service.applyRules();
    await saveRule({ ...rule, value: 'fares' });

    expect(await listTitles('unread')).toContain('Ferry fares');
  });
});

describe('after PRO expires', () => {
  async function createExpiredFixture() {
    const fixture = await createFixture();
    const rule = await fixture.saveRule();
    fixture.setProUnlocked(false);
    await fixture.addArticle('Ferry delayed');
    await fixture.service.applyRules();
    return { ...fixture, rule };
  }

  test('new articles are not filtered', async () => {
    const { listTitles } = await createExpiredFixture();

    expect(await listTitles()).toEqual(['Ferry delayed', 'Night trains']);
  });

  test('an unlock filters the articles that arrived meanwhile', async () => {
    const { service, listTitles, setProUnlocked } = await createExpiredFixture();

    setProUnlocked(true);
    await service.applyRules();

    expect(await listTitles()).toEqual(['Night trains']);
  });

  test('a rule cannot be saved', async () => {
    const { saveRule } = await createExpiredFixture();

    await expect(saveRule()).rejects.toThrow('Filter rules need PRO.');
  });

  test('deleting a rule still unhides its articles', async () => {
    const { service, rule, listTitles } = await createExpiredFixture();

    await service.deleteRule(rule);

    expect(await listTitles()).toContain('Ferry fares');
  });
});

test('stores no rule with an invalid pattern', async () => {
  const { database, feedId, saveRule } = await createFixture();

  await expect(saveRule({ op: 'regex', value: '(' })).rejects.toThrow('Not a valid pattern');

  expect(await listFeedFilterRules(database, feedId)).toEqual([]);
});

test.each([
  ['title', 'otters'],
  ['content', 'weir'],
  ['author', 'ada'],
] as const)('previews the matches of a condition on the %s', async (field, value) => {
  const { database, feedId } = await createFixture();
  const article = { title: 'Otters', author: 'Ada Quill', excerptHtml: '<p>Below the weir.</p>' };
  await insertTestArticle(database, feedId, article);

  const preview = await previewCondition({ database, yieldToEventLoop: async () => {} }, feedId, {
    field,
    op: 'contains',
    value,
  });

  expect(preview).toMatchObject({ testedCount: 3, matches: [{ title: 'Otters' }] });
});

test('a preview yields to the event loop after each long article', async () => {
  const { database, feedId } = await createFixture();
  const article = { excerptHtml: '<p>Below the weir.</p>'.repeat(200) };
  await insertTestArticle(database, feedId, article);
  await insertTestArticle(database, feedId, article);
  const yieldToEventLoop = jest.fn(async () => {});

  const condition = { field: 'content', op: 'regex', value: 'otters?' } as const;
  await previewCondition({ database, yieldToEventLoop }, feedId, condition);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(2);
});

describe('a preview of a feed whose only match is older than its newest 100 articles', () => {
  async function previewFeed(options: Parameters<typeof previewCondition>[3]) {
    const { database, feedId } = await createFixture();
    await insertTestArticle(database, feedId, { title: 'Otters', publishedAt: new Date(0) });
    for (let index = 0; index < 100; index += 1) await insertTestArticle(database, feedId);
    const dependencies = { database, yieldToEventLoop: async () => {} };
    return previewCondition(dependencies, feedId, { ...FERRY_CONDITION, value: 'otters' }, options);
  }

  test('counts the untested articles in the scope "newest"', async () => {
    expect(await previewFeed({ scope: 'newest' })).toMatchObject({
      matchCount: 0,
      untestedCount: 3,
    });
  });

  test('finds the match in the scope "all"', async () => {
    expect(await previewFeed({ scope: 'all' })).toMatchObject({ matchCount: 1, testedCount: 103 });
  });

  test('tests no batch after an abort', async () => {
    const preview = await previewFeed({ scope: 'all', signal: AbortSignal.abort() });

    expect(preview.testedCount).toBe(0);
  });
});

describe('with a stored rule', () => {
  test.each(['ferry', 'FERRY'])('the duplicate %j is refused', async (value) => {
    const { saveRule } = await createFixture();
    await saveRule();

    await expect(saveRule({ value })).rejects.toThrow('This source already has this rule.');
  });

  test.each([{ value: ' ferry ' }, { action: 'markRead' }, { field: 'author' }] as const)(
    'a rule that differs by %j is added',
    async (overrides) => {
      const { saveRule } = await createFixture();
      await saveRule();

      expect(await saveRule(overrides)).toMatchObject(overrides);
    },
  );

  test('that rule can be saved unchanged', async () => {
    const { saveRule } = await createFixture();
    const rule = await saveRule();

    expect(await saveRule(rule)).toEqual(rule);
  });
});
