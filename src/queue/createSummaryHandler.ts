import type { CoreServices } from '../core/createCoreServices';
import { getSummary } from '../database/repositories/summaryRepository';
import { buildNarration } from '../narration/buildNarration';
import type { SpeechService } from '../speech/createSpeechService';
import { selectPausePrefs } from '../speech/pauses';
import { buildSummaryDocument } from '../summaries/buildSummaryDocument';
import type { SummaryService } from '../summaries/createSummaryService';
import { createNarrationCache } from './createNarrationCache';
import type { SpokenItemHandler } from './queueHandlers';

export interface SummaryHandlerDependencies extends Pick<CoreServices, 'database'> {
  summaries: Pick<SummaryService, 'setSaved'>;
  speech: Pick<SpeechService, 'voiceStore'>;
}

export function createSummaryHandler({
  database,
  speech,
  summaries,
}: SummaryHandlerDependencies): SpokenItemHandler {
  const memoizeNarration = createNarrationCache();

  return {
    async loadItem(entry) {
      const summary = await getSummary(database, entry.refId);
      if (!summary) return null;
      const pausePrefs = selectPausePrefs(speech.voiceStore.getState());
      const narration = await memoizeNarration([summary.title, summary.text, pausePrefs], () =>
        buildNarration(buildSummaryDocument(summary), null, { pausePrefs }),
      );
      return { ...entry, refType: 'summary', medium: 'speech', narration };
    },
    setSaved: summaries.setSaved,
  };
}
