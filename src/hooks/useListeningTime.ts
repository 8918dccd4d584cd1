import { estimateArticleSec, type MeasuredArticle } from '../speech/listeningTime';
import { formatDuration } from '../utils/formatting';
import { useVoicePrefs } from './useVoicePrefs';

/** Returns "4 min" at the user's speed and pauses, or null while the length is unknown. */
export function useListeningTime(article: MeasuredArticle): string | null {
  const durationSec = useVoicePrefs((prefs) => estimateArticleSec(article, prefs));
  return durationSec === null ? null : formatDuration(durationSec);
}
