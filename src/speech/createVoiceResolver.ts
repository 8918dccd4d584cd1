import type { CoreServices } from '../core/createCoreServices';
import { getLanguageName } from '../utils/locales';
import { UserError } from '../utils/userError';
import { SpeechBudgetError } from './createOnlineSynthesizer';
import type { VoiceCatalog } from './createVoiceCatalog';
import type { VoiceOption } from './voice';

interface ResolvedVoice {
  voice: VoiceOption;
  /** Whether `voice` replaces the online voice that the user selected. */
  isFallback: boolean;
}

/** Decides which voice can speak a language now. */
export interface VoiceResolver {
  resolveVoice(language: string): Promise<ResolvedVoice>;
  /** Makes `resolveVoice` prefer the device until a delay has passed or the network changes. */
  reportOnlineFailure(error: unknown): void;
}

/** Long enough that a weak connection does not alternate between two voices. */
const ONLINE_RETRY_DELAY_MS = 3 * 60_000;
const BUDGET_RETRY_DELAY_MS = 60 * 60_000;

export function createVoiceResolver(
  catalog: VoiceCatalog,
  networkMonitor: CoreServices['networkMonitor'],
): VoiceResolver {
  let onlineRetryTime = 0;
  networkMonitor.subscribe((network, previous) => {
    if (network.isOnline !== previous.isOnline) onlineRetryTime = 0;
  });

  return {
    async resolveVoice(language) {
      const voice = await catalog.findVoice(language);
      if (!voice) {
        throw new UserError(
          `This device has no ${getLanguageName(language)} voice. Install one, or choose an online voice.`,
        );
      }

      const isOnlineUsable = networkMonitor.getState().isOnline && Date.now() >= onlineRetryTime;
      const needsFallback = voice.source === 'online' && !isOnlineUsable;
      const fallbackVoice = needsFallback ? await catalog.findDeviceVoice(language) : null;
      return { voice: fallbackVoice ?? voice, isFallback: fallbackVoice !== null };
    },
    reportOnlineFailure(error) {
      const isBudgetSpent = error instanceof SpeechBudgetError;
      onlineRetryTime =
        Date.now() + (isBudgetSpent ? BUDGET_RETRY_DELAY_MS : ONLINE_RETRY_DELAY_MS);
    },
  };
}
