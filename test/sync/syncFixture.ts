import { eq } from 'drizzle-orm';
import {
  setArticlesRead,
  setArticlesSaved,
} from '../../src/database/repositories/articleRepository';
import { listSubscribedFeeds } from '../../src/database/repositories/feedRepository';
import { insertAccount, listAccounts } from '../../src/database/repositories/syncAccountRepository';
import { articles, outboxChanges } from '../../src/database/schema';
import { buildSecretRef, type Credentials } from '../../src/sync/credentials';
import { createFakeSyncClient, createFakeSyncServer } from '../fakes/createFakeSyncServer';
import { restartTestApp, type TestApp } from '../support/createTestApp';

export const CREDENTIALS: Credentials = {
  type: 'freshRss',
  serverUrl: 'https://reader.test',
  username: 'ada',
  password: 'secret',
};

/** Adds accessors that find an article by its title. */
export function createSyncDevice(app: TestApp) {
  const { database } = app;

  async function getArticle(title: string) {
    const article = await database.select().from(articles).where(eq(articles.title, title)).get();
    if (!article) throw new Error(`No article has the title "${title}"`);
    return article;
  }

  return {
    ...app,

    getArticle,
    getAccount: async () => (await listAccounts(database))[0]!,
    listArticles: () => database.select().from(articles),
    listFeeds: () => listSubscribedFeeds(database),
    listOutbox: () => database.select().from(outboxChanges),
    setRead: async (title: string, read = true) =>
      setArticlesRead(database, [(await getArticle(title)).id], read),
    setSaved: async (title: string, saved = true) =>
      setArticlesSaved(database, [(await getArticle(title)).id], saved),

    /** Stores an account without the login and the background sync of `addAccount`. */
    async storeAccount({ password, ...identity }: Credentials) {
      const secretRef = buildSecretRef(identity);
      await app.secretStore.setSecret(secretRef, password);
      return insertAccount(database, { ...identity, secretRef });
    },
  };
}

/** A device with no account, and a fake service. Pass an earlier fixture to simulate a restart. */
export async function createSyncFixture(
  earlier?: TestApp & { server: ReturnType<typeof createFakeSyncServer> },
) {
  const server = earlier?.server ?? createFakeSyncServer();
  const app = await restartTestApp({
    ...earlier,
    createSyncClient: (credentials) => createFakeSyncClient(server, credentials),
  });
  const device = createSyncDevice(app);
  return { ...device, server };
}

/** An account that has not synced yet. Its service has one feed with the unread article "Ferry". */
export async function createAccountFixture() {
  const fixture = await createSyncFixture();
  const remoteFeed = fixture.server.addFeed();
  const item = fixture.server.addItem(remoteFeed, { title: 'Ferry' });
  return { ...fixture, remoteFeed, item, account: await fixture.storeAccount(CREDENTIALS) };
}

/** `createAccountFixture` after its first sync, with the service's logs cleared. */
export async function createSyncedFixture() {
  const fixture = await createAccountFixture();
  await fixture.sync.syncAccounts();
  fixture.server.calls = [];
  fixture.server.downloadedIds = [];
  return fixture;
}
