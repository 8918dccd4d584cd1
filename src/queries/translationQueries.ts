import type { UseQueryResult } from '@tanstack/react-query';
import { articles } from '../database/schema';
import type { LanguagePair } from '../translation/languages';
import type { TranslationSettings } from '../translation/resolveTranslationSettings';
import { useAllServices } from './servicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Loads the languages of the device model that the feed's translation is waiting for. */
export function useMissingModelQuery(
  feedId: number,
  settings: TranslationSettings,
): UseQueryResult<LanguagePair | null> {
  const { translation } = useAllServices();
  return useDatabaseQuery({
    key: ['missingModel', feedId, settings],
    tables: [articles],
    query: () => translation.findMissingModel(feedId),
  });
}
