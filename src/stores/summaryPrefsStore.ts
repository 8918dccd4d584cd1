import { z } from 'zod/v3';
import {
  createPersistedStore,
  type PersistedStore,
  type SettingsStorage,
} from './createPersistedStore';
import { markRowIds } from './fieldRoles';

const summaryPrefsSchema = z.object({
  provider: z.string().nullable().catch(null),
  modelByProvider: z.record(z.string(), z.string()).catch({}),
  /** The feeds of the week scope. Null selects all, including those that are added later. */
  weekFeedIds: markRowIds(z.array(z.number().int()).nullable().catch(null)),
});

export type SummaryPrefs = z.infer<typeof summaryPrefsSchema>;

export function createSummaryPrefsStore(storage: SettingsStorage): PersistedStore<SummaryPrefs> {
  return createPersistedStore(storage, 'summaryPrefs', summaryPrefsSchema);
}
