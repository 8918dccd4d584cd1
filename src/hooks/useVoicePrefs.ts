import { useStore } from 'zustand';
import type { VoicePrefs } from '../stores/voiceStore';
import { useServices } from './useServices';

export function useVoicePrefs<Selection>(selector: (prefs: VoicePrefs) => Selection): Selection {
  return useStore(useServices().speech.voiceStore, selector);
}
