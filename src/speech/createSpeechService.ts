import type { CoreServices } from '../core/createCoreServices';
import type { PersistedStore } from '../stores/createPersistedStore';
import type { AudioPlayer } from './audioPlayer';
import { type ClipCache, createClipCache } from './createClipCache';
import { type ClipOutput, createClipVoice } from './createClipVoice';
import { createOnlineSynthesizer } from './createOnlineSynthesizer';
import { createPronunciationEditor, type PronunciationEditor } from './createPronunciationEditor';
import { createSilencePlayer, type SilencePlayer } from './createSilencePlayer';
import { createSpeaker, type Speaker } from './createSpeaker';
import { createTonePlayer, type TonePlayer } from './createTonePlayer';
import { createVoiceCatalog, type VoiceCatalog } from './createVoiceCatalog';
import { createVoiceResolver, type FallbackStore } from './createVoiceResolver';
import type { Voice } from './voice';
import { createVoiceStore, type VoicePrefs } from './voiceStore';

export interface SpeechAdapters {
  audioPlayer: AudioPlayer;
  /** A device whose engine renders clips plays them through `output`. */
  createDeviceVoice(output: ClipOutput): Voice;
}

export interface SpeechService
  extends VoiceCatalog, Speaker, SilencePlayer, TonePlayer, PronunciationEditor {
  voiceStore: PersistedStore<VoicePrefs>;
  fallbackStore: FallbackStore;
  clearClips: ClipCache['clearClips'];
}

type Dependencies = SpeechAdapters &
  Pick<
    CoreServices,
    'apiClient' | 'fileStore' | 'locale' | 'networkMonitor' | 'notices' | 'settingsStorage'
  >;

export function createSpeechService(dependencies: Dependencies): SpeechService {
  const { audioPlayer, locale, notices } = dependencies;
  const output = { audioPlayer, clipCache: createClipCache(dependencies.fileStore) };
  const voices = {
    device: dependencies.createDeviceVoice(output),
    online: createClipVoice(createOnlineSynthesizer(dependencies.apiClient), output),
  };
  const voiceStore = createVoiceStore(dependencies.settingsStorage);
  const catalog = createVoiceCatalog({ voices, voiceStore, locale });
  const voiceResolver = createVoiceResolver(catalog, voiceStore, dependencies.networkMonitor);
  const silencePlayer = createSilencePlayer(output);
  const tonePlayer = createTonePlayer(output);
  const speaker = createSpeaker({
    voices,
    voiceStore,
    catalog,
    voiceResolver,
    silencePlayer,
    notices,
  });
  const { clearClips } = output.clipCache;
  return {
    voiceStore,
    fallbackStore: voiceResolver.fallbackStore,
    clearClips,
    ...catalog,
    ...speaker,
    ...silencePlayer,
    ...tonePlayer,
    ...createPronunciationEditor(voiceStore),
  };
}
