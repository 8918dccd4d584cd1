import { groupBy, keyBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { getSourceName } from '../articles/buildArticleDocument';
import type { CoreServices } from '../core/createCoreServices';
import { listAllFeeds } from '../database/repositories/feedRepository';
import {
  getHeadlineRun,
  type Headline,
  listHeadlines,
} from '../database/repositories/headlineRepository';
import { buildHeadlineNarration, type HeadlineText } from '../narration/buildHeadlineNarration';
import { getNarrationOptions } from '../narration/getNarrationOptions';
import type { SpeechService } from '../speech/createSpeechService';
import type { Feed } from '../types';
import { createNarrationCache } from './createNarrationCache';
import { findOriginalArticleIds } from './findOriginalArticleIds';
import type { SpokenItemHandler } from './queueHandlers';

export interface HeadlinesHandlerDependencies extends Pick<CoreServices, 'database'> {
  speech: Pick<SpeechService, 'voiceStore'>;
}

export function createHeadlinesHandler({
  database,
  speech,
}: HeadlinesHandlerDependencies): SpokenItemHandler {
  const memoizeNarration = createNarrationCache();

  async function listDistinctHeadlines(articleIds: number[]): Promise<Headline[]> {
    const originalIds = await findOriginalArticleIds(database, articleIds);
    const copiesById = groupBy([...originalIds], ([, originalId]) => originalId);
    return (await listHeadlines(database, articleIds))
      .filter(({ id }) => !originalIds.has(id))
      .map((headline) => ({ ...headline, copyIds: copiesById[headline.id]?.map(([id]) => id) }));
  }

  async function listHeadlineTexts(headlines: Headline[]): Promise<HeadlineText[]> {
    const feedsById = keyBy(await listAllFeeds(database), ({ id }) => id);
    const getOptions = memoize((feed: Feed) =>
      getNarrationOptions(feed, speech.voiceStore.getState()),
    );
    return headlines.map((headline) => {
      const { blockIndex, feedId, feedTitle, siteName, title, translatedLanguage, url } = headline;
      const feed = feedsById[feedId];
      const options = feed && getOptions(feed);
      return {
        blockIndex,
        title,
        sourceName: feed ? getSourceName({ feed, url }) : feedTitle,
        siteName,
        expectedLanguage: feed?.language ?? null,
        options: { ...options, language: translatedLanguage ?? options?.language },
      };
    });
  }

  return {
    async loadItem(entry) {
      const run = await getHeadlineRun(database, entry.refId);
      if (!run) return null;
      const headlines = await listDistinctHeadlines(run.articleIds);
      const texts = await listHeadlineTexts(headlines);
      const narration = await memoizeNarration([run.id, texts], () =>
        buildHeadlineNarration(texts, run),
      );
      return { ...entry, refType: 'headlines', medium: 'speech', narration, headlines };
    },
  };
}
