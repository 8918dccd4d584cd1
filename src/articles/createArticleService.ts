import { chunk } from 'es-toolkit/array';
import type { CoreServices } from '../core/createCoreServices';
import {
  type ArticleFilter,
  type ArticleScope,
  getArticle,
  listDueExtractionIds,
  listUnreadArticleIds,
  maintainSearchIndex,
  type ReadingPosition,
  saveReadingPosition,
  setArticlesRead,
  setArticlesSaved,
} from '../database/repositories/articleRepository';
import { createEmitter } from '../utils/createEmitter';
import { formatArticleCount } from '../utils/formatting';
import { type ArticleImages, createArticleImages } from './createArticleImages';
import { createScheduler } from './createScheduler';
import { createTextCommands, type TextCommands } from './fullText/createTextCommands';
import {
  adoptStoredText,
  extractFullText,
  type ExtractionDependencies,
  type ExtractionOutcome,
} from './fullText/extractFullText';

export interface ArticleService
  extends ArticleImages, TextCommands, Pick<ExtractionDependencies, 'outdatedTranslations'> {
  /**
   * Fetches full text that the user is waiting for, unless it is stored. A failed extraction is
   * recorded on the article and does not reject.
   */
  fetchFullText(id: number): Promise<void>;
  /**
   * Like `fetchFullText`, but returns the id of the article that has the text. That is another one
   * if `id` is a short link to an article in the library.
   */
  resolveLink(id: number): Promise<number>;
  /** Fetches full text behind any that the user is waiting for. */
  fetchFullTextInBackground(id: number): Promise<ExtractionOutcome>;
  /** Starts fetching full text in the background. */
  prefetchFullText(ids: number[]): void;
  /** Retries failed extractions and fetches the text of saved, queued and manual articles. */
  fetchMissingFullText(): Promise<void>;
  /** Brings the search index of an earlier release up to date, and keeps it small. */
  maintainSearchIndex(): Promise<void>;
  /** Saving also starts fetching the full text. */
  setSaved(ids: number[], saved: boolean): Promise<void>;
  setRead(ids: number[], read: boolean): Promise<void>;
  saveReadingPosition(id: number, position: ReadingPosition): Promise<void>;
  /** Marks `ids`, which must be unread, read, and offers to undo that. */
  markReadWithUndo(ids: number[]): Promise<void>;
  /** Marks the articles that match `filter` read, and offers to undo exactly that change. */
  markAllRead(filter: ArticleFilter, scope?: ArticleScope): Promise<void>;
}

type Dependencies = Omit<ExtractionDependencies, 'outdatedTranslations'> &
  Pick<CoreServices, 'fileStore' | 'notices'>;

/** An outage ends a bulk fetch after at most this many requests. */
const BATCH_SIZE = 6;

export function createArticleService(dependencies: Dependencies): ArticleService {
  const { database, notices } = dependencies;
  const outdatedTranslations = createEmitter<number>();
  const extractionDependencies = { ...dependencies, outdatedTranslations };
  const scheduleExtraction = createScheduler((id) => extractFullText(extractionDependencies, id));

  async function fetchFullTextInBackground(id: number): Promise<ExtractionOutcome> {
    return (await scheduleExtraction(id, 'background')).outcome;
  }

  async function fetchUntilOutage(ids: number[]): Promise<void> {
    for (const [index, batch] of chunk(ids, BATCH_SIZE).entries()) {
      const outcomes = await Promise.all(batch.map(fetchFullTextInBackground));
      if (outcomes.includes('outage')) return adoptStoredTexts(ids.slice((index + 1) * BATCH_SIZE));
    }
  }

  /** A short article of a feed that carries whole ones needs no request, and must not wait for one. */
  async function adoptStoredTexts(ids: number[]): Promise<void> {
    for (const id of ids) {
      const article = await getArticle(database, id);
      // A failed extraction has already found no stored text.
      if (article?.isExcerpt && article.extractState === 'pending') {
        await adoptStoredText(extractionDependencies, article);
      }
    }
  }

  function prefetchFullText(ids: number[]): void {
    fetchUntilOutage(ids).catch(notices.showError);
  }

  async function markReadWithUndo(ids: number[]): Promise<void> {
    if (ids.length === 0) return notices.showNotice('Nothing to mark read');
    await setArticlesRead(database, ids, true);
    notices.showNotice(`${formatArticleCount(ids.length)} marked read`, {
      label: 'Undo',
      onPress: () => setArticlesRead(database, ids, false),
    });
  }

  return {
    ...createArticleImages(dependencies),
    markReadWithUndo,
    fetchFullTextInBackground,
    prefetchFullText,
    outdatedTranslations,
    ...createTextCommands(dependencies, (id) => scheduleExtraction(id, 'foreground')),
    async fetchFullText(id) {
      await scheduleExtraction(id, 'foreground');
    },
    async resolveLink(id) {
      return (await scheduleExtraction(id, 'foreground')).articleId;
    },

    async fetchMissingFullText() {
      await fetchUntilOutage(await listDueExtractionIds(database));
    },
    maintainSearchIndex: () => maintainSearchIndex(database),

    async setSaved(ids, saved) {
      await setArticlesSaved(database, ids, saved);
      if (saved) prefetchFullText(ids);
    },
    setRead: (ids, read) => setArticlesRead(database, ids, read),
    saveReadingPosition: (id, position) => saveReadingPosition(database, id, position),
    async markAllRead(filter, scope) {
      await markReadWithUndo(await listUnreadArticleIds(database, filter, scope));
    },
  };
}
