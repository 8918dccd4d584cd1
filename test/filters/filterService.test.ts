import { setArticlesRead } from '../../src/database/repositories/articleRepository';
import { listFeedFilterRules } from '../../src/database/repositories/filterRuleRepository';
import { outboxChanges } from '../../src/database/schema';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { createFilterFixture } from './filterFixture';

describe('a hide rule', () => {
  test('hides stored articles, in several batches', async () => {
    const { addArticle, saveRule, listTitles } = await createFilterFixture();
    for (let index = 0; index < 120; index += 1) await addArticle(`Ferry ${index}`);

    const rule = await saveRule();

    expect(await listTitles()).toEqual(['Night trains']);
    expect(rule.hiddenCount).toBe(121);
  });

  test('hides new articles', async () => {
    const { service, addArticle, saveRule, listTitles } = await createFilterFixture();
    await saveRule();
    await addArticle('Ferry delayed');

    await service.applyRules();

    expect(await listTitles()).toEqual(['Night trains']);
  });

  test('does not apply to other feeds', async () => {
    const { database, saveRule, listTitles } = await createFilterFixture();
    const otherFeed = await insertTestFeed(database);
    await insertTestArticle(database, otherFeed.id, { title: 'Ferry delayed' });

    await saveRule();

    expect(await listTitles()).toContain('Ferry delayed');
  });

  test('unhides what it no longer matches after an edit', async () => {
    const { saveRule, listTitles } = await createFilterFixture();
    const rule = await saveRule();

    await saveRule({ ...rule, value: 'trains' });

    expect(await listTitles()).toEqual(['Ferry fares']);
  });

  test('unhides, when deleted, only what no other rule hides', async () => {
    const { service, saveRule, listTitles } = await createFilterFixture();
    await saveRule();
    const catchAllRule = await saveRule({ op: 'regex', value: '.' });

    await service.deleteRule(catchAllRule);

    expect(await listTitles()).toEqual(['Night trains']);
  });

  test('hides again when its deletion is undone', async () => {
    const { service, saveRule, listTitles } = await createFilterFixture();
    const undoDeletion = await service.deleteRule(await saveRule());

    await undoDeletion();

    expect(await listTitles()).toEqual(['Night trains']);
  });
});

describe('a mark-read rule', () => {
  test('marks matching articles read', async () => {
    const { saveRule, listTitles } = await createFilterFixture();

    await saveRule({ action: 'markRead' });

    expect(await listTitles('unread')).toEqual(['Night trains']);
    expect(await listTitles('all')).toContain('Ferry fares');
  });

  test('queues the change for a sync account', async () => {
    const { database, feedId, saveRule } = await createFilterFixture();
    const articleId = await insertTestArticle(database, feedId, { title: 'Ferry', remoteId: '7' });

    await saveRule({ action: 'markRead' });

    expect(await database.select().from(outboxChanges)).toMatchObject([{ articleId, value: true }]);
  });

  test('keeps unread an article that the user marked unread, even after an edit', async () => {
    const { database, service, ferryId, saveRule, listTitles } = await createFilterFixture();
    const rule = await saveRule({ action: 'markRead' });
    await setArticlesRead(database, [ferryId], false);

    await service.applyRules();
    await saveRule({ ...rule, value: 'fares' });

    expect(await listTitles('unread')).toContain('Ferry fares');
  });
});

describe('after PRO expires', () => {
  async function createExpiredFixture() {
    const fixture = await createFilterFixture();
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
  const { database, feedId, saveRule } = await createFilterFixture();

  await expect(saveRule({ op: 'regex', value: '(' })).rejects.toThrow('Not a valid pattern');

  expect(await listFeedFilterRules(database, feedId)).toEqual([]);
});

describe('with a stored rule', () => {
  test.each(['ferry', 'FERRY'])('the duplicate %j is refused', async (value) => {
    const { saveRule } = await createFilterFixture();
    await saveRule();

    await expect(saveRule({ value })).rejects.toThrow('This source already has this rule.');
  });

  test.each([{ value: ' ferry ' }, { action: 'markRead' }, { field: 'author' }] as const)(
    'a rule that differs by %j is added',
    async (overrides) => {
      const { saveRule } = await createFilterFixture();
      await saveRule();

      expect(await saveRule(overrides)).toMatchObject(overrides);
    },
  );

  test('that rule can be saved unchanged', async () => {
    const { saveRule } = await createFilterFixture();
    const rule = await saveRule();

    expect(await saveRule(rule)).toEqual(rule);
  });
});
