import { eq } from 'drizzle-orm';
import {
  setArticlesRead,
  setArticlesSaved,
} from '../../src/database/repositories/articleRepository';
import { listSubscribedFeeds } from '../../src/database/repositories/feedRepository';
import { insertAccount, listAccounts } from '../../src/database/repositories/syncAccountRepository';
import { articles, outboxChanges } from '../../src/database/schema';
import { createFeedService } from '../../src/feeds/createFeedService';
import type { createSyncClient } from '../../src/sync/clients/createSyncClient';
import { createSyncService } from '../../src/sync/createSyncService';
import { buildSecretRef, type Credentials } from '../../src/sync/credentials';
import { createEmitter } from '../../src/utils/createEmitter';
import { createFakeSyncClient, createFakeSyncServer } from '../fakes/createFakeSyncServer';
import { createTestCore, type TestCore } from '../support/createTestCore';

export const CREDENTIALS: Credentials = {
  type: 'freshRss',
  serverUrl: 'https://reader.test',
  username: 'ada',
  password: 'secret',
};

/** Starts the sync service on `core`, with accessors that find an article by its title. */
export function createSyncDevice(core: TestCore, createClient?: typeof createSyncClient) {
  const { database } = core;
  const tier = { isPro: false };
  const feeds = createFeedService(core);
  const entitlements = { isProUnlocked: () => tier.isPro, catchUpRequests: createEmitter<void>() };

  async function getArticle(title: string) {
    const article = await database.select().from(articles).where(eq(articles.title, title)).get();
    if (!article) throw new Error(`No article has the title "${title}"`);
    return article;
  }

  return {
    ...core,
    tier,
    entitlements,
    feeds,
    sync: createSyncService({ ...core, feeds, entitlements }, createClient),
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
      await core.secretStore.setSecret(secretRef, password);
      return insertAccount(database, { ...identity, secretRef });
    },
  };
}

/** A device with no account, and a fake service. Pass an earlier fixture to simulate a restart. */
export async function createSyncFixture(
  earlier?: TestCore & { server: ReturnType<typeof createFakeSyncServer> },
) {
  const server = earlier?.server ?? createFakeSyncServer();
  const core = await createTestCore(earlier);
  const device = createSyncDevice(core, (credentials) => createFakeSyncClient(server, credentials));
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
