import pLimit from 'p-limit';
import type { ArticleService } from '../articles/createArticleService';
import { describeExtractionFailure } from '../articles/describeExtractionFailure';
import { findFirstUrl } from '../articles/textUrls';
import type { CoreServices } from '../core/createCoreServices';
import {
  deleteManualArticle,
  findArticleIdByUrl,
  getArticle,
  insertManualArticle,
} from '../database/repositories/articleRepository';
import type { QueueCommands } from '../playback/playbackService';
import { normalizePageUrl } from '../utils/urlKeys';
import { parseTypedUrl } from '../utils/urls';
import { UserError } from '../utils/userError';

/** Holds the text that another app shared with Earshot until it is cleared. */
interface ShareReceiver {
  getSharedText(): string | null;
  clearSharedText(): void;
  /** Calls `listener` when new text may have arrived. Returns a function that removes it. */
  subscribe(listener: () => void): () => void;
}

export interface SharingAdapters {
  shareReceiver: ShareReceiver;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<unknown>;
}

export interface ImportService {
  /** Saves and queues the page at a typed address. Rejects with the cause if it has no story. */
  importArticle(input: string): Promise<number>;
  /** Imports the pending shared link and each later one, until the returned function is called. */
  receiveSharedLinks(): () => void;
}

interface Dependencies extends Pick<CoreServices, 'database' | 'notices'> {
  shareReceiver: ShareReceiver;
  articles: Pick<ArticleService, 'resolveLink' | 'setSaved'>;
  playback: Pick<QueueCommands, 'appendItems'>;
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { database, notices, shareReceiver, articles, playback } = dependencies;
  // One share can cause several events, and only the first may import it.
  const mutex = pLimit(1);

  function getOrInsertArticle(url: string): Promise<{ id: number; isNew: boolean }> {
    const pageUrl = normalizePageUrl(url);
    return database.transaction(async (transaction) => {
      const existingId = await findArticleIdByUrl(transaction, url);
      const id = existingId ?? (await insertManualArticle(transaction, pageUrl));
      return { id, isNew: existingId === undefined };
    });
  }

  async function saveAndQueueArticle(id: number): Promise<void> {
    await articles.setSaved([id], true);
    await playback.appendItems([{ refType: 'article', refId: id }]);
    notices.showNotice('Saved and added to Playlist');
  }

  async function importSharedText(): Promise<void> {
    const text = shareReceiver.getSharedText();
    if (text === null) return;
    const url = findFirstUrl(text);
    if (url) await saveAndQueueArticle((await getOrInsertArticle(url)).id);
    else notices.showNotice('There is no web link in what you shared');
    if (shareReceiver.getSharedText() === text) shareReceiver.clearSharedText();
  }

  function handleShareEvent(): void {
    mutex(importSharedText).catch(notices.showError);
  }

  return {
    async importArticle(input) {
      const url = parseTypedUrl(input) ?? findFirstUrl(input);
      if (!url) throw new UserError('Enter a web address that starts with http or https.');
      const link = await getOrInsertArticle(url);
      const id = await articles.resolveLink(link.id);
      // An outage is not counted as a failure, so a link that is added offline is kept.
      const article = await getArticle(database, link.id);
      if (link.isNew && article && article.extractFailureCount > 0) {
        await deleteManualArticle(database, id);
        throw new UserError(describeExtractionFailure(article.extractErrorCode));
      }
      await saveAndQueueArticle(id);
      return id;
    },

    receiveSharedLinks() {
      handleShareEvent();
      return shareReceiver.subscribe(handleShareEvent);
    },
  };
}
