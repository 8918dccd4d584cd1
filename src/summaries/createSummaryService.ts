import {
  type ProviderId,
  requestModels,
  requestSummary,
  type SummaryModel,
} from '../api/summaryApi';
import type { CoreServices } from '../core/createCoreServices';
import { replaceDraftSummary } from '../database/repositories/summaryRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { PersistedStore } from '../stores/createPersistedStore';
import { createSummaryPrefsStore, type SummaryPrefs } from '../stores/summaryPrefsStore';
import { UserError } from '../utils/userError';
import { formatSummaryInput } from './formatSummaryInput';
import {
  loadSummarySource,
  type SourceDependencies,
  type SummarySubject,
} from './loadSummarySource';
import { ProviderError } from './providerError';
import { type KeyDependencies, sendWithKey } from './providerKeys';
import { chooseModel } from './providers';

export interface SummaryService {
  prefsStore: PersistedStore<SummaryPrefs>;
  /** Also verifies the provider's key. */
  listModels(provider: ProviderId): Promise<SummaryModel[]>;
  /** Stores an unsaved summary and returns its id. A failure stores nothing. */
  generateSummary(provider: ProviderId, subject: SummarySubject): Promise<number>;
}

interface Dependencies
  extends KeyDependencies, SourceDependencies, Pick<CoreServices, 'apiClient' | 'settingsStorage'> {
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

export function createSummaryService(dependencies: Dependencies): SummaryService {
  const { apiClient, database, entitlements, settingsStorage } = dependencies;
  const prefsStore = createSummaryPrefsStore(settingsStorage);

  function listModels(provider: ProviderId): Promise<SummaryModel[]> {
    return sendWithKey(dependencies, provider, (key) => requestModels(apiClient, key, provider));
  }

  async function loadPreferredModel(provider: ProviderId): Promise<SummaryModel> {
    await prefsStore.hydrated;
    const preferredId = prefsStore.getState().modelByProvider[provider];
    const model = chooseModel(await listModels(provider), preferredId);
    if (!model) throw new ProviderError('unknownModel');
    return model;
  }

  async function generateSummary(provider: ProviderId, subject: SummarySubject): Promise<number> {
    if (!entitlements.isProUnlocked()) throw new UserError('Summaries need PRO');
    const { id: model, maxInputCharacters } = await loadPreferredModel(provider);
    const { title, texts } = await loadSummarySource(dependencies, subject);
    const request = { provider, model, text: formatSummaryInput(texts, maxInputCharacters) };
    const text = await sendWithKey(dependencies, provider, (key) =>
      requestSummary(apiClient, key, request),
    );
    const { scope, articleIds } = subject;
    return replaceDraftSummary(database, { scope, articleIds, provider, model, title, text });
  }

  return { prefsStore, listModels, generateSummary };
}
