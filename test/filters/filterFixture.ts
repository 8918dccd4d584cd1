import { listArticles } from '../../src/database/repositories/articleRepository';
import {
  type FilterRuleDraft,
  listFeedFilterRules,
} from '../../src/database/repositories/filterRuleRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

export const FERRY_CONDITION = { field: 'title', op: 'contains', value: 'ferry' } as const;

/** Creates a feed with the articles "Ferry fares" and "Night trains". */
export async function createFilterFixture() {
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
