import { ApiError, type ApiErrorCode } from '../api/apiError';
import { requestTranslation } from '../api/translationApi';
import { createTextBlock, type RichText } from '../articles/blocks';
import { parseVisibleHtml } from '../articles/parsing/parseVisibleHtml';
import { readRichText } from '../articles/parsing/readRichText';
import { serializeBlocks } from '../articles/serializeBlocks';
import type { CoreServices } from '../core/createCoreServices';
import { UserError } from '../utils/userError';
import { formatLanguagePair, type LanguagePair } from './languages';

export type OnlineDependencies = Pick<CoreServices, 'apiClient' | 'networkMonitor'>;

/** A failure of the network, the server or its engine, which does not depend on the article. */
export class TranslationOutageError extends UserError {}

/** The server's daily budget for this client is spent. */
export class TranslationBudgetError extends TranslationOutageError {}

const MAX_HTML_LENGTH = 500_000;

const FAILURE_MESSAGE = 'This story couldn’t be translated';
const OUTAGE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  serverUnreachable: 'Can’t reach the server',
  rateLimited: 'Rate limited, try later',
  databaseUnavailable: 'Online translation is unavailable, try later',
  translationUnavailable: 'Online translation is unavailable, try later',
  translationNotConfigured: 'This server doesn’t offer translation',
};

/** Sends each text as one paragraph of HTML, in which the engine keeps links and emphasis. */
export async function translateOnline(
  dependencies: OnlineDependencies,
  originals: RichText[],
  languages: LanguagePair,
): Promise<RichText[]> {
  const blocks = originals.map(({ text, spans }) => ({ ...createTextBlock(text), spans }));
  const translatedHtml = await translateHtml(dependencies, serializeBlocks(blocks), languages);

  const paragraphs = translatedHtml.split('</p>').slice(0, -1);
  if (paragraphs.length !== originals.length) throw new UserError(FAILURE_MESSAGE);
  return paragraphs.map((paragraph) => readRichText(parseVisibleHtml(paragraph)));
}

async function translateHtml(
  { apiClient, networkMonitor }: OnlineDependencies,
  html: string,
  languages: LanguagePair,
): Promise<string> {
  if (!networkMonitor.getState().isOnline) throw new TranslationOutageError('Offline');
  if (html.length > MAX_HTML_LENGTH) throw new UserError('Too long to translate online');
  try {
    return await requestTranslation(apiClient, { html, ...languages });
  } catch (error) {
    throw error instanceof ApiError ? convertApiError(error, languages) : error;
  }
}

function convertApiError({ code }: ApiError, languages: LanguagePair): UserError {
  if (code === 'unsupportedLanguage') {
    return new UserError(`${formatLanguagePair(languages)} isn’t available online`);
  }
  if (code === 'budgetExhausted') {
    return new TranslationBudgetError('Online translation is used up for today');
  }
  const outageMessage = OUTAGE_MESSAGES[code];
  return outageMessage ? new TranslationOutageError(outageMessage) : new UserError(FAILURE_MESSAGE);
}
