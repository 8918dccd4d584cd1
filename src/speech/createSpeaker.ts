import pLimit from 'p-limit';
import type { Notices } from '../core/notices';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { UserError } from '../utils/userError';
import { SpeechBudgetError } from './createOnlineSynthesizer';
import type { SilencePlayer } from './createSilencePlayer';
import type { VoiceCatalog } from './createVoiceCatalog';
import type { VoiceResolver } from './createVoiceResolver';
import { getPauseMs, type Pause } from './pauses';
import type { SpeechRequest, Voice, VoiceOption, VoiceSource } from './voice';
import { getVoiceEngine } from './voiceOptions';
import type { VoicePrefs } from './voiceStore';

export interface Phrase {
  text: string;
  /** An ISO 639 code, which selects the voice. */
  language: string;
  /** The silence after `text`. There is none by default. */
  pause?: Pause;
  /** A feed's own voice, which replaces that of `language` if it speaks it. */
  voice?: VoiceOption | null;
  /** Replaces the speed of the voice preferences. */
  speed?: number;
}

type PhraseContent = Omit<Phrase, 'language' | 'voice'>;

export interface SpeechOptions {
  signal: AbortSignal;
  /** Called with true if the speech has yet to be synthesized, and with false when it starts. */
  onBufferingChange?: (isBuffering: boolean) => void;
  /** Spoken first if a device voice takes over from an online one at this phrase. */
  fallbackNote?: string | null;
  /** Leaves the notice of a fallback to the next phrase, because this one has a toast of its own. */
  defersFallbackNotice?: boolean;
}

/** The `speak` methods resolve when the speech has ended or `options.signal` has stopped it. */
export interface Speaker {
  /** Speaks in the voice of `phrase.language`. An online voice falls back to the device's. */
  speakPhrase(phrase: Phrase, options: SpeechOptions): Promise<void>;
  speakWithVoice(text: string, voice: VoiceOption, options: SpeechOptions): Promise<void>;
  /** Synthesizes `phrases` in the background, instead of those that earlier calls left waiting. */
  preparePhrases(phrases: Phrase[]): void;
}

interface Dependencies {
  voices: Record<VoiceSource, Voice>;
  voiceStore: ReadonlyStore<VoicePrefs>;
  catalog: Pick<VoiceCatalog, 'listVoices'>;
  voiceResolver: VoiceResolver;
  silencePlayer: SilencePlayer;
  notices: Notices;
}

const SYNTHESIS_TIMEOUT_MS = 10_000;

export function createSpeaker(dependencies: Dependencies): Speaker {
  const { voices, voiceStore, catalog, voiceResolver, silencePlayer, notices } = dependencies;
  const preparationQueue = pLimit(1);
  let wasFallback = false;

  function buildRequest({ text, pause, speed }: PhraseContent, voice: VoiceOption): SpeechRequest {
    const prefs = voiceStore.getState();
    const pauseMs = pause ? getPauseMs(pause, prefs) : 0;
    return { text, pauseMs, voiceId: voice.id, pitch: prefs.pitch, speed: speed ?? prefs.speed };
  }

  async function speakContent(
    content: PhraseContent,
    option: VoiceOption,
    { signal, onBufferingChange }: SpeechOptions,
  ): Promise<void> {
    const voice = voices[getVoiceEngine(option)];
    const request = buildRequest(content, option);
    if (!voice.isPrepared(request)) {
      onBufferingChange?.(true);
      const synthesis = voice.prepareSpeech(request);
      const isSettled = await silencePlayer.waitInSilence(synthesis, SYNTHESIS_TIMEOUT_MS, signal);
      if (signal.aborted) return;
      if (!isSettled) throw new UserError('The voice isn’t responding.');
      await synthesis;
    }
    onBufferingChange?.(false);
    await voice.speakText(request, signal);
  }

  async function speakPhrase(
    phrase: Phrase,
    options: SpeechOptions,
    fallbackNotice = 'Using offline voice',
  ): Promise<void> {
    const { defersFallbackNotice, fallbackNote, signal } = options;
    const { voice, replacedVoice } = await voiceResolver.resolveVoice(
      phrase.language,
      phrase.voice,
    );
    if (signal.aborted) return;
    voiceResolver.reportSpeakingVoice({ voice, replacedVoice });
    const isFallback = defersFallbackNotice ? wasFallback : replacedVoice !== null;
    const startsFallback = isFallback && !wasFallback;
    const isOnlineRetry = wasFallback && voice.source === 'online';
    wasFallback = isFallback;
    if (startsFallback) notices.showNotice(fallbackNotice);
    try {
      if (startsFallback && fallbackNote) {
        await speakContent({ text: fallbackNote, pause: 'sentence' }, voice, { signal });
      }
      if (signal.aborted) return;
      await speakContent(phrase, voice, options);
    } catch (error) {
      if (!(await replaceFailedVoice(phrase, voice, error))) throw error;
      const isBudgetSpent = error instanceof SpeechBudgetError;
      // A failed retry continues the fallback unannounced. Only a spent budget is reported again.
      if (isOnlineRetry && !isBudgetSpent) wasFallback = true;
      await speakPhrase(
        phrase,
        options,
        isBudgetSpent ? `${error.message} ${fallbackNotice}.` : fallbackNotice,
      );
    }
  }

  /** Returns whether `phrase` now resolves to another voice than `failedVoice`. */
  async function replaceFailedVoice(
    phrase: Phrase,
    failedVoice: VoiceOption,
    error: unknown,
  ): Promise<boolean> {
    // Listing again removes a device voice that the user has deleted since the last listing.
    if (failedVoice.source === 'device') await catalog.listVoices('device');
    else voiceResolver.reportOnlineFailure(failedVoice, error);
    const { voice } = await voiceResolver.resolveVoice(phrase.language, phrase.voice);
    return voice.id !== failedVoice.id;
  }

  async function preparePhrase(phrase: Phrase): Promise<void> {
    const { voice } = await voiceResolver.resolveVoice(phrase.language, phrase.voice);
    await voices[getVoiceEngine(voice)].prepareSpeech(buildRequest(phrase, voice));
  }

  return {
    speakPhrase,
    speakWithVoice: (text, voice, options) => speakContent({ text }, voice, options),
    preparePhrases(phrases) {
      preparationQueue.clearQueue();
      // A phrase that fails here is synthesized again, and its failure handled, when it is spoken.
      void Promise.allSettled(phrases.map((phrase) => preparationQueue(preparePhrase, phrase)));
    },
  };
}
