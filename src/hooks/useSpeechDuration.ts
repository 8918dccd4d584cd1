import { estimateSpeechSeconds } from '../utils/estimateSpeechSeconds';
import { formatDuration } from '../utils/formatting';
import { useVoicePrefs } from './useVoicePrefs';

/** Returns the formatted time that the voice needs for `wordCount` words at its current speed. */
export function useSpeechDuration(wordCount: number): string {
  return useVoicePrefs(({ speed }) => formatDuration(estimateSpeechSeconds(wordCount, speed)));
}
