import type { Services } from '../../src/createServices';
import { listArticles } from '../../src/database/repositories/articleRepository';
import {
  listShowEpisodes,
  saveEpisodeProgress,
} from '../../src/database/repositories/episodeRepository';
import { ACCENT_COLORS } from '../../src/theme';

/** Articles are identified by the first words of their titles. */
const SAMPLE_TAGS = [
  {
    name: 'Transport',
    color: ACCENT_COLORS.Slate,
    titles: ['Night trains', 'Ferry fares', 'The small battery', 'Ice road'],
  },
  { name: 'Energy', color: ACCENT_COLORS.Moss, titles: ['The small battery', 'The town that'] },
  { name: 'Weekend', color: ACCENT_COLORS.Brick, titles: ['A slower loaf', 'One pot of beans'] },
];
const SAVED_TITLES = ['The small battery', 'One pot of beans'];

/** Fills a fresh install through the same services that the screens call. */
export async function loadSampleLibrary(services: Services, standInUrl: string): Promise<void> {
  const { database, feeds, articles, tags } = services;
  const response = await fetch(`${standInUrl}/opml/subscriptions.opml`);
  const opmlBytes = new Uint8Array(await response.arrayBuffer());
  await feeds.importOpml({ byteCount: opmlBytes.length, readBytes: async () => opmlBytes });

  const storedArticles = await listArticles(database, { view: 'all' }, { limit: 100 });
  const findArticleIds = (titles: string[]): number[] =>
    titles.flatMap(
      (prefix) => storedArticles.find(({ title }) => title.startsWith(prefix))?.id ?? [],
    );

  await Promise.all(storedArticles.map(({ id }) => articles.fetchFullText(id)));
  await articles.setSaved(findArticleIds(SAVED_TITLES), true);
  for (const { titles, ...sampleTag } of SAMPLE_TAGS) {
    const tag = await tags.saveTag(sampleTag);
    await Promise.all(findArticleIds(titles).map((id) => tags.setArticleTagged(id, tag.id, true)));
  }
  await startSampleEpisode(services, `${standInUrl}/podcasts/map-room/feed`);
}

async function startSampleEpisode(
  { database, podcasts }: Services,
  feedUrl: string,
): Promise<void> {
  const showId = await podcasts.loadShow(feedUrl);
  const [episode] = await listShowEpisodes(database, showId, { oldestFirst: false });
  if (episode) await saveEpisodeProgress(database, episode.id, { positionSec: 12 * 60 });
}
