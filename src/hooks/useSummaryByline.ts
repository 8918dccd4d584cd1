import { estimateListeningSec } from '../speech/listeningTime';
import type { Summary } from '../types';
import { formatArticleCount, formatDay, formatDuration, joinMetadata } from '../utils/formatting';
import { measureText } from '../utils/measureText';
import { useClockText } from './useClockText';
import { useVoicePrefs } from './useVoicePrefs';

/** "Today · 12 stories · 3 min listen". */
export function useSummaryByline({ articleIds, createdAt, text }: Summary): string {
  const duration = formatDuration(
    useVoicePrefs((prefs) => estimateListeningSec(measureText(text), prefs)),
  );
  const day = useClockText(() => formatDay(createdAt));
  return joinMetadata(day, formatArticleCount(articleIds.length), `${duration} listen`);
}
