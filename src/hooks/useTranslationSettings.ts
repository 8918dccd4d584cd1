import {
  resolveTranslationSettings,
  type TranslationSettings,
} from '../translation/resolveTranslationSettings';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

export function useTranslationSettings(): TranslationSettings {
  const [translateMode] = useSetting('translateMode');
  const [targetLang] = useSetting('targetLang');
  return resolveTranslationSettings({ translateMode, targetLang }, useServices());
}
