import { partition } from 'es-toolkit/array';
import { TITLE_BLOCK_INDEX } from '../articles/blocks';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import {
  deleteHeadlineRun,
  getPassedHeadlines,
  listHeadlineCandidates,
  markHeadlineHeard,
  replaceHeadlineRun,
} from '../database/repositories/headlineRepository';
import { saveNarrationPosition } from '../database/repositories/queueRepository';
import { findIndexAtPosition } from '../narration/findUtterances';
import { CAUSES } from '../playback/causes';
import { selectCurrentHeadline, selectHeadlines } from '../playback/headlineSelectors';
import { buildNarrationPosition } from '../playback/narrationPositions';
import { PlaybackError } from '../playback/playbackErrors';
import type { PlaybackService } from '../playback/playbackService';
import { createHeadlineTracker, type HeadlineTracker } from './createHeadlineTracker';

export interface HeadlineService {
  /** Plays the headlines that match `filter` ahead of the queue, from the first unheard one. */
  playHeadlines(filter: ArticleFilter): Promise<void>;
  /** Plays an article of the current run in full. The run then continues with the next headline. */
  playArticle(articleId: number): Promise<void>;
  /** Returns the headline that a headset's or a car's button refers to, or null outside a run. */
  getIntendedHeadline: HeadlineTracker;
  /** Moves past the intended headline, which a late press finds already passed. */
  skipIntendedHeadline(): void;
  /** Ends the run, marks its passed articles read, and offers to undo the latter. */
  markPassedRead(): Promise<void>;
  /** Ends the run and leaves its passed articles unread. */
  keepPassedUnread(): Promise<void>;
}

interface Dependencies extends Pick<CoreServices, 'database'> {
  articles: Pick<ArticleService, 'markReadWithUndo'>;
  playback: PlaybackService;
}

export function createHeadlineService({
  articles,
  database,
  playback,
}: Dependencies): HeadlineService {
  const getIntendedHeadline = createHeadlineTracker(playback.store);
  /** Distinguishes a repeated press, which skips another headline, from a late one. */
  let lastSkippedId: number | undefined;

  return {
    getIntendedHeadline,

    skipIntendedHeadline() {
      const currentId = selectCurrentHeadline(playback.store.getState())?.id;
      const intendedId = getIntendedHeadline()?.id;
      const isLatePress =
        currentId !== undefined && intendedId !== currentId && intendedId !== lastSkippedId;
      lastSkippedId = isLatePress ? intendedId : currentId;
      if (!isLatePress) playback.skipToNext();
    },
    async playHeadlines(filter) {
      const candidates = await listHeadlineCandidates(database, filter);
      if (candidates.length === 0) throw new PlaybackError(CAUSES.noHeadlines);

      // The heard headlines stay in the run, so that its end offers to mark them read too.
      const [heard, unheard] = partition(candidates, ({ isHeard }) => isHeard);
      const articleIds = [...heard, ...unheard].map(({ id }) => id);
      const isResumed = heard.length > 0 && unheard.length > 0;
      // Otherwise the item after a playing run would start while that run is being replaced.
      if (selectHeadlines(playback.store.getState())) playback.pausePlayback();
      const refId = await replaceHeadlineRun(database, articleIds);
      await playback.playItemFrom(
        { refType: 'headlines', refId },
        { blockIndex: isResumed ? heard.length : TITLE_BLOCK_INDEX, startOffset: 0 },
      );
    },
    async playArticle(articleId) {
      const { currentItem: run } = playback.store.getState();
      if (run?.medium !== 'speech') return;
      const headline = run.headlines?.find(({ id }) => id === articleId);
      if (!headline) return;
      const position = { blockIndex: headline.blockIndex, startOffset: 0 };
      const nextIndex = findIndexAtPosition(run.narration, position) + 1;
      await Promise.all([
        markHeadlineHeard(database, headline),
        saveNarrationPosition(database, buildNarrationPosition(run, nextIndex)),
        playback.playItems([{ refType: 'article', refId: articleId }]),
      ]);
    },
    async markPassedRead() {
      const passed = await getPassedHeadlines(database);
      if (passed) await articles.markReadWithUndo(passed.articleIds);
      await deleteHeadlineRun(database);
    },
    keepPassedUnread: () => deleteHeadlineRun(database),
  };
}
