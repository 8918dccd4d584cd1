import type { Summary } from '../types';
import { countWords } from '../utils/countWords';
import { estimateSpeechSeconds } from '../utils/estimateSpeechSeconds';
import { formatCount, formatDay, formatDuration, joinMetadata } from '../utils/formatting';
import { useVoicePrefs } from './useVoicePrefs';

/** "Today · 12 stories · 3 min listen". */
export function useSummaryByline({ articleIds, createdAt, text }: Summary): string {
  const speed = useVoicePrefs((prefs) => prefs.speed);
  return joinMetadata(
    formatDay(createdAt),
    formatCount(articleIds.length, 'story', 'stories'),
    `${formatDuration(estimateSpeechSeconds(countWords(text), speed))} listen`,
  );
}
