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
  PERMANENT_ERROR_CODES,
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

/** After any other failure the link is kept, and its page is fetched later. */
const NO_ARTICLE_CODES = [...PERMANENT_ERROR_CODES, 'noArticle'];
/** A typed address that the site does not know is probably mistyped. */
const TYPED_ADDRESS_CODES = [...NO_ARTICLE_CODES, 'fetchFailed'];

interface ImportedLink {
  id: number;
  isNew: boolean;
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { database, notices, shareReceiver, articles, playback } = dependencies;
  // One share can cause several events, and only the first may import it.
  const mutex = pLimit(1);

  function getOrInsertArticle(url: string): Promise<ImportedLink> {
    const pageUrl = normalizePageUrl(url);
    return database.transaction(async (transaction) => {
      const existingId = await findArticleIdByUrl(transaction, url);
      const id = existingId ?? (await insertManualArticle(transaction, pageUrl));
      return { id, isNew: existingId === undefined };
    });
  }

  /** Deletes a new article, and rejects, if its extraction fails with one of `refusalCodes`. */
  async function saveAndQueueLink(link: ImportedLink, refusalCodes: string[]): Promise<number> {
    const id = await articles.resolveLink(link.id);
    const errorCode = (await getArticle(database, link.id))?.extractErrorCode;
    if (link.isNew && errorCode && refusalCodes.includes(errorCode)) {
      await deleteManualArticle(database, id);
      throw new UserError(describeExtractionFailure(errorCode));
    }
    await articles.setSaved([id], true);
    await playback.appendItems([{ refType: 'article', refId: id }]);
    notices.showNotice('Saved and added to Playlist');
    return id;
  }

  async function importSharedText(): Promise<void> {
    const text = shareReceiver.getSharedText();
    if (text === null) return;
    const url = findFirstUrl(text);
    const link = url && (await getOrInsertArticle(url));
    if (shareReceiver.getSharedText() === text) shareReceiver.clearSharedText();
    notices.showNotice(link ? 'Fetching the story…' : 'There is no web link in what you shared');
    // It is not awaited, because the receiver holds only the latest share.
    if (link) saveAndQueueLink(link, NO_ARTICLE_CODES).catch(notices.showError);
  }

  function handleShareEvent(): void {
    mutex(importSharedText).catch(notices.showError);
  }

  return {
    async importArticle(input) {
      const url = parseTypedUrl(input) ?? findFirstUrl(input);
      if (!url) throw new UserError('Enter a web address that starts with http or https.');
      return saveAndQueueLink(await getOrInsertArticle(url), TYPED_ADDRESS_CODES);
    },

    receiveSharedLinks() {
      handleShareEvent();
      return shareReceiver.subscribe(handleShareEvent);
    },
  };
}
