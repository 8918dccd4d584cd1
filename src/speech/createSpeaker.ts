import pLimit from 'p-limit';
import type { Notices } from '../core/notices';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { UserError } from '../utils/userError';
import type { SilencePlayer } from './createSilencePlayer';
import type { VoiceResolver } from './createVoiceResolver';
import type { SpeechRequest, Voice, VoiceOption, VoiceSource } from './voice';
import type { VoicePrefs } from './voiceStore';

export interface Phrase {
  text: string;
  /** An ISO 639 code, which selects the voice. */
  language: string;
}

export interface SpeechOptions {
  signal: AbortSignal;
  /** Called with true if the speech has yet to be synthesized, and with false when it starts. */
  onBufferingChange?: (isBuffering: boolean) => void;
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
  voiceResolver: VoiceResolver;
  silencePlayer: SilencePlayer;
  notices: Notices;
}

const SYNTHESIS_TIMEOUT_MS = 10_000;

export function createSpeaker(dependencies: Dependencies): Speaker {
  const { voices, voiceStore, voiceResolver, silencePlayer, notices } = dependencies;
  const preparationQueue = pLimit(1);
  let wasFallback = false;

  function buildRequest(text: string, voice: VoiceOption): SpeechRequest {
    const { pitch, speed } = voiceStore.getState();
    return { text, voiceId: voice.id, pitch, speed };
  }

  const speakWithVoice: Speaker['speakWithVoice'] = async (text, option, options) => {
    const { signal, onBufferingChange } = options;
    const voice = voices[option.source];
    const request = buildRequest(text, option);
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
  };

  async function speakPhrase(phrase: Phrase, options: SpeechOptions): Promise<void> {
    const { voice, isFallback } = await voiceResolver.resolveVoice(phrase.language);
    if (options.signal.aborted) return;
    if (isFallback && !wasFallback) notices.showNotice('Using offline voice');
    wasFallback = isFallback;
    try {
      await speakWithVoice(phrase.text, voice, options);
    } catch (error) {
      if (voice.source === 'device') throw error;
      voiceResolver.reportOnlineFailure();
      const replacement = await voiceResolver.resolveVoice(phrase.language);
      if (!replacement.isFallback) throw error;
      await speakPhrase(phrase, options);
    }
  }

  async function preparePhrase({ text, language }: Phrase): Promise<void> {
    const { voice } = await voiceResolver.resolveVoice(language);
    await voices[voice.source].prepareSpeech(buildRequest(text, voice));
  }

  return {
    speakPhrase,
    speakWithVoice,
    preparePhrases(phrases) {
      preparationQueue.clearQueue();
      // A phrase that fails here is synthesized again, and its failure handled, when it is spoken.
      void Promise.allSettled(phrases.map((phrase) => preparationQueue(preparePhrase, phrase)));
    },
  };
}
