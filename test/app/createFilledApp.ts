import { updateFeeds } from '../../src/database/repositories/feedRepository';
import { listSubscribedShows } from '../../src/database/repositories/showRepository';
import { insertDraftSummary } from '../../src/database/repositories/summaryRepository';
import { insertAccount } from '../../src/database/repositories/syncAccountRepository';
import { ACCENT_COLORS } from '../../src/theme';
import { SHOW_URL } from '../podcasts/podcastFixture';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

/** An app with PRO and one of each entity, all with the id 1, and a show at `SHOW_URL`. */
export async function createFilledApp() {
  const { app, addArticle, addEpisode } = await createPlaybackFixture();
  const { database, filters, folders, playback, tags } = app;
  app.setProUnlocked(true);
  app.settingsStore.setState({ hasCompletedOnboarding: true });
  await playback.appendItems([await addArticle('Ferry'), await addEpisode('Glacier')]);
  await folders.saveFolder({ name: 'News' });
  await tags.saveTag({ name: 'Travel', color: ACCENT_COLORS.Moss });
  await filters.saveRule({
    feedId: 1,
    field: 'title',
    op: 'contains',
    value: 'Sale',
    action: 'hide',
  });
  await insertAccount(database, { type: 'feedbin', username: 'ada', secretRef: 'account.ada' });
  await insertDraftSummary(database, {
    scope: 'single',
    articleIds: [1],
    provider: 'openai',
    model: 'small',
    title: 'Ferry in brief',
    text: 'The ferry runs.',
  });
  const [show] = await listSubscribedShows(database);
  await updateFeeds(database, [show.feed.id], { url: SHOW_URL });
  return app;
}
