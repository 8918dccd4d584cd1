import { useStore } from 'zustand';
import type { VoicePrefs } from '../speech/voiceStore';
import { useServices } from './useServices';

export function useVoicePrefs<Selection>(selector: (prefs: VoicePrefs) => Selection): Selection {
  return useStore(useServices().speech.voiceStore, selector);
}
