import type { CoreServices } from '../core/createCoreServices';
import { getSummary } from '../database/repositories/summaryRepository';
import { buildNarration } from '../narration/buildNarration';
import { buildSummaryDocument } from '../summaries/buildSummaryDocument';
import type { SummaryService } from '../summaries/createSummaryService';
import { createNarrationCache } from './createNarrationCache';
import type { SpokenItemHandler } from './queueHandlers';

export interface SummaryHandlerDependencies extends Pick<CoreServices, 'database'> {
  summaries: Pick<SummaryService, 'setSaved'>;
}

export function createSummaryHandler({
  database,
  summaries,
}: SummaryHandlerDependencies): SpokenItemHandler {
  const memoizeNarration = createNarrationCache();

  return {
    async loadItem(entry) {
      const summary = await getSummary(database, entry.refId);
      if (!summary) return null;
      const narration = await memoizeNarration([summary.title, summary.text], () =>
        buildNarration(buildSummaryDocument(summary), null),
      );
      return { ...entry, refType: 'summary', medium: 'speech', narration };
    },
    setSaved: summaries.setSaved,
  };
}
