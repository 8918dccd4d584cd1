import { createStore, type ExtractState } from 'zustand/vanilla';
import type { CoreServices } from '../core/createCoreServices';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { getLanguageName } from '../utils/locales';
import { UserError } from '../utils/userError';
import { SpeechBudgetError } from './createOnlineSynthesizer';
import type { VoiceCatalog } from './createVoiceCatalog';
import type { VoiceOption } from './voice';
import type { VoicePrefs } from './voiceStore';

export class MissingVoiceError extends UserError {}

interface ResolvedVoice {
  voice: VoiceOption;
  /** The online voice that the user selected, if `voice` is its fallback. */
  replacedVoice: VoiceOption | null;
}

/** The device voice that last spoke instead of an online one. */
export type FallbackStore = ReadonlyStore<{
  fallback: { voice: VoiceOption; replacedVoice: VoiceOption } | null;
}>;

/** Decides which voice can speak a language now. */
export interface VoiceResolver {
  fallbackStore: FallbackStore;
  /** `preferredVoice` is a source's own voice. */
  resolveVoice(language: string, preferredVoice?: VoiceOption | null): Promise<ResolvedVoice>;
  /**
   * Makes `resolveVoice` replace `voice` until a delay has passed, the network changes or the user
   * chooses a voice.
   */
  reportOnlineFailure(voice: VoiceOption, error: unknown): void;
  /** Records the voice that is about to speak in `fallbackStore`. */
  reportSpeakingVoice(resolvedVoice: ResolvedVoice): void;
}

/** Long enough that a weak connection does not alternate between two voices. */
const ONLINE_RETRY_DELAY_MS = 3 * 60_000;
const BUDGET_RETRY_DELAY_MS = 60 * 60_000;

export function createVoiceResolver(
  catalog: VoiceCatalog,
  voiceStore: ReadonlyStore<VoicePrefs>,
  networkMonitor: CoreServices['networkMonitor'],
): VoiceResolver {
  const fallbackStore = createStore<ExtractState<FallbackStore>>(() => ({ fallback: null }));
  const retryTimeByVoiceId = new Map<string, number>();

  networkMonitor.subscribe((network, previous) => {
    if (network.isOnline !== previous.isOnline) retryTimeByVoiceId.clear();
  });
  voiceStore.subscribe((prefs, previous) => {
    if (prefs.voiceByLanguage === previous.voiceByLanguage) return;
    retryTimeByVoiceId.clear();
    fallbackStore.setState({ fallback: null });
  });

  function isUsable({ id, source }: VoiceOption): boolean {
    if (source === 'device') return true;
    return networkMonitor.getState().isOnline && Date.now() >= (retryTimeByVoiceId.get(id) ?? 0);
  }

  return {
    fallbackStore,
    async resolveVoice(language, preferredVoice) {
      const voice = await catalog.findVoice(language, preferredVoice);
      if (!voice) {
        throw new MissingVoiceError(
          `This device has no ${getLanguageName(language)} voice. Install one, or choose an online voice.`,
        );
      }
      const fallbackVoice = isUsable(voice) ? null : await catalog.findDeviceVoice(language);
      return { voice: fallbackVoice ?? voice, replacedVoice: fallbackVoice && voice };
    },
    reportOnlineFailure({ id }, error) {
      const isBudgetSpent = error instanceof SpeechBudgetError;
      const delayMs = isBudgetSpent ? BUDGET_RETRY_DELAY_MS : ONLINE_RETRY_DELAY_MS;
      retryTimeByVoiceId.set(id, Date.now() + delayMs);
    },
    reportSpeakingVoice({ voice, replacedVoice }) {
      fallbackStore.setState({ fallback: replacedVoice && { voice, replacedVoice } });
    },
  };
}
