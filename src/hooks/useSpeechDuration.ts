import { estimateSpeechSec } from '../utils/estimateSpeechSec';
import { formatDuration } from '../utils/formatting';
import { useVoicePrefs } from './useVoicePrefs';

/** Returns the formatted time that the voice needs for `wordCount` words at its current speed. */
export function useSpeechDuration(wordCount: number): string {
  return useVoicePrefs(({ speed }) => formatDuration(estimateSpeechSec(wordCount, speed)));
}
