import { createStore } from 'zustand/vanilla';
import {
  type ProviderId,
  requestModels,
  requestSummary,
  type SummaryModel,
} from '../api/summaryApi';
import type { CoreServices } from '../core/createCoreServices';
import {
  deleteSummary,
  insertDraftSummary,
  setSummarySaved,
} from '../database/repositories/summaryRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { PersistedStore, ReadonlyStore } from '../stores/createPersistedStore';
import { createSummaryPrefsStore, type SummaryPrefs } from '../stores/summaryPrefsStore';
import { UserError } from '../utils/userError';
import { formatSummaryInput } from './formatSummaryInput';
import {
  loadSummarySource,
  type SourceDependencies,
  type SummarySubject,
} from './loadSummarySource';
import { ProviderError } from './providerError';
import {
  deleteProviderKey,
  type KeyDependencies,
  listProvidersWithKey,
  saveProviderKey,
  sendWithKey,
} from './providerKeys';
import { chooseModel } from './providers';

export interface SummaryService {
  prefsStore: PersistedStore<SummaryPrefs>;
  /** A request outlives the screen that started it. */
  generationStore: ReadonlyStore<{ isRunning: boolean }>;
  listProvidersWithKey(): Promise<ProviderId[]>;
  /** Rejects with a `UserError` if `input` cannot be a key, or is an unverified replacement. */
  saveKey(provider: ProviderId, input: string): Promise<void>;
  deleteKey(provider: ProviderId): Promise<void>;
  /** Also verifies the provider's key. */
  listModels(provider: ProviderId): Promise<SummaryModel[]>;
  /** Stores an unsaved summary and returns its id. A failure stores nothing. */
  generateSummary(provider: ProviderId, subject: SummarySubject): Promise<number>;
  setSaved(id: number, saved: boolean): Promise<void>;
  deleteSummary(id: number): Promise<void>;
}

interface Dependencies
  extends KeyDependencies, SourceDependencies, Pick<CoreServices, 'settingsStorage'> {
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

export function createSummaryService(dependencies: Dependencies): SummaryService {
  const { apiClient, database, entitlements, secretStore, settingsStorage } = dependencies;
  const prefsStore = createSummaryPrefsStore(settingsStorage);
  const generationStore = createStore(() => ({ isRunning: false }));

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
    const { id: model } = await loadPreferredModel(provider);
    const { title, texts } = await loadSummarySource(dependencies, subject);
    const request = { provider, model, text: formatSummaryInput(texts) };
    const text = await sendWithKey(dependencies, provider, (key) =>
      requestSummary(apiClient, key, request),
    );
    const { scope, articleIds } = subject;
    return insertDraftSummary(database, { scope, articleIds, provider, model, title, text });
  }

  return {
    prefsStore,
    generationStore,
    listModels,
    generateSummary(provider, subject) {
      generationStore.setState({ isRunning: true });
      return generateSummary(provider, subject).finally(() =>
        generationStore.setState({ isRunning: false }),
      );
    },
    listProvidersWithKey: () => listProvidersWithKey(secretStore),
    saveKey: (provider, input) => saveProviderKey(dependencies, provider, input),
    deleteKey: (provider) => deleteProviderKey(secretStore, provider),
    setSaved: (id, saved) => setSummarySaved(database, id, saved),
    deleteSummary: (id) => deleteSummary(database, id),
  };
}
