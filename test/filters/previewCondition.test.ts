import { previewCondition } from '../../src/filters/previewCondition';
import { insertTestArticle } from '../support/libraryFixtures';
import { createFilterFixture, FERRY_CONDITION } from './filterFixture';

test.each([
  ['title', 'otters'],
  ['content', 'weir'],
  ['author', 'ada'],
] as const)('previews the matches of a condition on the %s', async (field, value) => {
  const { database, feedId } = await createFilterFixture();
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
  const { database, feedId } = await createFilterFixture();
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
    const { database, feedId } = await createFilterFixture();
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
